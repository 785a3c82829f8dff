import { AppError } from '@memory-companion/domain/appError'
import { Paths } from 'expo-file-system'

const MIN_FREE_BYTES = 50 * 1024 * 1024

/** Native write errors have no code for a full disk, so the free space identifies that case. */
export function isDiskFull(): boolean {
  return Paths.availableDiskSpace < MIN_FREE_BYTES
}

export function mapWriteError(error: unknown): unknown {
  if (error instanceof AppError || !isDiskFull()) return error
  return new AppError('storage_full', 'File write failed on a full disk', { cause: error })
}
