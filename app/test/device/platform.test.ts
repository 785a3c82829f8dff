import { Directory, File, Paths } from 'expo-file-system'
import { getCalendars, getLocales } from 'expo-localization'
import { createDevice } from '../../src/device/createDevice'
import { acquireInstanceLock } from '../../src/device/instanceLock'
import { setNetworkState } from '../support/fakes/expoNetwork'
import { lockDevice } from '../support/fakes/expoSecureStore'
import { writeCacheFile } from '../support/fakes/imageCodec'

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }))

const JPEG = new Uint8Array([0xff, 0xd8, 0xff, 0x01])
const OTHER_JPEG = new Uint8Array([0xff, 0xd8, 0xff, 0x02])
const PATH = 'user/memory/full.jpg'
const SIGNED_URL = 'http://localhost/media/full.jpg?signature=secret'

function createPlatform(apiUrl = 'http://localhost') {
  process.env.EXPO_PUBLIC_API_URL = apiUrl
  return createDevice().platform
}

const platform = createPlatform()
const { databases, files, network, secrets } = platform
const { signal } = new AbortController()

async function readStoredFile(path: string) {
  const uri = await files.getFileUri(path)
  return uri === null ? null : new File(uri).bytes()
}

function clearDirectory(directory: Directory) {
  for (const entry of directory.list()) entry.delete()
}

describe('files', () => {
  test('an imported file survives an emptied cache directory', async () => {
    await files.importFile(writeCacheFile(JPEG), PATH)

    clearDirectory(Paths.cache)

    expect(await readStoredFile(PATH)).toEqual(JPEG)
  })

  test('a file is found after the document directory has moved', async () => {
    await files.importFile(writeCacheFile(JPEG), PATH)
    const movedDirectory = Paths.cache.createDirectory('updated-container')
    for (const entry of Paths.document.list()) await entry.move(movedDirectory)

    const documentSpy = jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory)
    const content = await readStoredFile(PATH)
    documentSpy.mockRestore()

    expect(content).toEqual(JPEG)
  })

  test('an import replaces the file at its path', async () => {
    await files.importFile(writeCacheFile(JPEG), PATH)

    await files.importFile(writeCacheFile(OTHER_JPEG), PATH)

    expect(await readStoredFile(PATH)).toEqual(OTHER_JPEG)
  })

  test('a failed import keeps the previous file', async () => {
    await files.importFile(writeCacheFile(JPEG), PATH)

    await expect(files.importFile('file:///missing.jpg', PATH)).rejects.toThrow()

    expect(await readStoredFile(PATH)).toEqual(JPEG)
  })

  test('an import on a full disk throws storage_full', async () => {
    jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('Copy failed'))
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(0)

    await expect(files.importFile(writeCacheFile(JPEG), PATH)).rejects.toMatchObject({
      code: 'storage_full',
    })
  })

  test.each([PATH, 'user/memory', 'user'])('deleting %s affects no other path', async (path) => {
    await files.importFile(writeCacheFile(JPEG), PATH)
    await files.importFile(writeCacheFile(JPEG), 'user2/memory/full.jpg')

    await files.deletePath(path)

    expect(await readStoredFile(PATH)).toBeNull()
    expect(await readStoredFile('user2/memory/full.jpg')).toEqual(JPEG)
  })

  test('deleting a missing path succeeds', async () => {
    await expect(files.deletePath(PATH)).resolves.toBeUndefined()
  })

  test('an upload is a PUT of image/jpeg in a background session, and returns the status', async () => {
    await files.importFile(writeCacheFile(JPEG), PATH)
    const upload = jest.spyOn(File.prototype, 'upload')
    upload.mockResolvedValueOnce({ status: 403, body: '', headers: {} })

    expect(await files.uploadFile(PATH, SIGNED_URL, signal)).toBe(403)
    expect(upload).toHaveBeenLastCalledWith(SIGNED_URL, {
      httpMethod: 'PUT',
      headers: { 'Content-Type': 'image/jpeg' },
      sessionType: 'background',
      signal,
    })
  })

  test('an upload without a response throws network_unavailable and omits the URL', async () => {
    await files.importFile(writeCacheFile(JPEG), PATH)
    jest.spyOn(File.prototype, 'upload').mockRejectedValueOnce(new Error(`Failed: ${SIGNED_URL}`))

    const upload = files.uploadFile(PATH, SIGNED_URL, signal)

    await expect(upload).rejects.toMatchObject({ code: 'network_unavailable' })
    await expect(upload).rejects.not.toThrow('signature')
    await expect(upload).rejects.not.toHaveProperty('cause')
  })

  test('an upload of a missing file is not reported as a network failure', async () => {
    await expect(files.uploadFile(PATH, SIGNED_URL, signal)).rejects.toMatchObject({
      code: 'not_found',
    })
  })

  test('a download stores the response body', async () => {
    jest.mocked(fetch).mockResolvedValue(new Response(JPEG))

    await files.downloadFile(SIGNED_URL, PATH, signal)

    expect(await readStoredFile(PATH)).toEqual(JPEG)
  })

  test.each([
    { status: 200, code: 'invalid_image' },
    { status: 403, code: 'invalid_media_link' },
    { status: 502, code: 'service_unavailable' },
  ])('a download of HTML with status $status throws $code and stores nothing', async (example) => {
    jest.mocked(fetch).mockResolvedValue(new Response('<html>', { status: example.status }))

    await expect(files.downloadFile(SIGNED_URL, PATH, signal)).rejects.toMatchObject({
      code: example.code,
    })
    expect(await readStoredFile(PATH)).toBeNull()
  })

  test('a truncated download throws network_unavailable and stores nothing', async () => {
    const headers = { 'content-length': String(JPEG.length + 1) }
    jest.mocked(fetch).mockResolvedValue(new Response(JPEG, { headers }))

    await expect(files.downloadFile(SIGNED_URL, PATH, signal)).rejects.toMatchObject({
      code: 'network_unavailable',
    })
    expect(await readStoredFile(PATH)).toBeNull()
  })

  test('a download without a response throws network_unavailable', async () => {
    await expect(files.downloadFile(SIGNED_URL, PATH, signal)).rejects.toMatchObject({
      code: 'network_unavailable',
    })
  })
})

describe('databases', () => {
  beforeEach(async () => {
    const connection = await databases.openDatabase('library.db')
    await connection.executeScript('CREATE TABLE notes (text TEXT)')
    await connection.executeQuery('INSERT INTO notes VALUES (?)', ["Noor's passport"])
    await connection.close()
  })

  test('rows persist after the connection is closed', async () => {
    const connection = await databases.openDatabase('library.db')

    const rows = await connection.executeQuery('SELECT text FROM notes', [])

    expect(rows).toEqual([{ text: "Noor's passport" }])
  })

  test('a statement that failed can run again', async () => {
    const connection = await databases.openDatabase('library.db')
    const sql = 'SELECT json(?) AS value'
    await expect(connection.executeQuery(sql, ['{'])).rejects.toThrow('malformed JSON')

    expect(await connection.executeQuery(sql, ['{}'])).toEqual([{ value: '{}' }])
  })

  test('a deleted database reopens empty', async () => {
    await databases.deleteDatabase('library.db')

    const connection = await databases.openDatabase('library.db')

    expect(await connection.executeQuery('SELECT name FROM sqlite_master', [])).toEqual([])
  })

  test('deleting a missing database succeeds', async () => {
    await expect(databases.deleteDatabase('missing.db')).resolves.toBeUndefined()
  })
})

describe('secrets', () => {
  beforeEach(() => secrets.setSecret('session', 'token'))

  test('a secret can be replaced', async () => {
    await secrets.setSecret('session', 'rotated token')

    expect(await secrets.getSecret('session')).toBe('rotated token')
  })

  test('a secret is readable while the phone is locked', async () => {
    lockDevice()

    expect(await secrets.getSecret('session')).toBe('token')
  })

  test('a deleted secret reads as null', async () => {
    await secrets.deleteSecret('session')

    expect(await secrets.getSecret('session')).toBeNull()
  })

  test('a reinstalled app ignores the secrets that the keychain kept', async () => {
    clearDirectory(Paths.document)

    expect(await secrets.getSecret('session')).toBeNull()
  })
})

describe('network', () => {
  test('a local network without internet access counts as online', async () => {
    setNetworkState({ isConnected: true, isInternetReachable: false })

    expect(await network.isOnline()).toBe(true)
  })

  test('a listener receives changes until it is removed', () => {
    const listener = jest.fn()
    const unsubscribe = network.subscribe(listener)

    setNetworkState({ isConnected: false })
    setNetworkState({ isConnected: true })
    unsubscribe()
    setNetworkState({ isConnected: false })

    expect(listener.mock.calls).toEqual([[false], [true]])
  })
})

describe('settings', () => {
  test('apiUrl has no trailing slash', () => {
    expect(createPlatform('http://localhost:3000/').apiUrl).toBe('http://localhost:3000')
  })

  test.each(['', 'localhost:3000'])('the API URL "%s" throws and names the setting', (apiUrl) => {
    expect(() => createPlatform(apiUrl)).toThrow('EXPO_PUBLIC_API_URL')
  })

  test.each([
    { languageCodes: ['ca', 'es', 'en'], expected: 'es' },
    { languageCodes: ['ja'], expected: 'en' },
  ])('the preferred languages $languageCodes select $expected', ({ languageCodes, expected }) => {
    const locales = languageCodes.map((languageCode) => ({ languageCode }))
    jest.mocked<() => object[]>(getLocales).mockReturnValue(locales)

    expect(platform.getLanguage()).toBe(expected)
  })

  test.each([
    { timeZone: 'Europe/Lisbon', expected: 'Europe/Lisbon' },
    { timeZone: null, expected: 'UTC' },
  ])('the calendar time zone $timeZone gives $expected', ({ timeZone, expected }) => {
    jest.mocked<() => object[]>(getCalendars).mockReturnValue([{ timeZone }])

    expect(platform.getTimeZone()).toBe(expected)
  })
})

test('a phone always acquires the instance lock', async () => {
  expect(await acquireInstanceLock({ shouldTakeOver: false, onLost: jest.fn() })).toBe(true)
})
