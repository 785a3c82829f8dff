import { BackHandler } from 'react-native'

/** Returns a function that calls the back handlers as Android does: newest first, until one returns true. */
export function mockBackButton() {
  const handlers = new Set<Parameters<typeof BackHandler.addEventListener>[1]>()
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler)
    return { remove: () => handlers.delete(handler) }
  })
  const event = { type: 'hardwareBackPress', timeStamp: 0 }
  return () => void [...handlers].reverse().some((handler) => handler(event))
}
