import type {Catalog} from '../catalog/catalog.js';
import type {Genre, Mood} from '../catalog/vocabulary.js';
import {getTags, getTitleMoods} from '../ranking/titleTraits.js';
import {rotatePaletteHues, type Palette} from './drawing/color.js';
import {TYPEFACES_BY_MOOD, type Typeface} from './lettering/typefaces.js';
import {listMoodPalettes} from './palettes.js';
import {createRandom, type Random} from './random.js';
import type {FigureGroup, Scene, SceneContext} from './scenes/scene.js';
import {getTermWeights, selectScene} from './sceneSelection.js';

const MAX_HUE_ROTATION = 12;
const GRIM_MOODS: Mood[] = ['dark', 'scary', 'thrilling'];
const DEFAULT_MOOD: Mood = 'thoughtful';

/** Every decision that a title's poster and backdrop share. */
export interface ArtworkDesign extends Omit<SceneContext, 'random'> {
  seed: string;
  name: string;
  scene: Scene;
  typeface: Typeface;
}

function selectPalette(mood: Mood, scene: Scene, random: Random): Palette {
  const palettes = listMoodPalettes(mood).filter(
    palette => scene.acceptsPalette?.(palette) ?? true,
  );
  return rotatePaletteHues(random.pickItem(palettes), random.nextFloat(-1, 1) * MAX_HUE_ROTATION);
}

function selectFigureGroup(
  traits: (Genre | Mood)[],
  hasTerm: SceneContext['hasTerm'],
): FigureGroup {
  if (traits.includes('romantic') || traits.includes('Romance')) {
    return 'couple';
  }
  if (hasTerm('friendship ensemble friends siblings team buddy')) {
    return 'friends';
  }
  const isGrim = GRIM_MOODS.some(mood => traits.includes(mood));
  return !isGrim && hasTerm('family fatherhood motherhood childhood daughter son')
    ? 'family'
    : 'single';
}

export function createArtworkDesign(catalog: Catalog, titleIndex: number): ArtworkDesign {
  const title = catalog.titles[titleIndex];
  const random = createRandom(`design:${title.id}`);
  const [mood = DEFAULT_MOOD] = getTitleMoods(catalog, titleIndex);
  const traits = [mood, ...title.genres];
  const termWeights = getTermWeights(title, getTags(catalog, titleIndex));
  const hasTerm = (terms: string): boolean => terms.split(' ').some(term => termWeights.has(term));
  const scene = selectScene(termWeights, traits, random);
  return {
    seed: title.id,
    name: title.name,
    scene,
    palette: selectPalette(mood, scene, random),
    typeface: random.pickItem(TYPEFACES_BY_MOOD[mood]),
    figureGroup: selectFigureGroup(traits, hasTerm),
    hasTerm,
  };
}
