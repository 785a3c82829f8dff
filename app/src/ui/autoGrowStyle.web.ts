/** Makes a `textarea` grow with its text. Without browser support it scrolls instead. */
export const autoGrowStyle = { fieldSizing: 'content' }
