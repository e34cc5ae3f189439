import type {MatchedTitle} from '../domain/watchHistory/applyHistory';
import type {HistoryRow} from '../domain/watchHistory/layouts';
import type {ApiClient} from './apiClient';

const BATCH_SIZE = 2000;

export interface HistoryMatches {
  matches: MatchedTitle[];
  unmatchedRows: HistoryRow[];
}

/** Matches `rows` in batches, calling `onProgress` with the number of rows done. */
export async function matchHistory(
  api: ApiClient,
  rows: HistoryRow[],
  signal: AbortSignal,
  onProgress: (rowCount: number) => void,
): Promise<HistoryMatches> {
  const matchesById = new Map<string, MatchedTitle>();
  const unmatchedRows: HistoryRow[] = [];
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    onProgress(start);
    const batch = rows.slice(start, start + BATCH_SIZE);
    const {titleIds, titles} = await api.matchTitles(
      batch.map(row => row.entry),
      signal,
    );
    const titlesById = new Map(titles.map(title => [title.id, title]));
    batch.forEach((row, index) => {
      const title = titlesById.get(titleIds[index] ?? '');
      if (title) {
        matchesById.set(title.id, {
          title,
          stars: row.stars ?? matchesById.get(title.id)?.stars ?? null,
        });
      } else {
        unmatchedRows.push(row);
      }
    });
  }
  return {matches: [...matchesById.values()], unmatchedRows};
}
