import type {Catalog} from '../../../catalog/catalog.js';
import {getChatIndex} from '../chatIndex.js';
import {filterConstraints, type Constraint} from '../constraints.js';
import {COLLECTIONS, type Collection} from '../lexicon/collections.js';
import type {Example} from './examples.js';

const WEIGHTS = {topic: 0.4, examples: 0.4};

type WeightedCollection = [collection: Collection, weight: number];

/** Scales weights to a sum that grows with the square root of their own, from 1 up. */
function scaleWeights(collections: WeightedCollection[], factor: number): WeightedCollection[] {
  const totalWeight = collections.reduce((sum, [, weight]) => sum + weight, 0);
  const scale = factor / Math.sqrt(Math.max(1, totalWeight));
  return collections.map(([collection, weight]) => [collection, scale * weight]);
}

function listTopicCollections(constraints: Constraint[]): WeightedCollection[] {
  return filterConstraints(constraints, 'topic').flatMap(
    ({topic, weight, isNegated}): WeightedCollection[] => {
      const collection = COLLECTIONS.get(topic.name);
      return collection && !isNegated ? [[collection, weight]] : [];
    },
  );
}

/** Weights each collection by the share of `liked` that it contains. */
function listExampleCollections(liked: Example[]): WeightedCollection[] {
  return [...COLLECTIONS.values()].flatMap((collection): WeightedCollection[] => {
    const memberCount = liked.filter(({label}) => label && collection.has(label)).length;
    return memberCount > 0 ? [[collection, memberCount / liked.length]] : [];
  });
}

/** Returns a score, by `titleIndex`, for the movies in the collections of the requested topics and of `liked`. */
export function scoreCollections(
  catalog: Catalog,
  constraints: Constraint[],
  liked: Example[],
): Map<number, number> {
  const {titleIndexByLabel} = getChatIndex(catalog);
  const scores = new Map<number, number>();
  for (const [collection, weight] of [
    ...scaleWeights(listTopicCollections(constraints), WEIGHTS.topic),
    ...scaleWeights(listExampleCollections(liked), WEIGHTS.examples),
  ]) {
    for (const [label, typicality] of collection) {
      const titleIndex = titleIndexByLabel.get(label);
      if (titleIndex !== undefined) {
        scores.set(titleIndex, (scores.get(titleIndex) ?? 0) + weight * typicality);
      }
    }
  }
  return scores;
}
