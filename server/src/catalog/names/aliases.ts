import {getAbbreviations} from './abbreviations.js';
import {getNameKey, listKeys, splitWords} from './normalize.js';

/**
 * How an alias relates to the name "The Lord of the Rings: The Two Towers": `variant` respells it
 * ("... the 2 towers"), `articleless` drops the first article, `abbreviation` is "lotr",
 * `mainTitle` is "lord of the rings" and `subtitle` is "two towers".
 */
export type AliasForm =
  'full' | 'variant' | 'articleless' | 'abbreviation' | 'mainTitle' | 'subtitle';

type Aliases = Map<string, AliasForm>;

const ARTICLES = new Set(['the', 'a', 'an']);
const BRAND_PREFIX = /^(?:Marvel|DC|Disney|Tom Clancy|Tyler Perry|Stephen King)['’]s /;
/**
 * "and the" follows a franchise's name in "Harry Potter and the ...", but not in "Beauty and the
 * Beast".
 */
const SUBTITLE_SEPARATOR = /: | [-–—] | \(| and the (?<=^(?!The )\S+ \S+ and the )/;
const NUMBERING = /^(?:part|chapter|vol|volume|episode|season|the movie)\b/i;

function addKeys(aliases: Aliases, words: string[], form: AliasForm): void {
  for (const key of listKeys(words)) {
    if (key !== '' && !aliases.has(key)) {
      aliases.set(key, form);
    }
  }
}

function addName(aliases: Aliases, words: string[], form: AliasForm): void {
  addKeys(aliases, words, form);
  if (ARTICLES.has(words[0])) {
    addKeys(aliases, words.slice(1), form === 'variant' ? 'articleless' : form);
  }
  for (const abbreviation of getAbbreviations(words.join(''))) {
    if (!aliases.has(getNameKey(abbreviation))) {
      aliases.set(getNameKey(abbreviation), 'abbreviation');
    }
  }
}

/**
 * Returns every lookup key of `name`, whose normalized words are `words`. A key keeps its first
 * form.
 */
export function listAliases(name: string, words: string[]): Aliases {
  const aliases: Aliases = new Map();
  aliases.set(words.join(''), 'full');
  addName(aliases, words, 'variant');
  if (BRAND_PREFIX.test(name)) {
    addName(aliases, splitWords(name.replace(BRAND_PREFIX, '')), 'variant');
  }

  const [mainTitle, ...subtitles] = name.split(SUBTITLE_SEPARATOR);
  if (subtitles.length > 0) {
    addName(aliases, splitWords(mainTitle), 'mainTitle');
  }
  for (const subtitle of subtitles) {
    if (!NUMBERING.test(subtitle)) {
      addName(aliases, splitWords(subtitle), 'subtitle');
    }
  }
  return aliases;
}
