import {readFileSync} from 'node:fs';

import {parse} from 'csv-parse/sync';
import {z} from 'zod';

import type {CatalogTitle} from '../../catalog/catalogTitle.js';
import {getNameKey, normalizeName} from '../../catalog/names/normalize.js';
import {KINDS, MOODS} from '../../catalog/vocabulary.js';
import {forEachYielding} from './forEachYielding.js';
import {getOrInsert} from './getOrInsert.js';

const LABELS_URL = new URL('../../../data/editorial-labels.tsv', import.meta.url);
const MAX_MOOD_GRADE = 9;
const MIN_WELL_KNOWN_VOTE_COUNT = 1000;

/** Converts `cozy:9 funny:7` to scores from 0 to 1, in the order of `MOODS`. */
function parseMoodScores(text: string): number[] {
  const grades = new Map(text.split(' ').map(pair => [pair.slice(0, -2), Number(pair.at(-1))]));
  return MOODS.map(mood => (grades.get(mood) ?? 0) / MAX_MOOD_GRADE);
}

const labelSchema = z
  .object({
    kind: z.enum(KINDS),
    name: z.string(),
    year: z.coerce.number().int(),
    moods: z
      .string()
      .regex(new RegExp(`^((${MOODS.join('|')}):[1-9]( |$))+$`))
      .transform(parseMoodScores),
    energy: z.coerce.number().int().min(1).max(5),
    tags: z.string().transform(text => text.split(',')),
    hook: z.string(),
  })
  .transform(label => ({...label, nameKey: getNameKey(label.name)}));
export type EditorialLabel = z.infer<typeof labelSchema>;

let shippedLabels: EditorialLabel[] | undefined;

export function loadEditorialLabels(): EditorialLabel[] {
  shippedLabels ??= z
    .array(labelSchema)
    .parse(parse(readFileSync(LABELS_URL), {columns: true, delimiter: '\t', quote: false}));
  return shippedLabels;
}

/** Sources differ on a release year, but so do namesakes: "I.T." (2016) is not "It" (2017). */
function isMatch(label: EditorialLabel, title: CatalogTitle): boolean {
  const isSameTitleInAdjacentYear =
    Math.abs(label.year - title.year) === 1 &&
    normalizeName(label.name) === normalizeName(title.name) &&
    (title.voteCount ?? Infinity) >= MIN_WELL_KNOWN_VOTE_COUNT;
  return label.kind === title.kind && (label.year === title.year || isSameTitleInAdjacentYear);
}

/**
 * Returns each title's label, by kind, normalized name and a year that may be off by one. Of several
 * titles that match a label only the most voted gets it, since labels describe well-known titles.
 */
export async function matchEditorialLabels(
  titles: readonly CatalogTitle[],
  labels: readonly EditorialLabel[],
): Promise<(EditorialLabel | undefined)[]> {
  const labelsByNameKey = new Map<string, EditorialLabel[]>();
  for (const label of labels) {
    getOrInsert(labelsByNameKey, label.nameKey, () => []).push(label);
  }
  const titleIndexByLabel = new Map<EditorialLabel, number>();
  await forEachYielding(titles, (title, titleIndex) => {
    const label = labelsByNameKey
      .get(getNameKey(title.name))
      ?.find(option => isMatch(option, title));
    if (label) {
      const rival = titles[titleIndexByLabel.get(label) ?? titleIndex];
      const voteLead = (title.voteCount ?? 0) - (rival.voteCount ?? 0);
      if (rival === title || voteLead > 0 || (voteLead === 0 && title.year === label.year)) {
        titleIndexByLabel.set(label, titleIndex);
      }
    }
  });

  const labelsByTitle = new Array<EditorialLabel | undefined>(titles.length).fill(undefined);
  for (const [label, titleIndex] of titleIndexByLabel) {
    labelsByTitle[titleIndex] = label;
  }
  return labelsByTitle;
}
