/** Words are folded. */
export interface LoanPhrases {
  /** Matches a form of "lend" or "borrow". */
  loanWordPattern: RegExp
  /** A note that ends a loan has one of these. */
  returnWords: string[]
}

/** Keyed by language. */
export const LOAN_PHRASES: Partial<Record<string, LoanPhrases>> = {
  en: { loanWordPattern: /^(?:len[dt]$|loan|borrow)/, returnWords: ['returned', 'back', 'repaid'] },
  es: { loanWordPattern: /^prest(?:e|o|ado)$/, returnWords: ['devolvio', 'devuelto'] },
  de: { loanWordPattern: /liehen$/, returnWords: ['zuruck', 'zuruckgegeben', 'zuruckgebracht'] },
  fr: { loanWordPattern: /^(?:pretee?s?$|emprunt)/, returnWords: ['rendu', 'rembourse'] },
}
