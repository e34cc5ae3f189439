import {createCatalog} from '../support/factories.js';

const ROWS = [
  ['Amélie', 2001, 780_000],
  ['Amelia', 2009, 13_000],
  ['Pokémon', 1997, 45_000, {kind: 'series'}],
  ['Pokémon Detective Pikachu', 2019, 180_000],
  ["It's Always Sunny in Philadelphia", 2005, 250_000, {kind: 'series'}],
  ['It', 2017, 600_000],
  ['It', 1990, 140_000, {kind: 'series'}],
  ["It's a Wonderful Life", 1946, 500_000],
  ['Up', 2009, 1_100_000],
  ['Up in the Air', 2009, 350_000],
  ['Her', 2013, 670_000],
  ['Hereditary', 2018, 900_000],
  ['21', 2008, 260_000],
  ['21 Jump Street', 2012, 600_000],
  ['Dune', 2021, 600_000],
  ['Dune', 1984, 180_000],
  ['Blade Runner', 1982, 820_000],
  ['Blade Runner 2049', 2017, 660_000],
  ['Spider-Man', 2002, 870_000],
  ['Spider-Man: No Way Home', 2021, 900_000],
  ['WALL·E', 2008, 1_200_000],
  ['The Wall', 2017, 30_000],
  ['Inception', 2010, 2_500_000, {directors: ['Christopher Nolan']}],
  ['Interstellar', 2014, 2_100_000, {directors: ['Christopher Nolan']}],
  ['The Matrix', 1999, 2_000_000, {imdbId: 'tt0133093'}],
  ['The Matrix Reloaded', 2003, 630_000],
  ['Matrix', 1993, 200, {kind: 'series'}],
  ['The Godfather', 1972, 2_000_000],
  ['The Godfather: Part II', 1974, 1_400_000],
  ['The Lord of the Rings: The Fellowship of the Ring', 2001, 2_000_000],
  ['The Lord of the Rings: The Two Towers', 2002, 1_800_000],
  ["Harry Potter and the Philosopher's Stone", 2001, 850_000],
  ['Harry Potter and the Prisoner of Azkaban', 2004, 900_000],
  ['Forrest Gump', 1994, 2_200_000, {cast: ['Tom Hanks']}],
  ['Cast Away', 2000, 640_000, {cast: ['Tom Hanks']}],
  ['Rush Hour', 1998, 290_000, {cast: ['Jackie Chan']}],
  ['Jackie', 2016, 80_000],
  ['Frozen', 2013, 660_000],
  ['Coco', 2017, 590_000],
  ['Manchester by the Sea', 2016, 310_000],
  ['Crazy, Stupid, Love.', 2011, 550_000],
  ['Ratatouille', 2007, 800_000],
  ['Dark', 2017, 440_000, {kind: 'series'}],
  ['The Family', 2013, 120_000],
  ['Love', 2015, 60_000],
  ['A Good Movie', 2014, 20],
  ['After', 2019, 60_000],
  ['Moon', 2009, 370_000],
  ['Star Wars', 1977, 1_400_000, {imdbId: 'tt0076759'}],
  ['The Office', 2005, 700_000, {kind: 'series', countries: ['US']}],
  ['The Office', 2001, 120_000, {kind: 'series', countries: ['GB']}],
  ["Marvel's Daredevil", 2015, 470_000, {kind: 'series'}],
];

/** Titles whose names collide with each other or with everyday words. */
export const catalog = await createCatalog(
  ROWS.map(([name, year, voteCount, overrides]) => ({name, year, voteCount, ...overrides})),
);

export function formatTitle(titleIndex) {
  const {name, year} = catalog.titles[titleIndex];
  return `${name} (${year})`;
}
