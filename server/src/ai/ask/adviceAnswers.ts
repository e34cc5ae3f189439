import type {CatalogTitle} from '../../catalog/catalogTitle.js';
import {findTitleMentions} from '../../catalog/names/mentions.js';
import {createTitleFilter} from '../../ranking/filters.js';
import {findSimilarTitles} from '../../ranking/similar.js';
import {getHook} from '../../ranking/titleTraits.js';
import {formatList, GENRE_NOUNS} from '../genreWording.js';
import {hasTag, joinSentences, type Subject} from './subject.js';
import {describeMoods} from './toneAnswers.js';

const FEW_VOTES = 500;
const NEIGHBOR_COUNT = 40;
const SUGGESTION_COUNT = 3;
const MIN_GENRE_WEIGHT = 1;
const SEQUEL_NAME =
  /\b(?:[2-9]|II|III|IV|VI+)(?::|$)|\b(?:Part|Chapter|Vol\.?) (?:Two|Three|[2-9])/;

const RATING_VERDICTS: [minRating: number, verdict: string][] = [
  [8, 'People love it'],
  [7, "It's well liked"],
  [6, "It's decent rather than great"],
  [5, 'Opinions are mixed'],
  [0, 'Most people were not won over'],
];

function describeReception({averageRating, voteCount}: CatalogTitle): string {
  const verdict = RATING_VERDICTS.find(([minRating]) => (averageRating ?? -1) >= minRating)?.[1];
  if (!verdict) {
    return "I don't have ratings for it.";
  }
  const caveat =
    voteCount !== null && voteCount < FEW_VOTES ? ', though from only a few votes' : '';
  return `${verdict}: viewers give it ${averageRating?.toFixed(1)} out of 10${caveat}.`;
}

export function answerQuality(subject: Subject): string {
  const hook = getHook(subject.catalog, subject.titleIndex);
  return joinSentences(
    describeReception(subject.title),
    hook ? `${hook}.` : describeMoods(subject),
  );
}

function findNeighbors({catalog, titleIndex}: Subject): number[] {
  return findSimilarTitles(catalog, titleIndex, () => true, NEIGHBOR_COUNT);
}

export function answerTasteFit(subject: Subject): string {
  const {catalog, title, request} = subject;
  const {genreWeights = {}, likedTitleIds = [], dislikedTitleIds = []} = request.tasteProfile ?? {};
  if (likedTitleIds.includes(title.id)) {
    return `It has already caught your eye, which is a good sign. ${describeReception(title)}`;
  }

  const neighbors = findNeighbors(subject).map(titleIndex => catalog.titles[titleIndex]);
  const [likedNeighbor, dislikedNeighbor] = [likedTitleIds, dislikedTitleIds].map(titleIds =>
    neighbors.find(neighbor => titleIds.includes(neighbor.id)),
  );
  const [likedGenres, dislikedGenres] = [1, -1].map(sign =>
    title.genres
      .filter(genre => sign * (genreWeights[genre] ?? 0) >= MIN_GENRE_WEIGHT)
      .sort((a, b) => sign * (genreWeights[b] - genreWeights[a]))
      .slice(0, 2)
      .map(genre => GENRE_NOUNS[genre]),
  );

  const pros = likedNeighbor
    ? `it has a lot in common with ${likedNeighbor.name}, which you liked`
    : likedGenres.length > 0 && `you tend to go for ${formatList(likedGenres)}`;
  const cons = dislikedNeighbor
    ? `it resembles ${dislikedNeighbor.name}, which was not for you`
    : dislikedGenres.length > 0 && `you usually pass on ${formatList(dislikedGenres)}`;
  if (pros && cons) {
    return `It could go either way: ${pros}, but ${cons}.`;
  }
  if (pros) {
    return `Good chance: ${pros}. ${describeReception(title)}`;
  }
  if (cons) {
    return `Maybe not: ${cons}. ${describeReception(title)}`;
  }
  return joinSentences(
    "I don't know your taste in this kind of thing yet.",
    describeReception(title),
    describeMoods(subject),
  );
}

export function answerSimilar(subject: Subject): string {
  const {catalog, titleIndex, request} = subject;
  const other = findTitleMentions(catalog, request.question, {isTitleList: false}).find(
    mention => catalog.titles[mention.titleIndex].name !== subject.title.name,
  );
  if (other) {
    const {name} = catalog.titles[other.titleIndex];
    const verdict = findNeighbors(subject).includes(other.titleIndex)
      ? `It has a lot in common with ${name}.`
      : `I wouldn't call it a close match for ${name}.`;
    return joinSentences(verdict, describeMoods(subject));
  }

  const {likedTitleIds = [], dislikedTitleIds = []} = request.tasteProfile ?? {};
  const isNew = createTitleFilter(catalog, {
    excludedTitleIds: [...likedTitleIds, ...dislikedTitleIds],
  });
  const names = findSimilarTitles(catalog, titleIndex, isNew, SUGGESTION_COUNT).map(
    similarIndex => catalog.titles[similarIndex].name,
  );
  return names.length > 0
    ? `The closest I know: ${formatList(names)}.`
    : "I don't know anything close to it.";
}

export function answerViewingOrder(subject: Subject): string {
  const {title, isLabelled} = subject;
  if (hasTag(subject, /^sequel$/) || SEQUEL_NAME.test(title.name)) {
    return "It continues an earlier story, so you'll get more out of it if you see that first.";
  }
  if (!isLabelled) {
    return "I don't know of anything you need to see first.";
  }
  return title.kind === 'series'
    ? 'You can start right here, with season one.'
    : 'You can go straight in, with nothing to see first.';
}
