import type {Genre, Mood} from '../../../catalog/vocabulary.js';

/** A mood, genre or theme that a request can ask for. Lists are comma-separated. */
export interface Topic {
  /** The chip's text, which also identifies the topic. */
  label: string;
  /** The text of the chip that excludes the topic, where "No" and the label would read badly. */
  negatedLabel?: string;
  /** What people type, apart from the label. */
  phrases: string;
  /** Editorial tags. The first is the topic itself; the others are partial evidence. */
  tags?: string;
  /** Keywords and synopsis words that show the topic in a title. */
  terms?: string;
  mood?: Mood;
  /** A title needs all of these. */
  genres?: Genre[];
}
