import type {Genre, Mood} from '../../catalog/vocabulary.js';
import type {Palette} from '../drawing/color.js';
import type {Markup} from '../drawing/svg.js';
import type {Random} from '../random.js';

/** Who appears in a scene that has people. */
export type FigureGroup = 'single' | 'couple' | 'family' | 'friends';

export interface SceneContext {
  palette: Palette;
  random: Random;
  figureGroup: FigureGroup;
  /** Whether the title's name, tags or synopsis contain one of the space-separated `terms`. */
  hasTerm(terms: string): boolean;
}

export interface Scene {
  draw(context: SceneContext): Markup;
  /** Space-separated singular words that the scene depicts; `_` joins a two-word phrase. */
  subjects: string;
  /** Terms, in the same form, that the scene merely suits. */
  themes: string;
  /** The genres and moods that the scene suits when no term matches. */
  affinities: (Genre | Mood)[];
  /** Restricts the mood's palettes, such as to night skies for a scene in space. */
  acceptsPalette?(palette: Palette): boolean;
}
