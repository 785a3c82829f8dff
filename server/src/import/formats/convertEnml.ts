import { compile, type FormatCallback } from 'html-to-text'
import { Parser } from 'htmlparser2'
import { SkipError } from '../importErrors'
import { formatChecklistItem } from './note'

const MAX_DEPTH = 256
/** An HTML parser ignores the slash of `<en-todo/>`, and would nest all that follows inside it. */
const SELF_CLOSING_PATTERN = /<(en-todo|en-media|div|span|a)(\s[^<>]*)?\/>/g
const LINE_BREAKS = { leadingLineBreaks: 1, trailingLineBreaks: 1 }

/** Converts ENML, the XHTML content of an Evernote note, to plain text. */
export function convertEnml(enml: string): string {
  const html = enml.replace(SELF_CLOSING_PATTERN, '<$1$2></$1>')
  assertDepthWithinLimit(html)
  return convertHtml(html)
}

/** The conversion is recursive, and its parsing time is quadratic in the depth. */
function assertDepthWithinLimit(html: string): void {
  let depth = 0
  const parser = new Parser({
    onopentagname() {
      if (++depth > MAX_DEPTH) throw new SkipError('corrupt')
    },
    onclosetag() {
      depth--
    },
  })
  parser.end(html)
}

function createBlockFormatter(blockTransform: (text: string) => string): FormatCallback {
  return (element, walk, builder) => {
    builder.openBlock(LINE_BREAKS)
    walk(element.children, builder)
    builder.closeBlock({ ...LINE_BREAKS, blockTransform })
  }
}

function createCheckboxFormatter(isDone: boolean): FormatCallback {
  return (_element, _walk, builder) => builder.addInline(formatChecklistItem('', isDone))
}

const convertHtml = compile({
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
