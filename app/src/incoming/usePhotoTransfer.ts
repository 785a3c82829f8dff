import type { SourcePhoto } from '@memory-companion/client/photoBatches/photoBatch'

export interface PhotoTransferOptions {
  isEnabled: boolean
  onPhoto: (photo: SourcePhoto) => void
}

/** A phone receives photos through the share sheet. */
export function usePhotoTransfer(_options: PhotoTransferOptions): void {}
