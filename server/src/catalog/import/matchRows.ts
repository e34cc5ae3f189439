import type {CatalogTitle} from '../catalogTitle.js';
import {createTitleId, getIdentityKey, isSameTitleWithId, scoreNameMatch} from './identity.js';
import type {TitleRow} from './titleRow.js';

interface Candidate {
  id: string;
  facts: TitleRow;
}

function getCandidateKey(row: TitleRow): string {
  return `${row.kind}:${getIdentityKey(row.name)}`;
}

function appendValue<Value>(listsByKey: Map<string, Value[]>, key: string, value: Value): void {
  const list = listsByKey.get(key);
  if (list) {
    list.push(value);
  } else {
    listsByKey.set(key, [value]);
  }
}

/** Groups rows by the id of the stored or new title that each one describes. */
export function matchRows(
  titles: CatalogTitle[],
  rows: TitleRow[],
  isServiceFile: boolean,
): Map<string, TitleRow[]> {
  const titleById = new Map(titles.map(title => [title.id, title]));
  const rowsById = new Map<string, TitleRow[]>();

  // Ids go first, so that a namesake earlier in the file cannot claim another row's title.
  const remainingRows: TitleRow[] = [];
  for (const row of rows) {
    const title = row.id === undefined ? undefined : titleById.get(row.id);
    if (title && isSameTitleWithId(row, rowsById.get(title.id)?.[0] ?? title, isServiceFile)) {
      appendValue(rowsById, title.id, row);
    } else {
      remainingRows.push(row);
    }
  }
  if (remainingRows.length === 0) {
    return rowsById;
  }

  const candidatesByKey = new Map<string, Candidate[]>();
  for (const title of titles) {
    appendValue(candidatesByKey, getCandidateKey(title), {id: title.id, facts: title});
  }

  function scoreCandidate(row: TitleRow, {id, facts}: Candidate): number {
    const earlierRow = rowsById.get(id)?.[0];
    // Within one file, two ids or two years mean two titles.
    const isDistinct = earlierRow && (earlierRow.id !== row.id || earlierRow.year !== row.year);
    return isDistinct ? 0 : scoreNameMatch(row, earlierRow ?? facts);
  }

  function findBestCandidate(row: TitleRow, key: string): {id: string; score: number} | undefined {
    return (candidatesByKey.get(key) ?? [])
      .map(candidate => ({id: candidate.id, score: scoreCandidate(row, candidate)}))
      .filter(({score}) => score > 0)
      .sort((first, second) => second.score - first.score)[0];
  }

  // The surest matches go first, for the same reason.
  const orderedRows = remainingRows
    .map(row => {
      const key = getCandidateKey(row);
      return {row, key, score: findBestCandidate(row, key)?.score ?? 0};
    })
    .sort((first, second) => second.score - first.score);
  const fileIds = new Set(remainingRows.map(row => row.id));

  for (const {row, key} of orderedRows) {
    let id = findBestCandidate(row, key)?.id;
    if (id === undefined) {
      id = createTitleId(
        row,
        newId =>
          titleById.has(newId) || rowsById.has(newId) || (newId !== row.id && fileIds.has(newId)),
      );
      appendValue(candidatesByKey, key, {id, facts: row});
    }
    appendValue(rowsById, id, row);
  }
  return rowsById;
}
