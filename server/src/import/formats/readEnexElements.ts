import sax from 'sax'
import { SkipError } from '../importErrors'

/** Bounds the memory of one note, whose attachments are inline Base64. */
const MAX_NOTE_LENGTH = 100_000_000
const MAX_ELEMENTS_PER_NOTE = 100_000

export interface XmlElement {
  name: string
  text: string
  /** True if `text` was discarded because the note exceeded `MAX_NOTE_LENGTH`. */
  isTooLarge: boolean
  children: XmlElement[]
}

/** Streams the `<note>` elements of an ENEX file. The notes before a syntax error are yielded. */
export async function* readEnexElements(
  textChunks: AsyncIterable<string>,
): AsyncGenerator<XmlElement> {
  const completedNotes: XmlElement[] = []
  const parser = createParser((note) => completedNotes.push(note))
  for await (const text of textChunks) {
    try {
      parser.write(text)
    } finally {
      yield* completedNotes.splice(0)
    }
  }
  parser.close()
}

function createParser(onNote: (note: XmlElement) => void): sax.SAXParser {
  const parser = sax.parser(true)
  const openElements: XmlElement[] = []
  let hasRoot = false
  let noteLength = 0
  let elementCount = 0

  function appendText(text: string): void {
    const element = openElements.at(-1)
    if (!element || element.isTooLarge) return
    element.text += text
    noteLength += text.length
    if (noteLength > MAX_NOTE_LENGTH) {
      noteLength -= element.text.length
      element.text = ''
      element.isTooLarge = true
    }
  }

  parser.ontext = appendText
  parser.oncdata = appendText
  parser.onerror = () => {
    throw new SkipError('corrupt')
  }
  parser.onopentag = ({ name }) => {
    if (!hasRoot) {
      if (name !== 'en-export') throw new SkipError('unsupported_file')
      hasRoot = true
      return
    }
    if (++elementCount > MAX_ELEMENTS_PER_NOTE) throw new SkipError('too_large')
    const element = { name, text: '', isTooLarge: false, children: [] }
    openElements.at(-1)?.children.push(element)
    openElements.push(element)
  }
  parser.onclosetag = () => {
    const element = openElements.pop()
    if (openElements.length > 0) return
    if (element?.name === 'note') onNote(element)
    noteLength = 0
    elementCount = 0
  }
  return parser
}
