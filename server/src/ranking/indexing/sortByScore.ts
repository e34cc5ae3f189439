const BUCKET_COUNT = 8192;

/**
 * Returns the indexes below `count` by descending score (from 0 to 1), in linear time.
 * This is a counting sort: scores in one bucket keep their index order.
 */
export function sortByScore(count: number, getScore: (index: number) => number): Uint32Array {
  const buckets = new Uint16Array(count);
  const nextPositions = new Uint32Array(BUCKET_COUNT + 1);
  for (let index = 0; index < count; index++) {
    buckets[index] = (1 - getScore(index)) * (BUCKET_COUNT - 1);
    nextPositions[buckets[index] + 1]++;
  }
  for (let bucket = 1; bucket < BUCKET_COUNT; bucket++) {
    nextPositions[bucket] += nextPositions[bucket - 1];
  }
  const sortedIndexes = new Uint32Array(count);
  for (let index = 0; index < count; index++) {
    sortedIndexes[nextPositions[buckets[index]]++] = index;
  }
  return sortedIndexes;
}
