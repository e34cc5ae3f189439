const MAX_WORD_LENGTH = 22;
const OPENING_PUNCTUATION = /[\p{Ps}\p{Pi}]$/u;
/** A line may end after a space, a long dash, full-width punctuation or a word of an unspaced script. */
const BREAKABLE_ENDING =
  /[\s–—/・、。，：！？ー\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}]$/u;

const wordSegmenter = new Intl.Segmenter('en', {granularity: 'word'});
const graphemeSegmenter = new Intl.Segmenter('en', {granularity: 'grapheme'});

export function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({segment}) => segment);
}

function splitLongWord(word: string): string[] {
  const graphemes = splitGraphemes(word);
  if (graphemes.length <= MAX_WORD_LENGTH) {
    return [word];
  }
  const middleIndex = Math.ceil(graphemes.length / 2);
  return [graphemes.slice(0, middleIndex), graphemes.slice(middleIndex)].flatMap(half =>
    splitLongWord(half.join('')),
  );
}

/** Splits `text` at every line break opportunity. Each word keeps its trailing space. */
export function splitWords(text: string): string[] {
  const words: string[] = [];
  for (const {segment, isWordLike} of wordSegmenter.segment(text)) {
    const previousWord = words.at(-1);
    const canStartLine = isWordLike || OPENING_PUNCTUATION.test(segment) || segment === '&';
    if (previousWord === undefined || (canStartLine && BREAKABLE_ENDING.test(previousWord))) {
      words.push(segment);
    } else {
      words[words.length - 1] += segment;
    }
  }
  return words.flatMap(splitLongWord);
}

interface MeasuredText {
  text: string;
  width: number;
}

function wrapWords(words: MeasuredText[], maxWidth: number): MeasuredText[] {
  const lines: MeasuredText[] = [];
  for (const word of words) {
    const line = lines.at(-1);
    if (line !== undefined && line.width + word.width <= maxWidth) {
      line.text += word.text;
      line.width += word.width;
    } else {
      lines.push({...word});
    }
  }
  return lines;
}

/** Wraps `words` into at most `lineCount` lines, with the widest line as narrow as possible. */
export function balanceLines(words: MeasuredText[], lineCount: number): string[] {
  let maxWidth = words.reduce((sum, word) => sum + word.width, 0) / lineCount;
  while (wrapWords(words, maxWidth).length > lineCount) {
    maxWidth *= 1.02;
  }
  return wrapWords(words, maxWidth).map(line => line.text.trim());
}
