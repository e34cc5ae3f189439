import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {create, type Font} from 'fontkit';

const FONT_FILES = {
  alfaSlab: 'alfa-slab-one/400Regular/AlfaSlabOne_400Regular.ttf',
  bebas: 'bebas-neue/400Regular/BebasNeue_400Regular.ttf',
  cinzel: 'cinzel/800ExtraBold/Cinzel_800ExtraBold.ttf',
  dmSerifItalic: 'dm-serif-display/400Regular_Italic/DMSerifDisplay_400Regular_Italic.ttf',
  grenze: 'grenze/600SemiBold/Grenze_600SemiBold.ttf',
  lilita: 'lilita-one/400Regular/LilitaOne_400Regular.ttf',
  lobster: 'lobster/400Regular/Lobster_400Regular.ttf',
  montserrat: 'montserrat/600SemiBold/Montserrat_600SemiBold.ttf',
  oswald: 'oswald/600SemiBold/Oswald_600SemiBold.ttf',
  playfair: 'playfair-display/700Bold/PlayfairDisplay_700Bold.ttf',
  russo: 'russo-one/400Regular/RussoOne_400Regular.ttf',
  youngSerif: 'young-serif/400Regular/YoungSerif_400Regular.ttf',
  european: 'fira-sans/700Bold/FiraSans_700Bold.ttf',
  arabic: 'vazirmatn/800ExtraBold/Vazirmatn_800ExtraBold.ttf',
  hebrew: 'secular-one/400Regular/SecularOne_400Regular.ttf',
  devanagari: 'mukta/700Bold/Mukta_700Bold.ttf',
  bengali: 'hind-siliguri/700Bold/HindSiliguri_700Bold.ttf',
  tamil: 'mukta-malar/700Bold/MuktaMalar_700Bold.ttf',
  telugu: 'hind-guntur/700Bold/HindGuntur_700Bold.ttf',
  thai: 'kanit/600SemiBold/Kanit_600SemiBold.ttf',
  japanese: 'biz-udpgothic/700Bold/BIZUDPGothic_700Bold.ttf',
  korean: 'nanum-gothic/800ExtraBold/NanumGothic_800ExtraBold.ttf',
  chinese: 'noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf',
};

export type FontName = keyof typeof FONT_FILES;

/** Kana precedes Han so that the kanji of a Japanese name take Japanese forms. */
const SCRIPT_FONTS: [RegExp, FontName][] = [
  [/\p{Script=Arabic}/u, 'arabic'],
  [/\p{Script=Hebrew}/u, 'hebrew'],
  [/\p{Script=Devanagari}/u, 'devanagari'],
  [/\p{Script=Bengali}/u, 'bengali'],
  [/\p{Script=Tamil}/u, 'tamil'],
  [/\p{Script=Telugu}/u, 'telugu'],
  [/\p{Script=Thai}/u, 'thai'],
  [/[\p{Script=Hiragana}\p{Script=Katakana}]/u, 'japanese'],
  [/\p{Script=Hangul}/u, 'korean'],
  [/\p{Script=Han}/u, 'chinese'],
];

const resolveModule = createRequire(import.meta.url).resolve;
const fontsByName = new Map<FontName, Promise<Font>>();

async function readFont(name: FontName): Promise<Font> {
  const font = create(await readFile(resolveModule(`@expo-google-fonts/${FONT_FILES[name]}`)));
  if ('fonts' in font) {
    throw new Error(`The font file of "${name}" is a collection; expected a single font.`);
  }
  return font;
}

/** Fonts load on first use: the three East Asian ones total 17 MB. */
export function loadFont(name: FontName): Promise<Font> {
  const font = fontsByName.get(name) ?? readFont(name);
  fontsByName.set(name, font);
  return font;
}

export function hasGlyphs(font: Font, text: string): boolean {
  return [...text].every(character => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}

/** The fonts of the scripts in `text` other than Latin, Greek and Cyrillic, by priority. */
export function listScriptFonts(text: string): FontName[] {
  return SCRIPT_FONTS.filter(([pattern]) => pattern.test(text)).map(([, name]) => name);
}
