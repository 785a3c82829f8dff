import { errorResponseSchema } from '@memory-companion/domain/appError'

export async function readError(response: Response) {
  const { code } = errorResponseSchema.parse(await response.json())
  return { status: response.status, code }
}
