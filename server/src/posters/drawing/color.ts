import chroma from 'chroma-js';

/** Fire keeps its colour in every palette. */
export const FLAME_COLOR = '#ff7a29';
const MAX_NIGHT_LUMINANCE = 0.06;

export interface Palette {
  /** The sky, from top to bottom. */
  zenith: string;
  sky: string;
  horizon: string;
  /** Scenery at middle distance. */
  midtone: string;
  /** The darkest colour: foreground silhouettes and the ground under the name. */
  shadow: string;
  /** The lightest colour: sun, moon, lamps and the name. */
  light: string;
  accent: string;
}

export function mixColors(from: string, to: string, ratio: number): string {
  return chroma.mix(from, to, ratio, 'oklab').hex();
}

export function setAlpha(color: string, alpha: number): string {
  return chroma(color).alpha(alpha).hex();
}

/** Aerial perspective: `depth` 0 is the horizon's haze, 0.5 the midtone and 1 the foreground. */
export function getDepthColor(palette: Palette, depth: number): string {
  return depth < 0.5
    ? mixColors(palette.horizon, palette.midtone, depth * 2)
    : mixColors(palette.midtone, palette.shadow, depth * 2 - 1);
}

export function isNightPalette(palette: Palette): boolean {
  return chroma(palette.zenith).luminance() < MAX_NIGHT_LUMINANCE;
}

export function isWarmPalette(palette: Palette): boolean {
  const [red, , blue] = chroma(palette.midtone).rgb();
  return red > blue;
}

export function isCoolPalette(palette: Palette): boolean {
  return !isWarmPalette(palette);
}

export function rotateHue(color: string, degrees: number): string {
  const [lightness, saturation, hue] = chroma(color).oklch();
  return chroma.oklch(lightness, saturation, hue + degrees).hex();
}

/** Rotates the hues of the sky and the scenery, so that two uses of one palette differ. */
export function rotatePaletteHues(palette: Palette, degrees: number): Palette {
  return {
    ...palette,
    zenith: rotateHue(palette.zenith, degrees),
    sky: rotateHue(palette.sky, degrees),
    midtone: rotateHue(palette.midtone, degrees),
    shadow: rotateHue(palette.shadow, degrees),
  };
}
