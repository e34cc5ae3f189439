import type {Path} from 'fontkit';
import {hasGlyphs, listScriptFonts, loadFont, type FontName} from './fonts.js';
import {balanceLines, splitGraphemes, splitWords} from './lineBreaks.js';
import {getTextDirection, shapeLine, type ShapedLine, type TextStyle} from './shapeLine.js';
import {
  createScriptTypeface,
  LONG_NAME_TYPEFACE,
  SUBTITLE_TYPEFACE,
  type Typeface,
} from './typefaces.js';

/** The part of a poster that holds the name, in scene units. */
export const NAME_AREA = {width: 344, height: 128, centerY: 512};

const MAX_NAME_LENGTH = 84;
const MIN_LONG_NAME_LENGTH = 48;
const MAX_SHORT_NAME_LENGTH = 3;
const SHORT_NAME_FONT_SIZE = 110;
const MAX_LINE_COUNT = 4;
/** A further line is used only if it makes the text this much larger. */
const MIN_GAIN_PER_LINE = 1.14;
const MIN_LENGTH_FOR_SUBTITLE = 20;
const SUBTITLE_MAX_HEIGHT = 52;
const SUBTITLE_GAP = 6;
/** The baseline's distance below the middle of its line, in em. */
const BASELINE_OFFSET = 0.35;

interface TextBlock {
  lines: ShapedLine[];
  fontSize: number;
  lineHeight: number;
}

function getBlockHeight({lines, fontSize, lineHeight}: TextBlock): number {
  return lines.length * fontSize * lineHeight;
}

/** One font sets a whole name where possible, since a word in mixed fonts looks broken. */
async function resolveTypeface(text: string, preferred: Typeface): Promise<Typeface> {
  const [scriptFontName] = listScriptFonts(text);
  if (scriptFontName !== undefined) {
    return createScriptTypeface(scriptFontName);
  }
  const letters = (text + text.toUpperCase()).replace(/\P{Letter}/gu, '');
  const isCovered = hasGlyphs(await loadFont(preferred.fontName), letters);
  return isCovered ? preferred : createScriptTypeface('european');
}

async function fitText(text: string, preferred: Typeface, maxHeight: number): Promise<TextBlock> {
  const typeface = await resolveTypeface(text, preferred);
  const casedText = typeface.isUppercase ? text.toUpperCase() : text;
  const fontNames: FontName[] = [typeface.fontName, ...listScriptFonts(text), 'european'];
  const fonts = await Promise.all(fontNames.map(loadFont));
  const style: TextStyle = {fonts, tracking: typeface.tracking, direction: getTextDirection(text)};

  // A grapheme that no font covers, such as an emoji, becomes a space.
  const coveredText = splitGraphemes(casedText)
    .map(grapheme => (fonts.some(font => hasGlyphs(font, grapheme)) ? grapheme : ' '))
    .join('')
    .replace(/ +/g, ' ')
    .trim();
  const words = splitWords(coveredText).map(word => ({
    text: word,
    width: shapeLine(word, style).width,
  }));

  const {lineHeight} = typeface;
  const isShortName =
    preferred !== SUBTITLE_TYPEFACE && coveredText.length <= MAX_SHORT_NAME_LENGTH;
  const maxFontSize = isShortName ? SHORT_NAME_FONT_SIZE : typeface.maxFontSize;
  let bestBlock: TextBlock = {lines: [], fontSize: 0, lineHeight};
  for (let lineCount = 1; lineCount <= Math.min(MAX_LINE_COUNT, words.length); lineCount++) {
    const sizeLimit = Math.min(maxFontSize, maxHeight / (lineCount * lineHeight));
    const sizeToExceed = bestBlock.fontSize * MIN_GAIN_PER_LINE;
    if (sizeLimit <= sizeToExceed) {
      break;
    }
    const lines = balanceLines(words, lineCount).map(line => shapeLine(line, style));
    const fontSize = Math.min(
      sizeLimit,
      NAME_AREA.width / Math.max(...lines.map(line => line.width)),
    );
    if (fontSize > sizeToExceed) {
      bestBlock = {lines, fontSize, lineHeight};
    }
  }
  return bestBlock;
}

function cleanName(name: string): string {
  const text = name
    .normalize('NFC')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .replaceAll("'", '’')
    // Fonts kern a middle dot into a preceding L, for Catalan, which hides it.
    .replaceAll('L·', 'L•')
    .trim();
  const graphemes = splitGraphemes(text);
  return graphemes.length > MAX_NAME_LENGTH
    ? `${graphemes.slice(0, MAX_NAME_LENGTH).join('').trimEnd()}…`
    : text;
}

/** A long "Heading: Subtitle" name becomes two blocks, so that the heading stays large. */
async function fitBlocks(name: string, typeface: Typeface): Promise<TextBlock[]> {
  const parts = /^(.{2,36}?): (.{2,52})$/u.exec(name);
  if (parts === null || name.length < MIN_LENGTH_FOR_SUBTITLE) {
    const isLongName = name.length >= MIN_LONG_NAME_LENGTH;
    return [await fitText(name, isLongName ? LONG_NAME_TYPEFACE : typeface, NAME_AREA.height)];
  }
  const subtitle = await fitText(parts[2], SUBTITLE_TYPEFACE, SUBTITLE_MAX_HEIGHT);
  const headingHeight = NAME_AREA.height - getBlockHeight(subtitle) - SUBTITLE_GAP;
  return [await fitText(parts[1], typeface, headingHeight), subtitle];
}

/** Returns the glyph outlines of `name`, centred in `NAME_AREA`. No text reaches the SVG. */
export async function layoutName(name: string, typeface: Typeface): Promise<Path[]> {
  const blocks = await fitBlocks(cleanName(name), typeface);
  const height = blocks.reduce(
    (sum, block) => sum + getBlockHeight(block) + SUBTITLE_GAP,
    -SUBTITLE_GAP,
  );
  const outlines: Path[] = [];
  let top = NAME_AREA.centerY - height / 2;
  for (const {lines, fontSize, lineHeight} of blocks) {
    for (const {glyphs, width} of lines) {
      const baseline = top + fontSize * (lineHeight / 2 + BASELINE_OFFSET);
      for (const {path, x, y, scale} of glyphs) {
        const size = scale * fontSize;
        outlines.push(
          path.transform(size, 0, 0, -size, (x - width / 2) * fontSize, baseline - y * fontSize),
        );
      }
      top += fontSize * lineHeight;
    }
    top += SUBTITLE_GAP;
  }
  return outlines;
}
