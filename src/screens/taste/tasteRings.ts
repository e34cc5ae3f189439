import {colors} from '../../styles/theme';

export const RINGS = [
  {
    key: 'exploration',
    label: 'Exploration',
    color: colors.violet,
    meaning: 'Of all the genres you’ve been shown, the share you saved in the last 30 days.',
  },
  {
    key: 'archetypeMatch',
    label: 'Archetype match',
    color: colors.pink,
    meaning: 'How closely your taste follows your taste twin’s.',
  },
  {
    key: 'conviction',
    label: 'Conviction',
    color: colors.cyan,
    meaning: 'How often you decide on a card within five seconds.',
  },
] as const;

/** Percentages. A ring without one is drawn as locked. */
export type RingValues = Partial<Record<(typeof RINGS)[number]['key'], number>>;
