import type {Catalog} from '../catalog/catalog.js';
import type {Palette} from './drawing/color.js';
import {createRandom} from './random.js';

export interface ArtworkDesign {
  seed: string;
  palette: Palette;
}

export function createArtworkDesign(catalog: Catalog, titleIndex: number): ArtworkDesign {
  const seed = catalog.titles[titleIndex].id;
  const [zenith, sky, horizon, midtone, shadow, light, accent] = createRandom(seed).pickItem([
    ['#2f3f8f', '#a8629a', '#ffb088', '#7c4a78', '#1f1535', '#ffefc2', '#ff7a6b'],
    ['#0f5e7a', '#4fb3b0', '#f4efb8', '#2f8577', '#0b2a2e', '#fffbe3', '#ff8a5c'],
    ['#5a1f1a', '#c2562a', '#ffc266', '#a3532a', '#26110d', '#fff0c4', '#2fb5a8'],
  ]);
  return {seed, palette: {zenith, sky, horizon, midtone, shadow, light, accent}};
}
