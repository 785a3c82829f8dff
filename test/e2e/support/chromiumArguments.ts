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

const DISABLED_FEATURES = [...ADDRESS_BAR_FEATURES, ...NETWORK_FEATURES, ...NAVIGATION_FEATURES]

export const CHROMIUM_ARGUMENTS = [`--disable-features=${DISABLED_FEATURES.join(',')}`]
