import type { Language } from '@hanekumi/shared';

/** Why a file, or one of its rows, cannot be imported, and what to do about it. */
export class FileProblem extends Error {
  constructor(
    readonly text: Record<Language, string>,
    /** Rows are numbered as a spreadsheet shows them. A CSV file's sheet has no name. */
    readonly location: { sheet?: string; row?: number } = {},
  ) {
    super(text.en);
  }
}
