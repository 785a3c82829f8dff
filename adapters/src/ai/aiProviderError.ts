/** Has no cause and no free text, because a model server's errors and replies quote the prompt. */
export class AiProviderError extends Error {
  readonly code: string

  constructor(code: string) {
    super(`The model request failed: code=${code}`)
    this.code = code
  }
}
