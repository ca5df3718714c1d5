export type CourtZone = 'singlesRally' | 'doublesRally' | 'singlesService' | 'doublesService';

export type ArticleBlock =
  | { text: string }
  | { points: string[] }
  | { steps: string[] }
  /** The first row is the heading. */
  | { table: string[][] }
  | { calls: [when: string, words: string][] }
  | { note: string }
  | { zones: [zone: CourtZone, caption: string][] }
  | { diagram: 'numberedLines' | 'serviceOrder' };

export interface Article {
  /** Worded as a beginner would ask. */
  question: string;
  /** Enough to act on between two rallies. */
  answer: string;
  /** Searched but not shown: everyday names for the topic, and the readings of its kanji. */
  keywords: string;
  body: ArticleBlock[];
}

/** Holds a translation to the same articles as the English. */
export type Translated<English> = Record<keyof English, Article>;
