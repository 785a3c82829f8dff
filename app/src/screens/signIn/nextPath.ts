import type { SecretStore } from '@memory-companion/client/platform'
import type { Href } from 'expo-router'

const HOME_PATH = '/'
const STORAGE_KEY = 'signInNextPath'

// Browsers read `//host` and `/\host` as another origin, and skip tabs and line breaks in a URL.
const IN_APP_PATH_PATTERN = /^\/(?!sign-in)\w[\w\-/?=&%]*$/

/** Returns `value` if it is an in-app path to open after sign-in, and Home's path otherwise. */
export function parseNextPath(value: unknown): string {
  return typeof value === 'string' && IN_APP_PATH_PATTERN.test(value) ? value : HOME_PATH
}

export function getSignInHref(nextPath = HOME_PATH): Href {
  return { pathname: '/sign-in', params: nextPath === HOME_PATH ? {} : { next: nextPath } }
}

/** Stores `path` for the mailed link, which can open in a new tab or a restarted app. */
export function saveNextPath(secrets: SecretStore, path: string): Promise<void> {
  return secrets.setSecret(STORAGE_KEY, path)
}

export async function loadNextPath(secrets: SecretStore): Promise<string> {
  return parseNextPath(await secrets.getSecret(STORAGE_KEY))
}
