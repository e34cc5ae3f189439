import {createRequire} from 'node:module';
import type {Bidi} from 'bidi-js';
import type {Font, Path} from 'fontkit';
import {hasGlyphs} from './fonts.js';
import {splitGraphemes} from './lineBreaks.js';

// bidi-js is CommonJS but declares an ES default export, which NodeNext does not let an import call.
const createBidi: () => Bidi = createRequire(import.meta.url)('bidi-js');
const bidi = createBidi();

type TextDirection = 'ltr' | 'rtl';

export interface TextStyle {
  /** Each grapheme uses the first font that covers it. */
  fonts: Font[];
  tracking: number;
  direction: TextDirection;
}

interface TextRun {
  text: string;
  font: Font;
  bidiLevel: number;
  visualIndex: number;
}

/** Positions and `scale` convert the font units of `path` to em; y points up. */
interface PositionedGlyph {
  path: Path;
  x: number;
  y: number;
  scale: number;
}

export interface ShapedLine {
  glyphs: PositionedGlyph[];
  /** In em. */
  width: number;
}

export function getTextDirection(text: string): TextDirection {
  return bidi.getEmbeddingLevels(text).paragraphs[0]?.level === 1 ? 'rtl' : 'ltr';
}

/** Splits `text` into runs of one font and direction, in visual order. */
export function splitRuns(text: string, {fonts, direction}: TextStyle): TextRun[] {
  const embedding = bidi.getEmbeddingLevels(text, direction);
  const logicalIndexes = bidi.getReorderedIndices(text, embedding);
  const runs: TextRun[] = [];
  let index = 0;
  for (const grapheme of splitGraphemes(text)) {
    const font = fonts.find(candidate => hasGlyphs(candidate, grapheme)) ?? fonts[0];
    const bidiLevel = embedding.levels[index];
    const visibleText = (bidiLevel % 2 === 1 && bidi.getMirroredCharacter(grapheme)) || grapheme;
    const run = runs.at(-1);
    if (run?.font === font && run.bidiLevel === bidiLevel) {
      run.text += visibleText;
    } else {
      runs.push({text: visibleText, font, bidiLevel, visualIndex: logicalIndexes.indexOf(index)});
    }
    index += grapheme.length;
  }
  return runs.sort((left, right) => left.visualIndex - right.visualIndex);
}

export function shapeLine(text: string, style: TextStyle): ShapedLine {
  const glyphs: PositionedGlyph[] = [];
  let x = 0;
  for (const {text: runText, font, bidiLevel} of splitRuns(text, style)) {
    const direction = bidiLevel % 2 === 1 ? 'rtl' : 'ltr';
    const layout = font.layout(runText, {lnum: true}, undefined, undefined, direction);
    const scale = 1 / font.unitsPerEm;
    layout.positions.forEach(({xOffset, yOffset, xAdvance}, index) => {
      const {path} = layout.glyphs[index];
      glyphs.push({path, x: x + xOffset * scale, y: yOffset * scale, scale});
      x += xAdvance * scale + style.tracking;
    });
  }
  return {glyphs, width: x - style.tracking};
}
