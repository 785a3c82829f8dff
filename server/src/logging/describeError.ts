export interface ErrorDescription {
  name: string
  code?: string
  stackFrames?: string[]
  cause?: ErrorDescription
}

/** Returns the loggable parts of `error`. Its message is omitted because it can quote user input. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { name: typeof error }
  const messageLineCount = error.message.split('\n').length
  const stackLines = (error.stack ?? '').split('\n').slice(messageLineCount)
  return {
    name: error.constructor.name,
    code: 'code' in error && typeof error.code === 'string' ? error.code : undefined,
    stackFrames: stackLines.map((line) => line.trim()).filter((line) => line.startsWith('at ')),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  }
}
