/** Each browser context would preload these hidden pages, at most of a CPU second a test. */
const ADDRESS_BAR_FEATURES = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup']

/** These contact Google. Playwright disables them too, but the last switch replaces its list. */
const NETWORK_FEATURES = [
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
]

/** Playwright needs these off to observe navigations reliably. */
const NAVIGATION_FEATURES = ['AvoidUnnecessaryBeforeUnloadCheckSync', 'PaintHolding']

/** Each browser context would start a second renderer process that it never uses. */
const PROCESS_FEATURES = ['SpareRendererForSitePerProcess']

const DISABLED_FEATURES = [
  ...ADDRESS_BAR_FEATURES,
  ...PROCESS_FEATURES,
  ...NETWORK_FEATURES,
  ...NAVIGATION_FEATURES,
]

/** A page lives for seconds, so optimizing WebAssembly and collecting a small heap are wasted work. */
const V8_FLAGS = ['--liftoff-only', '--min-semi-space-size=32', '--initial-old-space-size=128']

export const CHROMIUM_ARGUMENTS = [
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
  `--js-flags=${V8_FLAGS.join(' ')}`,
]
