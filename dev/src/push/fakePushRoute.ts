import type { Api } from '@memory-companion/server/http/api'
import { z } from 'zod'
import type { FakePushSender } from './fakePushSender'

/** The route that the dev app polls. It is on the API's port, because phones reach only that one. */
export function registerFakePushRoute(api: Api, push: FakePushSender): void {
  api.post(
    '/dev/pushes/take',
    { schema: { hide: true, querystring: z.object({ token: z.string() }) } },
    ({ query }) => push.takeMessages(query.token),
  )
}
