import { getErrorCode } from './getErrorCode'
import { SetupError } from './setupError'

export const LOOPBACK_HOST = '127.0.0.1'
export const LOOPBACK_HOSTNAMES = [LOOPBACK_HOST, 'localhost']

/** Converts the failure of a `listen` call to a `SetupError`. */
export function throwPortError(settingName: string, port: number, cause: unknown): never {
  const code = getErrorCode(cause)
  const problem = code === 'EADDRINUSE' ? 'is already in use' : `cannot be opened (${code})`
  throw new SetupError(`Port ${port} ${problem}. Set ${settingName} to a free port.`, { cause })
}
