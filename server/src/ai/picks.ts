import type {Catalog} from '../catalog/catalog.js';
import {findTitleMentions} from '../catalog/names/mentions.js';
import {selectDeck} from '../ranking/deck.js';
import {createTitleFilter, type TitlePredicate} from '../ranking/filters.js';
import type {RankedPick} from '../ranking/lists.js';
import {createReasonWriter} from '../ranking/reasons/reasonWriter.js';
import {createTaste, type NamedTitles} from '../ranking/taste.js';
import type {PicksRequest} from '../routes/ai.contract.js';

/** A title that is listed without an opinion counts as liked: the viewer chose to watch it. */
function findRecentTitles(catalog: Catalog, recentText: string | undefined): NamedTitles {
  const mentions = recentText ? findTitleMentions(catalog, recentText, {isTitleList: true}) : [];
  return {
    liked: mentions
      .filter(({sentiment}) => sentiment !== 'disliked')
      .map(({titleIndex}) => titleIndex),
    disliked: mentions
      .filter(({sentiment}) => sentiment === 'disliked')
      .map(({titleIndex}) => titleIndex),
  };
}

/** Applies the request's filters, and leaves out the titles that the viewer likes or has named. */
function createPicksFilter(
  catalog: Catalog,
  request: PicksRequest,
  recentTitles: NamedTitles,
): TitlePredicate {
  const {excludedTitleIds = [], tasteProfile} = request;
  const recentTitleIds = [...recentTitles.liked, ...recentTitles.disliked].map(
    titleIndex => catalog.titles[titleIndex].id,
  );
  return createTitleFilter(catalog, {
    ...request,
    excludedTitleIds: excludedTitleIds.concat(tasteProfile?.likedTitleIds ?? [], recentTitleIds),
  });
}

/** Ranks up to `count` titles for a vibe check, by descending fit. */
export function selectPicks(catalog: Catalog, request: PicksRequest, count = 5): RankedPick[] {
  const vibe = {mood: request.mood, energy: request.energy};
  const guestVibe = request.guest;
  const recentTitles = findRecentTitles(catalog, request.recentText);
  const taste = createTaste(catalog, request.tasteProfile, recentTitles);
  const isAllowed = createPicksFilter(catalog, request, recentTitles);
  const isChildFriendly =
    request.maxContentRating === 'G' ||
    request.maxContentRating === 'PG' ||
    taste.usualGenres.some(genre => genre === 'Family' || genre === 'Animation');

  const deck = selectDeck(catalog, {vibe, guestVibe, taste, isAllowed, isChildFriendly}, count);
  const writeReason = createReasonWriter(catalog, {vibe, guestVibe, taste});
  return deck.map(({titleIndex, fit, isExploration}) => ({
    titleIndex,
    fit,
    reason: writeReason(titleIndex, isExploration),
  }));
}
