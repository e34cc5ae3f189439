import type {RankedTitle} from './picks';
import type {Swipe} from './records';

/** One person's swipes on a shared deck, in the order of its cards. */
export type Votes = Swipe['direction'][];

export interface Tally {
  /** Saved by both people. */
  matches: RankedTitle[];
  /** Saved by one of them. */
  compromises: RankedTitle[];
}

export function tallyVotes(picks: RankedTitle[], ownerVotes: Votes, guestVotes: Votes): Tally {
  const filterBySaveCount = (count: number): RankedTitle[] =>
    picks.filter(
      (_pick, index) =>
        [ownerVotes[index], guestVotes[index]].filter(vote => vote === 'right').length === count,
    );
  return {matches: filterBySaveCount(2), compromises: filterBySaveCount(1)};
}
