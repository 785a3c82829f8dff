import type { FakeSheet } from './showFakeSheet'

const DIALOG_STYLE =
  'display: grid; gap: 8px; width: 280px; padding: 24px; border: 0; border-radius: 16px; font: 16px system-ui; color-scheme: light dark'
const BUTTON_STYLE = 'min-height: 44px; border: 0; border-radius: 12px; font: inherit'

export function showFakeSheet<Value>({
  title,
  message,
  choices,
}: FakeSheet<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const dialog = document.createElement('dialog')
    dialog.ariaLabel = title
    dialog.style.cssText = DIALOG_STYLE
    dialog.append(createTextElement('strong', title), createTextElement('span', message))

    for (const { label, value } of [...choices, { label: 'Close', value: null }]) {
      const button = createTextElement('button', label)
      button.style.cssText = BUTTON_STYLE
      button.addEventListener('click', () => {
        resolve(value)
        dialog.close()
      })
      dialog.append(button)
    }
    dialog.addEventListener('close', () => {
      resolve(null)
      dialog.remove()
    })
    document.body.append(dialog)
    dialog.showModal()
  })
}

function createTextElement(tagName: string, text: string): HTMLElement {
  const element = document.createElement(tagName)
  element.textContent = text
  return element
}
