import {describe, expect, it} from 'vitest';

import type {CatalogTitle} from '../../src/catalog/catalogTitle.js';
import {getTags, getTitleMoods} from '../../src/ranking/titleTraits.js';
import {createCatalog} from '../support/factories.js';
import {createChatCatalog, listViolations, sendMessage} from './chatFixtures.js';

const catalog = await createChatCatalog();

function getTitleIndex(title: CatalogTitle): number {
  return catalog.titles.indexOf(title);
}

function hasTag(title: CatalogTitle, prefix: string): boolean {
  return getTags(catalog, getTitleIndex(title)).some(tag => tag.startsWith(prefix));
}

describe('a short request', () => {
  it.each<[string, (title: CatalogTitle) => boolean]>([
    [
      'spy thriller like Slow Horses, after 2020',
      title => title.year > 2020 && title.name !== 'Slow Horses',
    ],
    [
      'funny, under 90 minutes',
      title => title.runtimeMinutes !== null && title.runtimeMinutes < 90,
    ],
    [
      'comedy, no animation',
      title => title.genres.includes('Comedy') && !title.genres.includes('Animation'),
    ],
    [
      'something to make me cry',
      title => getTitleMoods(catalog, getTitleIndex(title)).includes('emotional'),
    ],
    [
      'heist movie with a twist',
      title => hasTag(title, 'heist') && hasTag(title, 'twist') && title.kind === 'movie',
    ],
    [
      'korean thriller',
      title => title.countries.includes('KR') && title.genres.includes('Thriller'),
    ],
    ['with Tom Hanks', title => title.cast.includes('Tom Hanks')],
    [
      '90s romcom',
      title => title.year >= 1990 && title.year <= 1999 && title.genres.includes('Romance'),
    ],
    ['a comedy on hulu', title => title.services.includes('hulu')],
    ['a movie for my 7 year old', title => title.advisory === 'PG'],
    ['a thriller about a lighthouse', title => title.id === 'lighthouse'],
    ['something intense but no gore', title => !title.keywords.includes('gore')],
  ])('gets only matching cards: %s', (message, isValid) => {
    expect(listViolations(sendMessage(catalog, message), isValid)).toEqual([]);
  });

  it('gets five cards when enough titles match', () => {
    expect(sendMessage(catalog, 'something funny').cards).toHaveLength(5);
  });

  it('gets the first film of a franchise and not its fourth', () => {
    expect(sendMessage(catalog, 'boxing underdog').ids).toEqual(['Rocky']);
  });

  it('gets no adult horror for a family film', () => {
    expect(
      listViolations(sendMessage(catalog, 'like Up'), title => title.advisory !== 'R'),
    ).toEqual([]);
  });

  it('gets cards when it leaves the choice open', () => {
    expect(sendMessage(catalog, 'what should I watch tonight?').cards).toHaveLength(5);
  });

  it('gets similar titles for a labelled title that the catalog lacks', () => {
    const reply = sendMessage(catalog, 'something like Mulholland Drive');
    expect(listViolations(reply, title => title.moods.includes('mind-bending'))).toEqual([]);
  });

  it('describes the right one of two namesakes', async () => {
    const namesakes = await createCatalog([
      {id: 'old', name: 'Harbour', year: 1984, genres: ['Comedy'], cast: ['Ada Oldham']},
      {id: 'new', name: 'Harbour', year: 2021, genres: ['Horror'], cast: ['Bo Newman']},
    ]);
    expect(sendMessage(namesakes, 'horror')).toMatchObject({
      ids: ['new'],
      text: expect.stringContaining('Bo Newman'),
    });
  });
});

describe('a long post', () => {
  const namedIds = [
    'Inception',
    'Memento',
    'Donnie Darko',
    'The Prestige',
    'Shutter Island',
    'Notting Hill',
    'Love Actually',
  ];
  const post =
    'Need ideas for the weekend\nI loved Inception, Memento, Donnie Darko, The Prestige and Shutter Island. ' +
    'My friends made me sit through some others, and I hated Notting Hill and Love Actually. Thanks in advance!';

  it('gets none of the titles that it names', () => {
    expect(
      listViolations(sendMessage(catalog, post), title => !namedIds.includes(title.id)),
    ).toEqual([]);
  });

  it('gets cards that resemble the liked titles', () => {
    expect(
      listViolations(sendMessage(catalog, post), title => title.moods.includes('mind-bending')),
    ).toEqual([]);
  });

  it('gets cards by dropping a constraint that nothing matches', () => {
    const reply = sendMessage(catalog, `${post} It has to be from before 1930.`);
    expect(reply.cards).toHaveLength(5);
    expect(reply.text).toContain('“Before 1930”');
    expect(reply.labels).not.toContain('Before 1930');
  });

  it('never drops an age limit', () => {
    const reply = sendMessage(catalog, `${post} It is for my 3 year old.`);
    expect(reply).toMatchObject({ids: [], text: expect.stringContaining('“Rated G”')});
  });
});

describe('a message that is no request', () => {
  it.each(['asdfgh', "what's the weather", 'what is the weather in Paris', 'hello', '🎃'])(
    'gets a question and no cards: %s',
    message => {
      expect(sendMessage(catalog, message)).toMatchObject({
        ids: [],
        text: expect.stringMatching(/\?$/),
      });
    },
  );
});

describe('a request that nothing matches', () => {
  it('names the constraint to relax', () => {
    expect(sendMessage(catalog, 'korean thriller under 20 minutes')).toMatchObject({
      ids: [],
      text: expect.stringContaining('“Under 20 min”'),
    });
  });

  it('points to Settings when the preferences alone leave nothing', () => {
    expect(sendMessage(catalog, 'comedy', {services: ['starz']}).text).toContain('Settings');
  });
});

describe('preferences', () => {
  it('keep a watched title out of the cards and the text', () => {
    expect(sendMessage(catalog, 'like Breaking Bad').ids).toContain('Better Call Saul');
    const reply = sendMessage(catalog, 'like Breaking Bad', {
      excludedTitleIds: ['Better Call Saul'],
    });
    expect(`${reply.ids} ${reply.text}`).not.toContain('Better Call Saul');
  });

  it('keep a watched example out of the text', () => {
    expect(
      sendMessage(catalog, 'like Breaking Bad', {excludedTitleIds: ['Breaking Bad']}).text,
    ).not.toContain('Breaking Bad');
  });

  it('limit cards to the one service', () => {
    const reply = sendMessage(catalog, 'something funny', {services: ['hulu']});
    expect(listViolations(reply, title => title.services.includes('hulu'))).toEqual([]);
  });

  it('limit cards to rated titles within the age limit', () => {
    const reply = sendMessage(catalog, 'something funny, PG-13 is what I want', {
      maxContentRating: 'PG',
    });
    expect(listViolations(reply, title => title.advisory === 'PG')).toEqual([]);
  });

  it('outrank a service in the text', () => {
    expect(sendMessage(catalog, 'comedy on netflix', {services: ['hulu']})).toMatchObject({
      ids: [],
      text: expect.stringContaining('isn’t one of your services'),
    });
  });

  it('outrank a genre in the text', () => {
    expect(sendMessage(catalog, 'horror', {excludedGenres: ['Horror']}).ids).toEqual([]);
  });

  it('let taste decide an open request', async () => {
    const equals = await createCatalog([
      {genres: ['Comedy']},
      {genres: ['Horror']},
      {genres: ['War']},
    ]);
    const reply = sendMessage(equals, 'surprise me', {tasteProfile: {genreWeights: {Horror: 5}}});
    expect(reply.cards[0].genres).toEqual(['Horror']);
  });
});
