import { once } from 'remeda';
import synonyms from './data/synonyms.json';
import translations from './data/translations.json';

/** The most words in any phrase of the two vocabularies. */
const LONGEST_PHRASE = 5;

/** Crude, but applied to both sides of every comparison, so "biceps" may safely become "bicep". */
export function singular(word: string): string {
  if (word.length < 3 || !word.endsWith('s') || word.endsWith('ss')) return word;
  return word.replace(/ies$/, 'y').replace(/(ch|sh|ss)es$|s$/, '$1');
}

/** The words of a name without case, accents, punctuation or plurals. */
export function plainWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[\s!-/:-@[-`{-¿\u2010-\u2027]+/)
    .filter(Boolean)
    .map(singular);
}

const standardPhrases = once(
  () =>
    new Map(
      [...Object.entries(synonyms), ...Object.entries(translations)].flatMap(([standard, others]) => {
        const words = plainWords(standard);
        return others.map((other) => [plainWords(other).join(' '), words] as const);
      }),
    ),
);

/** Puts abbreviations, synonyms and translations into one English wording, taking the longest phrase first. */
export function standardWords(words: readonly string[]): string[] {
  for (let length = Math.min(LONGEST_PHRASE, words.length); length > 0; length--) {
    const standard = standardPhrases().get(words.slice(0, length).join(' '));
    if (standard) return [...standard, ...standardWords(words.slice(length))];
  }
  return words.length > 0 ? [...words.slice(0, 1), ...standardWords(words.slice(1))] : [];
}

/** Equal for two lists of the same words in any order. */
export function wordsKey(words: readonly string[]): string {
  return [...new Set(words)].sort().join(' ');
}
