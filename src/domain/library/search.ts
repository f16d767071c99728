import MiniSearch, { type MatchInfo, type Query, type SearchResult } from 'minisearch';
import { sortBy } from 'remeda';
import { plainWords, singular, standardWords, wordsKey } from './words';

interface Named {
  id: string;
  name: string;
  aliases?: readonly string[];
}

/** Ids in order of preference. */
export interface Preferred {
  recent?: readonly string[];
  common?: readonly string[];
}

export type Search<T> = (query: string, preferred?: Preferred) => T[];

/** A query longer than any name only costs time. */
const LONGEST_QUERY = 80;
const MOST_TYPOS = 2;
const MOST_JOINED_WORDS = 4;

const all = (queries: Query[]): Query => ({ combineWith: 'AND', queries });
const any = (queries: Query[]): Query => ({ combineWith: 'OR', queries });

/** Each word as typed or as what it stands for ("db"), or else the phrase in the library's wording ("dead lift"). */
function queryOf(words: string[]): Query {
  const standard = standardWords(words);
  const wordByWord = all(
    words.map((word) => {
      const meaning = standardWords([word]);
      return meaning.includes(word) ? word : any([word, all(meaning)]);
    }),
  );
  return standard.every((word) => words.includes(word)) ? wordByWord : any([wordByWord, all(standard)]);
}

/** Two typos turn a short word into many others, so with that many its first letter must be right. */
function keepsInitials({ terms, queryTerms }: SearchResult): boolean {
  return queryTerms.every((typed) => terms.some((term) => term[0] === typed[0]));
}

/** Forgives as few typos as it must, so that "row" never brings up "low". Two swapped letters count as two. */
function find(index: MiniSearch, query: Query, typos = 0): SearchResult[] {
  const results = index.search(query, {
    fuzzy: (term) => (term.length > typos + 1 ? typos : 0),
    filter: (result) => typos < MOST_TYPOS || keepsInitials(result),
  });
  return results.length > 0 || typos === MOST_TYPOS ? results : find(index, query, typos + 1);
}

/** Parts "legpress" into words that one item has. The last may be unfinished, from two letters on. */
function takeApart(index: MiniSearch, joined: string, before: string[] = []): string[] | null {
  // After a scrap of one or two letters it must be whole, or the typo "bech" would become "b" and "ech…".
  const prefix = joined.length > 1 && before.every((word) => word.length > 2);
  if (index.search(all([...before, joined]), { prefix }).length > 0) return [...before, joined];
  if (before.length + 1 === MOST_JOINED_WORDS) return null;
  for (let at = 1; at < joined.length; at += 1) {
    const whole = [...before, singular(joined.slice(0, at))];
    const isKnown = index.search(all(whole), { prefix: false }).length > 0;
    const words = isKnown && takeApart(index, joined.slice(at), whole);
    if (words) return words;
  }
  return null;
}

/** Only a query that finds nothing as typed is taken apart, so joined words cost the index nothing. */
function lookUp(index: MiniSearch, typed: string[]): { words: string[]; results: SearchResult[] } {
  const results = index.search(queryOf(typed));
  if (results.length > 0) return { words: typed, results };
  const words = typed.flatMap((word) => takeApart(index, word) ?? word);
  const apart = words.length > typed.length ? find(index, queryOf(words)) : [];
  return apart.length > 0
    ? { words, results: apart }
    : { words: typed, results: find(index, queryOf(typed)) };
}

function countIn(match: MatchInfo, field: string): number {
  return Object.values(match).filter((fields) => fields.includes(field)).length;
}

function placeIn(ids: readonly string[], id: string): number {
  const place = ids.indexOf(id);
  return place < 0 ? Infinity : place;
}

/**
 * Search as you type, in any word order, over names, other names and keywords.
 * The item with just that name comes first, then the recently used, the common, and the rest in their own order.
 */
export function createSearch<T extends Named>(
  items: readonly T[],
  keywordsOf: (item: T) => string,
): Search<T> {
  const index = new MiniSearch({
    fields: ['name', 'aliases', 'keywords'],
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
    searchOptions: { prefix: true },
  });
  const byId = new Map<string, { item: T; names: string[]; order: number }>();
  for (const [order, item] of items.entries()) {
    const names = [item.name, ...(item.aliases ?? [])].map((name) => wordsKey(plainWords(name)));
    const [name, ...aliases] = names;
    byId.set(item.id, { item, names, order });
    index.add({
      id: item.id,
      name,
      aliases: aliases.join(' '),
      keywords: plainWords(keywordsOf(item)).join(' '),
    });
  }

  return (query, { recent = [], common = [] } = {}) => {
    const { words, results } = lookUp(index, plainWords(query.slice(0, LONGEST_QUERY)));
    const [typedKey, standardKey] = [wordsKey(words), wordsKey(standardWords(words))];
    const hits = results.flatMap(({ id, match }) => {
      const found = byId.get(id);
      if (!found) return [];
      const inName = countIn(match, 'name');
      return {
        item: found.item,
        order: found.order,
        exactness:
          found.names[0] === typedKey
            ? 2
            : Number(found.names.some((key) => key === typedKey || key === standardKey)),
        isKeywordOnly: inName + countIn(match, 'aliases') === 0,
        isInName: inName >= words.length,
        recent: placeIn(recent, id),
        common: placeIn(common, id),
      };
    });
    return sortBy(
      hits,
      (hit) => -hit.exactness,
      (hit) => hit.isKeywordOnly,
      (hit) => hit.recent,
      (hit) => !hit.isInName,
      (hit) => hit.common,
      (hit) => hit.order,
    ).map((hit) => hit.item);
  };
}
