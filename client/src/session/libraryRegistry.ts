import { z } from 'zod'
import type { SecretStore } from '../platform'
import { createJsonSecret } from './jsonSecret'

// The iOS keychain can reject values above 2 KB.
const MAX_ENTRY_COUNT = 4

const entrySchema = z.object({
  libraryId: z.uuid(),
  userId: z.uuid(),
  email: z.string(),
  epoch: z.string().nullable(),
})
type LibraryOwner = Omit<z.infer<typeof entrySchema>, 'libraryId'>

/** Maps an account to the id that names its database and its directory on this device. */
interface LibraryRegistry {
  /**
   * Returns `userId`, unless the address had another account in another epoch. A restored backup
   * then lacked that account, and the new one takes over its library.
   */
  assignLibraryId(owner: LibraryOwner): Promise<string>
  getLibraryId(userId: string): Promise<string>
  removeEntry(userId: string): Promise<void>
}

export function createLibraryRegistry(secrets: SecretStore): LibraryRegistry {
  const storage = createJsonSecret(secrets, 'libraries', z.array(entrySchema))

  return {
    async assignLibraryId(owner) {
      const entries = (await storage.readValue()) ?? []
      const entry =
        entries.find(({ userId }) => userId === owner.userId) ??
        entries.find(({ email, epoch }) => email === owner.email && epoch !== owner.epoch)
      if (entry && entry.epoch === owner.epoch) return entry.libraryId

      const libraryId = entry?.libraryId ?? owner.userId
      const otherEntries = entries.filter(({ email }) => email !== owner.email)
      await storage.writeValue([...otherEntries, { ...owner, libraryId }].slice(-MAX_ENTRY_COUNT))
      return libraryId
    },

    async getLibraryId(userId) {
      const entries = (await storage.readValue()) ?? []
      return entries.find((entry) => entry.userId === userId)?.libraryId ?? userId
    },

    async removeEntry(userId) {
      const entries = (await storage.readValue()) ?? []
      const otherEntries = entries.filter((entry) => entry.userId !== userId)
      await storage.writeValue(otherEntries.length > 0 ? otherEntries : null)
    },
  }
}
