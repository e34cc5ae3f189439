import {getLastTokenIndex} from './mentionCandidates.js';
import type {ScoredCandidate} from './mentionEvidence.js';
import {getLeadingCueEvidence, isConjunction, isItemEnd, isItemStart} from './phrases.js';
import type {Token} from './tokens.js';

const BETWEEN_MENTIONS_EVIDENCE = 6;
const LISTED_WITH_MENTION_EVIDENCE = 3;
const ADJACENT_MENTION_EVIDENCE = 1.2;
/** Two phrases that could each be a well-known title support each other. */
const PEER_EVIDENCE = 1.1;
const MAX_PEER_COUNT = 2;
const MAX_PEER_PENALTY = 1.7;
const MIN_PEER_EVIDENCE = 3.2;
const LIST_CUE_FACTOR = 0.7;
/** A list may be interrupted by items that the catalog lacks, of at most this many words each. */
const MAX_ITEM_WORD_COUNT = 5;
const MAX_SKIPPED_WORD_COUNT = 16;
const SENTENCE_END = /[.!?] /;

/**
 * Walks back from the item at token `first` to the earliest token of its list and the cue before
 * that.
 */
function findListStart(tokens: Token[], first: number): {earliest: number; cueEvidence: number} {
  let wordCount = 0;
  let earliest = first;
  if (!isItemStart(tokens, first)) {
    return {earliest, cueEvidence: 0};
  }
  while (earliest > 0 && first - earliest < MAX_SKIPPED_WORD_COUNT) {
    if (SENTENCE_END.test(tokens[earliest].gap) || wordCount === MAX_ITEM_WORD_COUNT) {
      break;
    }
    earliest--;
    if (isConjunction(tokens[earliest])) {
      continue;
    }
    wordCount = isItemStart(tokens, earliest) ? 0 : wordCount + 1;
    const cueEvidence = wordCount > 0 ? getLeadingCueEvidence(tokens, earliest) : 0;
    if (cueEvidence > 0) {
      return {earliest, cueEvidence};
    }
  }
  return {earliest, cueEvidence: 0};
}

/**
 * Returns a function that gives the evidence a candidate gains from the list in which it stands.
 */
export function createListScorer(
  tokens: Token[],
  candidates: ScoredCandidate[],
): (candidate: ScoredCandidate, mentions: ScoredCandidate[]) => number {
  const lists = new Map(
    candidates.map(candidate => [candidate, findListStart(tokens, candidate.first)]),
  );
  const peers = candidates.filter(
    ({isDelimited, penalty, evidence}) =>
      isDelimited && penalty <= MAX_PEER_PENALTY && evidence >= MIN_PEER_EVIDENCE,
  );

  function isListedBefore(previous: ScoredCandidate, next: ScoredCandidate): boolean {
    const last = getLastTokenIndex(previous);
    return (
      last < next.first &&
      last >= (lists.get(next)?.earliest ?? Infinity) &&
      isItemEnd(tokens, last)
    );
  }

  function isAdjacent(previous: ScoredCandidate, next: ScoredCandidate): boolean {
    return (
      getLastTokenIndex(previous) + 1 === next.first && !SENTENCE_END.test(tokens[next.first].gap)
    );
  }

  return (candidate, mentions) => {
    if (!candidate.isDelimited) {
      const neighbors = mentions.filter(
        other => isAdjacent(other, candidate) || isAdjacent(candidate, other),
      );
      return neighbors.length * ADJACENT_MENTION_EVIDENCE;
    }
    const followsMention = mentions.some(other => isListedBefore(other, candidate));
    const precedesMention = mentions.some(other => isListedBefore(candidate, other));
    if (followsMention && precedesMention) {
      return BETWEEN_MENTIONS_EVIDENCE;
    }
    if (followsMention || precedesMention) {
      return LISTED_WITH_MENTION_EVIDENCE;
    }

    const listedPeers = peers.filter(
      other => isListedBefore(other, candidate) || isListedBefore(candidate, other),
    );
    const cueEvidence = LIST_CUE_FACTOR * (lists.get(candidate)?.cueEvidence ?? 0);
    return Math.max(cueEvidence, PEER_EVIDENCE * Math.min(MAX_PEER_COUNT, listedPeers.length));
  };
}
