import { AppError } from '@memory-companion/domain/appError'
import { z } from 'zod'

const cursorSchema = z.object({
  epoch: z.uuid(),
  userId: z.uuid(),
  version: z.int().min(0),
  /** The last row delivered at `version`, or null if all of them were delivered. */
  lastRow: z.object({ tableIndex: z.int().min(0), id: z.uuid() }).nullable(),
})
export type Cursor = z.infer<typeof cursorSchema>

const compiledCursorSchema = z.compile(cursorSchema)

/** Throws `invalid_cursor` if `cursor` is not a position in the history that ends at `current`. */
export function assertCursorMatches(
  current: Pick<Cursor, 'epoch' | 'userId' | 'version'>,
  { epoch, userId, version }: Cursor,
): void {
  if (epoch !== current.epoch || userId !== current.userId || version > current.version) {
    throw new AppError('invalid_cursor', 'cursor has another epoch or user, or a future version')
  }
}

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url')
}

export function decodeCursor(text: string): Cursor {
  try {
    return compiledCursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()))
  } catch {
    throw new AppError('invalid_cursor', 'cursor is malformed')
  }
}
