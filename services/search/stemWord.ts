import { stemmer } from '@orama/stemmers/italian';

import { STOP_WORDS } from '../../domain/searchLexicon';

const INFLECTED_WORD_PATTERN = /^([a-z]{2,}?)h?i?[aeio]$/;
/** The stem of a shorter word can be another word: "cono" would become "con". */
const MIN_STEMMED_LENGTH = 5;

/**
 * Returns the stem of a folded word. Every inflection first gets the same ending, because Snowball alone
 * reads some nouns as infinitives and separates "cantiere" from "cantieri".
 */
export function stemWord(word: string): string {
  if (STOP_WORDS.has(word)) return word;
  const uninflectedWord = word.replace(INFLECTED_WORD_PATTERN, '$1e');
  return uninflectedWord.length < MIN_STEMMED_LENGTH ? uninflectedWord : stemmer(uninflectedWord);
}

/** Puts a space on both sides of every stem, so that a substring test matches whole stems only. */
export function joinStems(stems: string[]): string {
  return ` ${stems.join(' ')} `;
}

export function splitStems(joinedStems: string): string[] {
  return joinedStems.trim().split(' ');
}

export function containsStem(joinedStems: string, stem: string): boolean {
  // The first test is the fast one: a pattern that starts with a space stops at every word.
  return joinedStems.includes(stem) && joinedStems.includes(` ${stem} `);
}
