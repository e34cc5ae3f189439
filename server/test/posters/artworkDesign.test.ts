import chroma from 'chroma-js';
import {describe, expect, test} from 'vitest';
import {GENRES, MOODS} from '../../src/catalog/vocabulary.js';
import {createArtworkDesign} from '../../src/posters/artworkDesign.js';
import {serializeMarkup} from '../../src/posters/drawing/svg.js';
import {TYPEFACES_BY_MOOD} from '../../src/posters/lettering/typefaces.js';
import {listMoodPalettes} from '../../src/posters/palettes.js';
import {createRandom} from '../../src/posters/random.js';
import {renderArtwork} from '../../src/posters/renderArtwork.js';
import {SCENES} from '../../src/posters/scenes/index.js';
import {createCatalog} from '../support/factories.js';

async function createDesigns(overrides, count = 1) {
  const catalog = await createCatalog(Array.from({length: count}, () => overrides));
  return catalog.titles.map((_, titleIndex) => createArtworkDesign(catalog, titleIndex));
}

const [baseDesign] = await createDesigns({});

describe('createArtworkDesign', () => {
  test.each([
    ['a keyword', {keywords: ['boxing']}, 'boxingRing'],
    ['a plural keyword', {keywords: ['dinosaurs']}, 'jungle'],
    ['a phrase', {keywords: ['road trip']}, 'highway'],
    ['the synopsis', {synopsis: 'A chef opens a restaurant.', genres: []}, 'kitchen'],
    ['the name', {name: 'The Last Lighthouse'}, 'lighthouse'],
  ])('the scene follows %s', async (_, overrides, sceneName) => {
    const [design] = await createDesigns(overrides);
    expect(design.scene).toBe(SCENES[sceneName]);
  });

  test.each(GENRES)('a title with only the genre %s gets a scene that suits it', async genre => {
    const [{scene}] = await createDesigns({genres: [genre], moods: ['quirky']});
    expect(scene.affinities.some(trait => trait === genre || trait === 'quirky')).toBe(true);
  });

  test('the typeface follows the mood', async () => {
    const [design] = await createDesigns({moods: ['scary']});
    expect(TYPEFACES_BY_MOOD.scary).toContain(design.typeface);
  });

  test('the palette follows the mood', async () => {
    const [design] = await createDesigns({moods: ['scary']});
    expect(listMoodPalettes('scary').map(palette => palette.horizon)).toContain(
      design.palette.horizon,
    );
  });

  test('titles that differ only in id spread over many scenes', async () => {
    const designs = await createDesigns({genres: ['Comedy'], moods: ['funny']}, 20);
    expect(new Set(designs.map(design => design.scene)).size).toBeGreaterThanOrEqual(6);
  });
});

describe.each(Object.entries(SCENES))('the %s scene', (_, scene) => {
  function drawMarkup(seed, hasTerm) {
    return serializeMarkup(scene.draw({...baseDesign, random: createRandom(seed), hasTerm}));
  }

  test('renders', async () => {
    const image = await renderArtwork({...baseDesign, scene}, 'poster', 192);
    expect(image.byteLength).toBeGreaterThan(4000);
  });

  test('has valid coordinates in every variant', () => {
    const termRandom = createRandom('terms');
    for (let seed = 0; seed < 12; seed++) {
      expect(drawMarkup(String(seed), () => termRandom.nextBoolean())).not.toMatch(
        /NaN|undefined|Infinity/,
      );
    }
  });

  test('varies with the seed', () => {
    expect(drawMarkup('a', () => false)).not.toBe(drawMarkup('b', () => false));
  });

  test('accepts at least three palettes of every mood', () => {
    const counts = MOODS.map(
      mood =>
        listMoodPalettes(mood).filter(palette => scene.acceptsPalette?.(palette) ?? true).length,
    );
    expect(Math.min(...counts)).toBeGreaterThanOrEqual(3);
  });
});

test('every palette gives the name a contrast of 7:1', () => {
  const contrasts = MOODS.flatMap(listMoodPalettes).map(({light, shadow}) =>
    chroma.contrast(light, shadow),
  );
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(7);
});
