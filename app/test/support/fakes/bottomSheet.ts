import { useEffect, useImperativeHandle, type PropsWithChildren, type Ref } from 'react'

interface BottomSheetProps extends PropsWithChildren {
  ref: Ref<{ close(): void; forceClose(): void }>
  onChange: (index: number) => void
  onClose: () => void
}

/** The animated view inside the real `BottomSheetModal`. It opens and closes immediately. */
export default function BottomSheet({ ref, onChange, onClose, children }: BottomSheetProps) {
  useImperativeHandle(ref, () => ({ close: onClose, forceClose: onClose }))
  useEffect(() => onChange(0), [onChange])
  return children
}
