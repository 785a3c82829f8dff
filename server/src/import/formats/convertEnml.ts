import { compile, type FormatCallback } from 'html-to-text'
import { formatChecklistItem } from './note'

const LINE_BREAKS = { leadingLineBreaks: 1, trailingLineBreaks: 1 }

function createBlockFormatter(blockTransform: (text: string) => string): FormatCallback {
  return (element, walk, builder) => {
    builder.openBlock(LINE_BREAKS)
    walk(element.children, builder)
    builder.closeBlock({ ...LINE_BREAKS, blockTransform })
  }
}

/** An HTML parser ignores the slash of `<en-todo/>`, so the item's text is among its children. */
function createCheckboxFormatter(isDone: boolean): FormatCallback {
  return (element, walk, builder) => {
    builder.addInline(formatChecklistItem('', isDone))
    walk(element.children, builder)
  }
}

/** Converts ENML, the XHTML content of an Evernote note, to plain text. */
export const convertEnml: (enml: string) => string = compile({
  wordwrap: false,
  formatters: {
    checkedBox: createCheckboxFormatter(true),
    uncheckedBox: createCheckboxFormatter(false),
    checkedItem: createBlockFormatter((text) => formatChecklistItem(text.trim(), true)),
    uncheckedItem: createBlockFormatter((text) => formatChecklistItem(text.trim(), false)),
    tableRow: createBlockFormatter((text) => text.trim().replace(/\n+/g, ' | ')),
  },
  selectors: [
    { selector: 'en-todo', format: 'uncheckedBox' },
    { selector: 'en-todo[checked="true"]', format: 'checkedBox' },
    { selector: 'ul[style*="--en-todo:true"]', format: 'block', options: LINE_BREAKS },
    { selector: 'li[style*="--en-checked:false"]', format: 'uncheckedItem' },
    { selector: 'li[style*="--en-checked:true"]', format: 'checkedItem' },
    // A placeholder for the note's <task> elements.
    { selector: 'div[style*="--en-task-group:true"]', format: 'skip' },
    { selector: 'en-crypt', format: 'skip' },
    { selector: 'img', format: 'skip' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'ul', options: { ...LINE_BREAKS, itemPrefix: '- ' } },
    { selector: 'hr', options: { length: 3 } },
    { selector: 'tr', format: 'tableRow' },
    ...['td', 'th'].map((selector) => ({ selector, format: 'block', options: LINE_BREAKS })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({
      selector,
      options: { leadingLineBreaks: 2, trailingLineBreaks: 1, uppercase: false },
    })),
  ],
})
