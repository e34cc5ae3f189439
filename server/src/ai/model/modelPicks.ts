import {z} from 'zod';

import type {Catalog} from '../../catalog/catalog.js';
import {resolveTitleIds} from '../../ranking/filters.js';
import type {RankedPick} from '../../ranking/lists.js';
import type {PicksRequest} from '../../routes/ai.contract.js';
import {selectPicks} from '../picks.js';
import {MAX_REASON_LENGTH} from '../../ranking/reasons/reasonWriter.js';
import type {LanguageModelClient} from './client.js';
import {acceptText, clampPercentage, listMentionedTitles, namesOnlyTitles} from './modelOutput.js';
import {CANDIDATE_COUNT, describeCandidate, describeTaste} from './promptData.js';

const PICKS_TASK = {
  name: 'picks',
  instructions:
    'Choose the 5 candidates that best suit the mood and energy (1 calm to 5 intense), and those of the guest if there is one. ' +
    'recentText lists titles that the viewer saw lately; use it and the taste as hints. Let one pick lie outside the liked genres. ' +
    'For each, give its id, a fit from 0 to 100, and a specific reason of at most 100 characters that names no other candidate.',
  schema: z.object({
    picks: z.array(z.object({id: z.string(), fit: z.number(), reason: z.string()})),
  }),
};

/** Lets the model reorder the ranker's candidates, which have passed every filter. */
export async function generatePicks(
  client: LanguageModelClient,
  catalog: Catalog,
  request: PicksRequest,
): Promise<RankedPick[]> {
  const deadline = client.startDeadline();
  const rankerPicks = selectPicks(catalog, request);
  if (rankerPicks.length === 0) {
    return rankerPicks;
  }

  const {mood, energy, guest, recentText = '', tasteProfile} = request;
  const candidates = selectPicks(catalog, request, CANDIDATE_COUNT);
  const output = await client.generate(
    PICKS_TASK,
    {
      mood,
      energy,
      guest,
      recentText,
      taste: describeTaste(catalog, tasteProfile),
      candidates: candidates.map(({titleIndex}) => describeCandidate(catalog, titleIndex)),
    },
    deadline,
  );
  if (!output) {
    return rankerPicks;
  }

  const familiarTitles = [
    ...listMentionedTitles(catalog, recentText, true),
    ...resolveTitleIds(catalog, tasteProfile?.likedTitleIds),
  ];
  const modelPicks = output.picks.flatMap(({id, fit, reason}): RankedPick[] => {
    const candidate = candidates.find(({titleIndex}) => catalog.titles[titleIndex].id === id);
    if (!candidate) {
      return [];
    }
    const text = acceptText(reason, MAX_REASON_LENGTH);
    const isUsable =
      text && namesOnlyTitles(catalog, text, [candidate.titleIndex, ...familiarTitles]);
    return [{...candidate, fit: clampPercentage(fit), reason: isUsable ? text : candidate.reason}];
  });

  return [...modelPicks, ...rankerPicks]
    .filter(
      (pick, position, picks) =>
        picks.findIndex(other => other.titleIndex === pick.titleIndex) === position,
    )
    .slice(0, rankerPicks.length)
    .sort((a, b) => b.fit - a.fit);
}
