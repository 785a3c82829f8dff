import { mkdtemp, rm, statfs, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { requireSetting } from './requireSetting'

const MAX_DISK_BYTES = 64 * 1024 * 1024

export type SmallDisk = Awaited<ReturnType<typeof createSmallDisk>>

/** Creates a directory on the file system of FAULT_TMPFS_DIR. Only one test may use it at a time. */
export async function createSmallDisk() {
  const mountPoint = requireSetting('FAULT_TMPFS_DIR')
  const { blocks, bsize } = await statfs(mountPoint)
  if (blocks * bsize > MAX_DISK_BYTES) {
    throw new Error(`FAULT_TMPFS_DIR is invalid. Its file system exceeds ${MAX_DISK_BYTES} bytes.`)
  }
  const directory = await mkdtemp(join(mountPoint, 'test-'))
  const paddingPath = join(directory, 'padding')

  return {
    directory,
    async fillDisk({ freeBytes = 0 } = {}) {
      const { bavail } = await statfs(directory)
      await writeFile(paddingPath, Buffer.alloc(bavail * bsize - freeBytes))
    },
    freeSpace: () => rm(paddingPath),
    deleteDirectory: () => rm(directory, { recursive: true }),
  }
}
