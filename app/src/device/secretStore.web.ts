import type { SecretStore } from '@memory-companion/client/platform'

// Tabs share localStorage, so a sign-in link that opens in a new tab finds its `requestId`.
export const secretStore: SecretStore = {
  getSecret: async (key) => localStorage.getItem(key),
  setSecret: async (key, value) => localStorage.setItem(key, value),
  deleteSecret: async (key) => localStorage.removeItem(key),
}
