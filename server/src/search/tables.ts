export interface SearchTables {
  /** One row for each memory that is not deleted. */
  memoryTerms: {
    userId: string
    memoryId: string
    createdAt: string
    takenAt: string | null
    /** A `tsvector` of the memory's lexemes. */
    terms: string
  }
  /** One row for each distinct term in a user's `memoryTerms`. */
  vocabulary: {
    userId: string
    term: string
    memoryCount: number
  }
}
