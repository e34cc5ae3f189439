import {readFileSync} from 'node:fs';

import {parse} from 'csv-parse/sync';
import {z} from 'zod';

import type {CatalogTitle} from '../../catalog/catalogTitle.js';
import {getNameKey} from '../../catalog/names/normalize.js';
import {KINDS, MOODS} from '../../catalog/vocabulary.js';
import {forEachYielding} from './forEachYielding.js';

const LABELS_URL = new URL('../../../data/editorial-labels.tsv', import.meta.url);
const MAX_MOOD_GRADE = 9;

/** Converts `cozy:9 funny:7` to scores from 0 to 1, in the order of `MOODS`. */
function parseMoodScores(text: string): number[] {
  const grades = new Map(text.split(' ').map(pair => [pair.slice(0, -2), Number(pair.at(-1))]));
  return MOODS.map(mood => (grades.get(mood) ?? 0) / MAX_MOOD_GRADE);
}

const labelSchema = z.object({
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
});
export type EditorialLabel = z.infer<typeof labelSchema>;

let shippedLabels: EditorialLabel[] | undefined;

export function loadEditorialLabels(): EditorialLabel[] {
  shippedLabels ??= z
    .array(labelSchema)
    .parse(parse(readFileSync(LABELS_URL), {columns: true, delimiter: '\t', quote: false}));
  return shippedLabels;
}

function getLabelKey({kind, name}: Pick<CatalogTitle, 'kind' | 'name'>): string {
  return `${kind} ${getNameKey(name)}`;
}

/**
 * Returns each title's label, by kind, normalized name and a year that may be off by one. Of several
 * titles that match a label only the most voted gets it, since labels describe well-known titles.
 */
export async function matchEditorialLabels(
  titles: readonly CatalogTitle[],
  labels: readonly EditorialLabel[],
): Promise<(EditorialLabel | undefined)[]> {
  const titleIndexesByKey = new Map<string, number[]>(
    labels.map(label => [getLabelKey(label), []]),
  );
  await forEachYielding(titles, (title, titleIndex) => {
    titleIndexesByKey.get(getLabelKey(title))?.push(titleIndex);
  });

  const labelsByTitle = new Array<EditorialLabel | undefined>(titles.length).fill(undefined);
  await forEachYielding(labels, label => {
    const [titleIndex] = (titleIndexesByKey.get(getLabelKey(label)) ?? [])
      .filter(index => Math.abs(titles[index].year - label.year) <= 1)
      .sort((left, right) => (titles[right].voteCount ?? 0) - (titles[left].voteCount ?? 0));
    if (titleIndex !== undefined) {
      labelsByTitle[titleIndex] = label;
    }
  });
  return labelsByTitle;
}
