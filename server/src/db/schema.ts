import {
  bigint,
  date,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

import type {WatchLink} from '../catalog/catalogTitle.js';
import type {Genre, Kind, Mood, Service} from '../catalog/vocabulary.js';

/** A row is never deleted, because phones and shared links hold its id. */
export const titles = pgTable('titles', {
  id: text('id').primaryKey(),
  kind: text('kind').$type<Kind>().notNull(),
  name: text('name').notNull(),
  year: integer('year').notNull(),
  releaseDate: date('release_date'),
  genres: text('genres').$type<Genre>().array().notNull(),
  synopsis: text('synopsis').notNull(),
  posterUrl: text('poster_url'),
  trailerUrl: text('trailer_url'),
  advisory: text('advisory'),
  services: text('services').$type<Service>().array().notNull(),
  watchLinks: jsonb('watch_links').$type<WatchLink[]>().notNull(),
  runtimeMinutes: integer('runtime_minutes'),
  seasonCount: integer('season_count'),
  averageRating: doublePrecision('average_rating'),
  voteCount: integer('vote_count'),
  popularity: doublePrecision('popularity'),
  imdbId: text('imdb_id'),
  countries: text('countries').array().notNull(),
  cast: text('cast_members').array().notNull(),
  directors: text('directors').array().notNull(),
  keywords: text('keywords').array().notNull(),
  moods: text('moods').$type<Mood>().array().notNull(),
  energy: integer('energy'),
  sourceService: text('source_service').$type<Service>(),
});

/** Servers poll the latest row to learn of a new catalog. */
export const catalogImports = pgTable('catalog_imports', {
  id: integer('id').primaryKey().generatedAlwaysAsIdentity(),
  importedAt: timestamp('imported_at', {withTimezone: true}).notNull(),
  sourceName: text('source_name').notNull(),
  service: text('service').$type<Service>(),
});

export const dailyEventCounts = pgTable(
  'daily_event_counts',
  {
    day: date('day').notNull(),
    name: text('name').notNull(),
    /** Empty for an event that concerns no catalog title. */
    titleId: text('title_id').notNull(),
    count: bigint('count', {mode: 'number'}).notNull(),
  },
  table => [primaryKey({columns: [table.day, table.name, table.titleId]})],
);

/** The previous week's event counts, frozen so that every instance ranks by the same ones. */
export const trendingWeeks = pgTable('trending_weeks', {
  weekStart: date('week_start').primaryKey(),
  countsByTitleId: jsonb('counts_by_title_id').$type<Record<string, number>>().notNull(),
});

export const dailyModelCallCounts = pgTable('daily_model_call_counts', {
  day: date('day').primaryKey(),
  count: integer('count').notNull(),
});
