export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1))
}

/** Returns an empty string if `databaseUrl` names no role. */
export function getRoleName(databaseUrl: string): string {
  const url = new URL(databaseUrl)
  return url.searchParams.get('user') ?? decodeURIComponent(url.username)
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl)
  url.pathname = `/${name}`
  return url.href
}

export function setConnectionParameter(databaseUrl: string, key: string, value: string): string {
  const url = new URL(databaseUrl)
  url.searchParams.set(key, value)
  return url.href
}
