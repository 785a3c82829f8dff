import { createPhoto } from '../../harness/createPhoto'
import type { TestDevice } from '../../harness/device/createTestDevice'
import { listAiStates, listIntactPhotoIds, listMemoryIds } from './support/memoryRequests'
import { saveUntilFault } from './support/saveUntilFault'
import { POLL_OPTIONS, test } from './support/test'

const API_SETTINGS = { PROCESS_ROLE: 'api', FREE_MAX_MEMORIES: 'unlimited' }
const REQUEST_PATH_SUFFIXES = ['/sync/push', '/full', '/thumb', '/media/confirm']
/** More concurrent saves before the kill move it later into the device's request. */
const SAVE_COUNTS = [1, 1, 1, 2, 2, 3, 4, 6, 8]

/** Syncs once, and runs `action` concurrently with the first request that ends in `pathSuffix`. */
async function syncDuringAction<Result>(
  device: TestDevice,
  pathSuffix: string,
  action: () => Promise<Result>,
) {
  let result: Promise<Result> | undefined
  const removeInterceptor = device.network.intercept((request, forward) => {
    if (new URL(request.url).pathname.endsWith(pathSuffix)) result ??= action()
    return forward()
  })
  await device.sync.syncNow()
  removeInterceptor()
  if (!result) throw new Error(`The device sent no request with the suffix ${pathSuffix}`)
  return result
}

test.concurrent.for(REQUEST_PATH_SUFFIXES)(
  `${SAVE_COUNTS.length} kills of the API during a request to %s lose no save`,
  async (pathSuffix, { deployment, createDevice, temporaryDirectory, expect }) => {
    let api = await deployment.startProcess(API_SETTINGS)
    const user = await deployment.signIn()
    const device = await createDevice()
    const loadUser = await deployment.signIn('load@example.com')
    const capturedIds: string[] = []
    const acknowledgedIds: string[] = []

    for (const [index, saveCount] of SAVE_COUNTS.entries()) {
      const photo = await createPhoto(temporaryDirectory)
      capturedIds.push((await device.memories.saveMemory({ photo })).id)

      const load = await syncDuringAction(device, pathSuffix, () =>
        saveUntilFault(loadUser, saveCount, () => api.stop('SIGKILL')),
      )
      acknowledgedIds.push(...load.acknowledgedIds)

      // The last process also runs the jobs that the killed ones have enqueued.
      const PROCESS_ROLE = index === SAVE_COUNTS.length - 1 ? 'all' : 'api'
      api = await deployment.startProcess({ ...API_SETTINGS, PROCESS_ROLE })
      // A restart skips the upload's retry delay.
      await device.restart()
      await device.sync.syncNow()
    }

    capturedIds.sort()
    expect(await listMemoryIds(loadUser)).toEqual(expect.arrayContaining(acknowledgedIds))
    expect(await listMemoryIds(user)).toEqual(capturedIds)
    expect(await listIntactPhotoIds(user)).toEqual(capturedIds)
    expect(await device.sync.countUnsyncedItems()).toBe(0)
    await expect.poll(() => listAiStates(user), POLL_OPTIONS).toEqual(['done'])
    await expect.poll(() => listAiStates(loadUser), POLL_OPTIONS).toEqual(['done'])
    console.log(
      `Kept ${acknowledgedIds.length} acknowledged notes and ${capturedIds.length} photos`,
    )
  },
)
