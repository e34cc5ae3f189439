import type {Mood} from '../../catalog/vocabulary.js';
import type {FontName} from './fonts.js';

export interface Typeface {
  fontName: FontName;
  isUppercase: boolean;
  /** Letter spacing and line height, in em. */
  tracking: number;
  lineHeight: number;
  /** In scene units. */
  maxFontSize: number;
}

function defineTypeface(fontName: FontName, overrides: Partial<Typeface> = {}): Typeface {
  return {
    fontName,
    isUppercase: false,
    tracking: 0,
    lineHeight: 1.06,
    maxFontSize: 68,
    ...overrides,
  };
}

const CONDENSED = defineTypeface('bebas', {
  isUppercase: true,
  tracking: 0.02,
  lineHeight: 0.9,
  maxFontSize: 104,
});
const GOTHIC = defineTypeface('oswald', {isUppercase: true, tracking: 0.04, maxFontSize: 74});
const SPACED = defineTypeface('montserrat', {
  isUppercase: true,
  tracking: 0.12,
  lineHeight: 1.16,
  maxFontSize: 54,
});
const SQUARE = defineTypeface('russo', {
  isUppercase: true,
  tracking: 0.02,
  lineHeight: 1,
  maxFontSize: 64,
});
const INSCRIBED = defineTypeface('cinzel', {isUppercase: true, tracking: 0.02, maxFontSize: 62});
const ANTIQUE = defineTypeface('grenze', {lineHeight: 0.86, maxFontSize: 88});
const SERIF = defineTypeface('playfair');
const ITALIC = defineTypeface('dmSerifItalic', {lineHeight: 0.98, maxFontSize: 74});
const SOFT_SERIF = defineTypeface('youngSerif', {maxFontSize: 64});
const SCRIPT = defineTypeface('lobster', {maxFontSize: 76});
const ROUNDED = defineTypeface('lilita', {tracking: 0.01, lineHeight: 0.98, maxFontSize: 78});
const SLAB = defineTypeface('alfaSlab', {tracking: 0.01, maxFontSize: 62});

export const SUBTITLE_TYPEFACE = defineTypeface('oswald', {
  isUppercase: true,
  tracking: 0.07,
  lineHeight: 1.14,
  maxFontSize: 26,
});

/** Stays legible at the smallest size. */
export const LONG_NAME_TYPEFACE = CONDENSED;

/** Joined scripts allow no tracking, and stacked vowel marks need a taller line. */
export function createScriptTypeface(fontName: FontName): Typeface {
  return defineTypeface(fontName, {lineHeight: fontName === 'european' ? 1.08 : 1.24});
}

export const TYPEFACES_BY_MOOD: Record<Mood, Typeface[]> = {
  cozy: [SOFT_SERIF, SERIF, SCRIPT, ROUNDED],
  funny: [ROUNDED, SLAB, SCRIPT, CONDENSED],
  romantic: [ITALIC, SERIF, SCRIPT],
  thrilling: [CONDENSED, GOTHIC, SQUARE],
  scary: [ANTIQUE, INSCRIBED, SERIF, GOTHIC],
  dark: [GOTHIC, CONDENSED, SERIF, SPACED],
  'mind-bending': [SPACED, SQUARE, CONDENSED],
  emotional: [SERIF, ITALIC, SOFT_SERIF, SPACED],
  adventurous: [INSCRIBED, SLAB, CONDENSED, SOFT_SERIF],
  inspiring: [CONDENSED, SERIF, SPACED, GOTHIC],
  quirky: [SOFT_SERIF, SQUARE, ROUNDED, SLAB],
  thoughtful: [SPACED, SERIF, ITALIC],
};
