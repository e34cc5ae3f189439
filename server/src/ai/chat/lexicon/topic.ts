import {z} from 'zod';

import {GENRES, MOODS, type Genre, type Mood} from '../../../catalog/vocabulary.js';

/**
 * Decides what makes a title match. A genre needs all of its `genres`. A mood needs its `mood`, one of
 * its `genres` or its tags. A tone or a theme needs its tags or terms; `mood` and `genres` add to them.
 */
export type TopicCategory = 'genre' | 'mood' | 'tone' | 'theme';

/** Something that a request can ask for or rule out. */
export interface Topic {
  category: TopicCategory;
  /** Unique, and spelled as inside a sentence: an adjective for a mood or tone, otherwise a noun. */
  name: string;
  /** The text of the chip that rules the topic out. */
  negatedLabel: string;
  mood: Mood | undefined;
  genres: Genre[];
  /** The country that a genre is tied to. */
  country: string | undefined;
  /** Editorial tags that mean the topic. */
  tags: string[];
  /** Editorial tags that are partial evidence of it. */
  relatedTags: string[];
  /** Keywords and synopsis words that show the topic in a title. */
  terms: string[];
  /** Everything that people type for it, its name and terms included. */
  phrases: string[];
  /** False where only related tags hint at the topic, so that it can order cards but not filter them. */
  isVerifiable: boolean;
}

const ANIME_COUNTRY = 'JP';
const traitsSchema = z.array(z.enum([...MOODS, ...GENRES, ANIME_COUNTRY]));

function splitList(text = ''): string[] {
  return text
    .split(',')
    .map(item => item.trim())
    .filter(item => item !== '');
}

/**
 * Parses one topic a line, from the columns
 * `name / negated label | mood, genres, country | tags ; related tags | terms | other phrases`.
 */
export function parseTopicTable(category: TopicCategory, table: string): Topic[] {
  const negation = category === 'mood' || category === 'tone' ? 'Not' : 'No';
  return table
    .trim()
    .split('\n')
    .map(row => {
      const [names, traitList, tagLists, termList, phraseList] = row.split('|');
      const [name, negatedLabel = `${negation} ${name}`] = names
        .split('/')
        .map(part => part.trim());
      const traits = traitsSchema.parse(splitList(traitList));
      const [tagList, relatedTagList] = tagLists.split(';');
      const terms = splitList(termList);
      const tags = splitList(tagList);
      return {
        category,
        name,
        negatedLabel,
        mood: MOODS.find(mood => traits.includes(mood)),
        genres: GENRES.filter(genre => traits.includes(genre)),
        country: traits.find(trait => trait === ANIME_COUNTRY),
        tags,
        relatedTags: splitList(relatedTagList),
        terms,
        phrases: [name, ...terms, ...splitList(phraseList)],
        isVerifiable: category === 'genre' || category === 'mood' || tags.length > 0,
      };
    });
}
