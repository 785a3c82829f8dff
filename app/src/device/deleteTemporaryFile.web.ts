/** An object URL keeps its blob in memory until it is revoked. */
export async function deleteTemporaryFile(uri: string): Promise<void> {
  URL.revokeObjectURL(uri)
}
