/** Makes a multiline input grow with its text, which the native one does by default. */
export const autoGrowStyle = {}
