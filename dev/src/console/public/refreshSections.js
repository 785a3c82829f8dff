/* global document, DOMParser */

const REFRESH_INTERVAL_MS = 1000

/** Replaces each `data-live` element whose server-rendered markup has changed. */
async function refreshSections(markupById) {
  // The request fails while the server restarts. The next interval retries it.
  const response = await fetch('/').catch(() => null)
  if (!response?.ok) return

  const page = new DOMParser().parseFromString(await response.text(), 'text/html')
  for (const element of page.querySelectorAll('[data-live]')) {
    if (markupById.get(element.id) === element.outerHTML) continue
    markupById.set(element.id, element.outerHTML)
    document.getElementById(element.id).replaceWith(element)
  }
}

const liveElements = [...document.querySelectorAll('[data-live]')]
const markupById = new Map(liveElements.map((element) => [element.id, element.outerHTML]))
setInterval(refreshSections, REFRESH_INTERVAL_MS, markupById)
