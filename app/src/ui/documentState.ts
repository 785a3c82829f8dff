// Only `.web` modules import this file.

export function isFormField(target: EventTarget | null): boolean {
  return target instanceof Element && target.matches('input, textarea, select')
}

/** Whether a dialog or a sheet is open. */
export function isModalOpen(): boolean {
  return document.querySelector('[aria-modal="true"]') !== null
}
