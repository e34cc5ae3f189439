import {clamp} from './clamp';
import type {Title, TitlePick} from './title';

export interface RankedTitle {
  title: Title;
  fit: number;
  reason: string;
}

export function clampPercentage(value: number): number {
  return clamp(Math.round(value), 0, 100);
}

/** Joins picks to `titles`, drops duplicates and picks without a title, and sorts by clamped fit. */
export function rankPicks(picks: TitlePick[], titles: Title[]): RankedTitle[] {
  const unmatchedTitles = new Map(titles.map(title => [title.id, title]));
  const rankedTitles: RankedTitle[] = [];
  for (const {titleId, fit, reason} of picks) {
    const title = unmatchedTitles.get(titleId);
    if (title) {
      unmatchedTitles.delete(titleId);
      rankedTitles.push({title, fit: clampPercentage(fit), reason});
    }
  }
  return rankedTitles.sort((first, second) => second.fit - first.fit);
}
