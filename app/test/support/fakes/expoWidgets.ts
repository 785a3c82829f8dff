/** The app group's storage, from which the iOS widget extension renders. */
const storedWidgetsByName = new Map<string, { layout: string; props: object }>()

export function createWidget(name: string, layout: string) {
  storedWidgetsByName.set(name, { layout, props: {} })
  return {
    updateSnapshot: (props: object) => void storedWidgetsByName.set(name, { layout, props }),
  }
}

export function getStoredWidget(name: string) {
  const storedWidget = storedWidgetsByName.get(name)
  if (!storedWidget) throw new Error(`Widget ${name} is not registered`)
  return storedWidget
}

/** Keeps the layouts, which the app registers once at import. */
export function resetWidgets() {
  for (const storedWidget of storedWidgetsByName.values()) storedWidget.props = {}
}
