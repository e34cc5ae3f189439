import {getAbbreviations} from './abbreviations.js';
import {listKeys, splitWords} from './normalize.js';

/**
 * How an alias relates to the name "The Lord of the Rings: The Two Towers": `variant` respells it
 * ("... the 2 towers"), `articleless` drops the first article, `abbreviation` is "lotr",
 * `mainTitle` is "lord of the rings" and `subtitle` is "two towers".
 */
export type AliasForm =
  'full' | 'variant' | 'articleless' | 'abbreviation' | 'mainTitle' | 'subtitle';

const ARTICLES = new Set(['the', 'a', 'an']);
const BRAND_PREFIX = /^(?:Marvel|DC|Disney|Tom Clancy|Tyler Perry|Stephen King)['’]s /;
const SUBTITLE_SEPARATOR = /: | [-–—] | \(| and the /;
const FRANCHISE_SEPARATOR = ' and the ';

/** Returns every lookup key of a title's name. A key keeps the first form that produces it. */
export function listAliases(name: string, words: string[]): Map<string, AliasForm> {
  const aliases = new Map<string, AliasForm>([[words.join(''), 'full']]);

  function addKeys(aliasWords: string[], form: AliasForm): void {
    for (const key of listKeys(aliasWords)) {
      if (key !== '' && !aliases.has(key)) aliases.set(key, form);
    }
  }

  function addName(aliasWords: string[], form: AliasForm, articlelessForm = form): void {
    addKeys(aliasWords, form);
    if (ARTICLES.has(aliasWords[0])) addKeys(aliasWords.slice(1), articlelessForm);
    for (const abbreviation of getAbbreviations(aliasWords.join(''))) {
      addKeys(splitWords(abbreviation), 'abbreviation');
    }
  }

  addName(words, 'variant', 'articleless');
  if (BRAND_PREFIX.test(name)) addName(splitWords(name.replace(BRAND_PREFIX, '')), 'variant');

  const parts = name.split(SUBTITLE_SEPARATOR);
  if (parts.length > 1) {
    const mainWords = splitWords(parts[0]);
    // "Beauty and the Beast" is one name, whereas "Harry Potter and the ..." names a franchise.
    const isFranchise = name.startsWith(FRANCHISE_SEPARATOR, parts[0].length);
    if (isFranchise && mainWords.length < 2) return aliases;
    addName(mainWords, 'mainTitle');
    for (const part of parts.slice(1)) {
      const subtitleWords = splitWords(part);
      if (
        !/^(?:part|chapter|vol|volume|episode|season|the movie)\b/.test(subtitleWords.join(' '))
      ) {
        addName(subtitleWords, 'subtitle');
      }
    }
  }
  return aliases;
}
