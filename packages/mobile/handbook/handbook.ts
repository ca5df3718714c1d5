import { foldForSearch, type Language } from '@hanekumi/shared';
import type { Article, ArticleBlock } from './article';
import * as en from './en';
import * as ja from './ja';

export const HANDBOOK_CATEGORIES = [
  'scoring',
  'service',
  'faults',
  'lets',
  'court',
  'calls',
  'roles',
] as const;
export type HandbookCategory = (typeof HANDBOOK_CATEGORIES)[number];

export interface ListedArticle extends Article {
  category: HandbookCategory;
  id: string;
}

type Edition = Record<HandbookCategory, Record<string, Article>>;

const listed = (edition: Edition): ListedArticle[] =>
  HANDBOOK_CATEGORIES.flatMap((category) =>
    Object.entries(edition[category]).map(([id, article]) => ({ ...article, category, id })),
  );

/** In reading order. */
export const handbook: Record<Language, ListedArticle[]> = { en: listed(en), ja: listed(ja) };

function wordsOf(block: ArticleBlock): string[] {
  if ('diagram' in block) return [];
  if ('zones' in block) return block.zones.map(([, caption]) => caption);
  return Object.values<string | string[] | string[][]>(block).flat(2);
}

const foldedParts = new WeakMap<Article, string[]>();

/** From the least telling part of an article to the most. */
function searchableParts(article: Article): string[] {
  const parts =
    foldedParts.get(article) ??
    [
      article.body.flatMap(wordsOf).join(' '),
      article.answer,
      article.keywords,
      article.question,
    ].map(foldForSearch);
  foldedParts.set(article, parts);
  return parts;
}

/** The articles that hold every word of the query, best first. */
export function searchHandbook(language: Language, query: string): ListedArticle[] {
  const words = foldForSearch(query).trim().split(/\s+/);
  return handbook[language]
    .map((article) => {
      const parts = searchableParts(article);
      const weights = words.map(
        (word) => parts.map((part) => part.includes(word)).lastIndexOf(true) + 1,
      );
      return { article, relevance: weights.reduce((product, weight) => product * weight) };
    })
    .filter(({ relevance }) => relevance > 0)
    .sort((a, b) => b.relevance - a.relevance)
    .map(({ article }) => article);
}
