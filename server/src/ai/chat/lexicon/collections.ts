import {
  loadEditorialLabels,
  type EditorialLabel,
} from '../../../ranking/indexing/editorialLabels.js';
import {COLLECTION_TABLE} from './collectionTable.js';

/** The typicality of a collection's last movie. That of its first is 1. */
const MIN_TYPICALITY = 0.6;

/** The typicality of each movie of a topic. */
export type Collection = ReadonlyMap<EditorialLabel, number>;

function parseCollections(table: string): Map<string, Collection> {
  const labelByEntry = new Map(
    loadEditorialLabels()
      .filter(({kind}) => kind === 'movie')
      .map(label => [`${label.name} (${label.year})`, label]),
  );
  const collections = new Map<string, Collection>();
  for (const row of table.trim().split('\n')) {
    const [topicName, entryList] = row.split(' | ');
    const labels = entryList.split('; ').flatMap(entry => labelByEntry.get(entry) ?? []);
    const step = (1 - MIN_TYPICALITY) / Math.max(1, labels.length - 1);
    collections.set(topicName, new Map(labels.map((label, index) => [label, 1 - step * index])));
  }
  return collections;
}

/** By topic name. */
export const COLLECTIONS: ReadonlyMap<string, Collection> = parseCollections(COLLECTION_TABLE);
