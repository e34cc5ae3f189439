import {getTopGenres} from './genreWeights';
import type {GenreWeights, UserData, VibeSession} from './records';
import {MINUTE_MS, MORNING_START_HOUR, toLocalDay} from './time';
import type {Title} from './title';
import {formatClockTime, getEndTime} from './watchTime';

/** The fit assumed for a title that no vibe check ranked today. */
const NEUTRAL_FIT = 75;
/** The runtime assumed where the catalog has none. */
const TYPICAL_RUNTIME_MINUTES = 100;
const LATE_HOUR = 23;
const POINTS_PER_LATE_MINUTE = 0.25;

export interface Recommendation {
  title: Title;
  reason: string;
}

interface Candidate {
  title: Title;
  fit: number | null;
  taste: number;
  /** Minutes of viewing after 23:00. */
  lateMinutes: number;
}

function findTodaysFit(sessions: VibeSession[], titleId: string, now: Date): number | null {
  const fits = sessions
    .filter(session => toLocalDay(new Date(session.createdAt)) === toLocalDay(now))
    .flatMap(session => session.picks.filter(pick => pick.titleId === titleId));
  return fits.at(-1)?.fit ?? null;
}

function computeMeanWeight({genres}: Title, weights: GenreWeights): number {
  return genres.reduce((sum, genre) => sum + (weights[genre] ?? 0) / genres.length, 0);
}

function countLateMinutes(title: Title, now: Date): number {
  const lateTime = new Date(now.getFullYear(), now.getMonth(), now.getDate(), LATE_HOUR);
  const minutesLeft =
    now.getHours() < MORNING_START_HOUR ? 0 : (lateTime.getTime() - now.getTime()) / MINUTE_MS;
  return Math.max(0, (title.runtimeMinutes ?? TYPICAL_RUNTIME_MINUTES) - Math.max(0, minutesLeft));
}

function computeScore({fit, taste, lateMinutes}: Candidate): number {
  return (fit ?? NEUTRAL_FIT) + taste - lateMinutes * POINTS_PER_LATE_MINUTE;
}

/** Returns one clause for each measure on which `best` is ahead of its `others`. */
function listAdvantages(
  best: Candidate,
  others: Candidate[],
  weights: GenreWeights,
  now: Date,
): string[] {
  const {title, fit, taste, lateMinutes} = best;
  const advantages: string[] = [];
  if (fit !== null && fit >= NEUTRAL_FIT && others.every(other => fit > (other.fit ?? 0))) {
    advantages.push(`is your best vibe match at ${fit}%`);
  }
  const likedGenre = getTopGenres(weights).find(genre => title.genres.includes(genre));
  if (likedGenre && others.every(other => taste > other.taste)) {
    advantages.push(`is closest to your taste for ${likedGenre.toLowerCase()}`);
  }
  const endTime = getEndTime(title, now);
  const laterCount = others.filter(
    other => other.title.runtimeMinutes && other.lateMinutes > lateMinutes,
  ).length;
  if (endTime && laterCount > 0) {
    const comparison = laterCount === others.length ? 'the rest' : 'some of the rest';
    const verb = title.kind === 'series' ? 'fits an episode in' : 'wraps up';
    advantages.push(`${verb} by ${formatClockTime(endTime)}, sooner than ${comparison}`);
  }
  return advantages;
}

/** Weighs today's fit, the genre weights and how late each title would end. `titles` is not empty. */
export function decideForMe(titles: Title[], data: UserData, now: Date): Recommendation {
  const weights = data.tasteProfile.genreWeights;
  const candidates = titles.map(title => ({
    title,
    fit: findTodaysFit(data.vibeSessions, title.id, now),
    taste: computeMeanWeight(title, weights),
    lateMinutes: countLateMinutes(title, now),
  }));
  // The sort is stable, so a tie goes to the title that was saved first.
  const [best, ...others] = candidates.sort(
    (first, second) => computeScore(second) - computeScore(first),
  );
  const {title} = best;
  if (others.length === 0) {
    return {title, reason: 'It’s the only one in your queue.'};
  }
  if (computeScore(best) === computeScore(others[0])) {
    return {title, reason: 'Too close to call, so your earlier save wins.'};
  }
  const advantages = listAdvantages(best, others, weights, now).slice(-2);
  const summary = advantages.join(' and ') || 'has the best balance of fit, taste and length';
  return {title, reason: `It ${summary}.`.replace('It is', 'It’s')};
}
