import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {loadFont} from '../../src/posters/lettering/fonts.js';
import {layoutName, NAME_AREA} from '../../src/posters/lettering/layoutName.js';
import {balanceLines, splitWords} from '../../src/posters/lettering/lineBreaks.js';
import {splitRuns} from '../../src/posters/lettering/shapeLine.js';
import {TYPEFACES_BY_MOOD} from '../../src/posters/lettering/typefaces.js';

const TYPEFACES = [...new Set(Object.values(TYPEFACES_BY_MOOD).flat())];
/** Swashes and stacked marks may extend this far past the name area. */
const OVERHANG = 16;

const NAMES_BY_SCRIPT = {
  Cyrillic: 'Иди и смотри',
  Greek: 'Ο Κυνόδοντας',
  Vietnamese: 'Mắt Biếc',
  Japanese: '千と千尋の神隠し',
  'traditional Chinese': '臥虎藏龍',
  'simplified Chinese': '霸王别姬',
  Korean: '이상한 변호사 우영우',
  Arabic: 'الفيل الأزرق',
  Persian: 'جدایی نادر از سیمین',
  Hebrew: 'ואלס עם באשיר',
  Devanagari: 'दिलवाले दुल्हनिया ले जायेंगे',
  Bengali: 'পথের পাঁচালী',
  Tamil: 'பொன்னியின் செல்வன்',
  Telugu: 'బాహుబలి',
  Thai: 'ลุงบุญมีระลึกชาติ',
};

async function listGlyphBounds(name, typeface = TYPEFACES[0]) {
  const outlines = await layoutName(name, typeface);
  return outlines.filter(outline => outline.commands.length > 0).map(outline => outline.bbox);
}

function isOutsideNameArea({minX, maxX, minY, maxY}) {
  const isInside =
    Math.max(-minX, maxX) <= NAME_AREA.width / 2 + OVERHANG &&
    Math.max(NAME_AREA.centerY - minY, maxY - NAME_AREA.centerY) <= NAME_AREA.height / 2 + OVERHANG;
  return !isInside;
}

describe('layoutName', () => {
  test.each([
    'M',
    'Supercalifragilisticexpialidocious',
    'Dr. Strangelove or: How I Learned to Stop Worrying and Love the Bomb',
    'The Return of the Return '.repeat(12),
    ...Object.values(NAMES_BY_SCRIPT),
  ])('fits "%s" in every typeface', async name => {
    for (const typeface of TYPEFACES) {
      expect((await listGlyphBounds(name, typeface)).filter(isOutsideNameArea)).toEqual([]);
    }
  });

  test.each(Object.entries(NAMES_BY_SCRIPT))('has a glyph for every %s letter', async (_, name) => {
    for (const letter of name.match(/\p{Letter}/gu)) {
      expect(await listGlyphBounds(letter), letter).not.toEqual([]);
    }
  });

  test('keeps the capitals of a very long name legible in every typeface', async () => {
    const name = 'Birdman or the Unexpected Virtue of Ignorance and Other Stories from Broadway';
    for (const typeface of TYPEFACES) {
      const [firstCapital] = await listGlyphBounds(name, typeface);
      expect(firstCapital.height, typeface.fontName).toBeGreaterThan(16);
    }
  });

  test('sets a subtitle smaller than its heading', async () => {
    const bounds = await listGlyphBounds('HEAT: THE LONG WAY TO THE NORTH');
    expect(bounds.at(-1).height).toBeLessThan(bounds[0].height / 2);
  });

  test('omits a symbol that no font covers', async () => {
    expect(await listGlyphBounds('Up 🎈')).toEqual(await listGlyphBounds('Up'));
  });

  test('returns only numeric path data for any text', async () => {
    const scriptCharacter = fc.constantFrom(
      ...Object.values(NAMES_BY_SCRIPT).join(''),
      ...'<>&": \u200d',
    );
    const name = fc.oneof(
      fc.string({unit: 'binary'}),
      fc.string({unit: scriptCharacter, maxLength: 40}),
    );
    await fc.assert(
      fc.asyncProperty(name, fc.constantFrom(...TYPEFACES), async (text, typeface) => {
        const outlines = await layoutName(text, typeface);
        expect(outlines.map(outline => outline.toSVG()).join('')).toMatch(/^[MLQCZ\d .-]*$/);
      }),
      {seed: 1, numRuns: 200},
    );
  });
});

describe('splitWords', () => {
  test('keeps punctuation with its word', () => {
    expect(splitWords('(500) Days, Dr. No')).toEqual(['(500) ', 'Days, ', 'Dr. ', 'No']);
  });

  test('breaks Thai between words', () => {
    expect(splitWords('รักแห่งสยาม')).toEqual(['รัก', 'แห่ง', 'สยาม']);
  });

  test('loses no text', () => {
    fc.assert(
      fc.property(fc.string({unit: 'grapheme', maxLength: 60}), text => {
        expect(splitWords(text).join('')).toBe(text);
      }),
      {seed: 1},
    );
  });
});

test('balanceLines makes lines of similar width', () => {
  const words = splitWords('The Secret Life of Walter Mitty').map(text => ({
    text,
    width: text.length,
  }));
  expect(balanceLines(words, 2)).toEqual(['The Secret Life', 'of Walter Mitty']);
});

test('splitRuns puts the number of a right-to-left name on the left', async () => {
  const style = {fonts: [await loadFont('hebrew')], tracking: 0, direction: 'rtl'};
  expect(splitRuns('פאודה 24', style).map(run => run.text)).toEqual(['24', 'פאודה ']);
});
