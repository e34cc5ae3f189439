import type {Genre, Mood} from '../../catalog/vocabulary.js';
import {getEnergy, getTitleMoods} from '../../ranking/titleTraits.js';
import {formatList} from '../genreWording.js';
import {getMoodLevel, hasTag, joinSentences, type Subject} from './subject.js';

interface MoodWording {
  high: string;
  medium: string;
  low: string;
  /** A title of this genre has at least some of the mood. */
  genre?: Genre;
}

const MOOD_WORDINGS: Record<Mood, MoodWording> = {
  scary: {
    high: "Yes, it's properly scary. Keep a light on if you spook easily.",
    medium: "It has its scary moments, but it's not wall-to-wall terror.",
    low: "No, it's not out to scare you.",
    genre: 'Horror',
  },
  emotional: {
    high: 'Yes, it goes for the heart. Have tissues nearby.',
    medium: "It has moving moments, but it shouldn't wreck your evening.",
    low: "No, it's not a tearjerker.",
  },
  funny: {
    high: 'Yes, the laughs are a big part of it.',
    medium: 'It has a fair few laughs, though it is not a joke a minute.',
    low: 'Not really, laughs are not the point here.',
    genre: 'Comedy',
  },
  romantic: {
    high: 'Yes, the love story is at the heart of it.',
    medium: "There's some romance, but it shares the screen.",
    low: 'Not really, romance is not the focus.',
    genre: 'Romance',
  },
  cozy: {
    high: "Yes, it's real comfort viewing.",
    medium: 'It has a good deal of warmth, without being pure comfort viewing.',
    low: "No, I wouldn't pick it for comfort.",
  },
  dark: {
    high: "Yes, it gets dark. Save it for a night when you're up for that.",
    medium: "It has a dark streak, but it's not relentless.",
    low: "No, it's not a bleak watch.",
  },
  thrilling: {
    high: 'Yes, it keeps the tension high.',
    medium: 'It has tense stretches, with room to breathe between them.',
    low: 'No, suspense is not what it is going for.',
    genre: 'Thriller',
  },
  'mind-bending': {
    high: 'It rewards your full attention, so put the phone away.',
    medium: "It asks for some attention, but you shouldn't get lost.",
    low: 'You should have no trouble following it.',
  },
  adventurous: {
    high: "Yes, it's a proper adventure.",
    medium: "There's some adventure in it.",
    low: "No, it's not much of an adventure.",
    genre: 'Adventure',
  },
  inspiring: {
    high: "Yes, it's a real lift.",
    medium: 'It has its uplifting moments.',
    low: 'Not especially.',
  },
  quirky: {
    high: "Yes, it's happily odd.",
    medium: 'It has an offbeat streak.',
    low: 'No, it plays things fairly straight.',
  },
  thoughtful: {
    high: 'Yes, it leaves you with plenty to think about.',
    medium: 'There are ideas in it if you want them.',
    low: 'Not especially, you can just sit back with it.',
  },
};

/** "Mind-bending" is left out, since it hints at a twist. */
export function listSpoilerFreeMoods({catalog, titleIndex}: Subject): Mood[] {
  return getTitleMoods(catalog, titleIndex).filter(mood => mood !== 'mind-bending');
}

export function describeMoods(subject: Subject, exceptMood?: Mood): string | null {
  const moods = listSpoilerFreeMoods(subject).filter(mood => mood !== exceptMood);
  return moods.length > 0 ? `Expect something ${formatList(moods.slice(0, 2))}.` : null;
}

export function answerMood(subject: Subject, mood: Mood): string {
  const {title, isLabelled} = subject;
  const wording = MOOD_WORDINGS[mood];
  const hasGenre = title.genres.some(genre => genre === wording.genre);
  const scoreLevel = getMoodLevel(subject, mood);
  const level = scoreLevel === 'low' && hasGenre ? 'medium' : scoreLevel;
  const isEstimated = !isLabelled && title.moods.length === 0;
  if (isEstimated && title.genres.length === 0 && title.synopsis === '') {
    return "I don't know enough about this one to say.";
  }

  const isTense =
    mood === 'scary' && level === 'low' && getMoodLevel(subject, 'thrilling') !== 'low';
  return joinSentences(
    isTense ? "It's tense rather than scary." : wording[level],
    level === 'low' && !isTense && describeMoods(subject, mood),
    mood === 'scary' && hasTag(subject, /^(?:gory|gore|body horror)$/) && 'It gets gory, too.',
    isEstimated && "That's my read from its genres and description.",
  );
}

export function answerTone(subject: Subject): string {
  return joinSentences(describeMoods(subject), answerPace(subject));
}

export function answerPace(subject: Subject): string {
  const energy = getEnergy(subject.catalog, subject.titleIndex);
  if (hasTag(subject, /^slow burn$/)) {
    return "It's a slow burn, so give it time to build.";
  }
  if (energy >= 4) {
    return 'It moves fast, with plenty going on.';
  }
  return energy <= 2
    ? 'The pace is gentle and unhurried.'
    : 'The pace is steady: neither slow nor frantic.';
}

export function answerCompany(subject: Subject): string {
  const isHigh = (mood: Mood): boolean => getMoodLevel(subject, mood) === 'high';
  if (isHigh('dark') || isHigh('scary')) {
    return joinSentences('Only if everyone is up for something intense.', describeMoods(subject));
  }
  const isEasy = isHigh('romantic') || isHigh('funny') || isHigh('cozy') || isHigh('adventurous');
  return joinSentences(
    isEasy ? "It's a good one to share." : 'That depends on their taste.',
    describeMoods(subject),
  );
}
