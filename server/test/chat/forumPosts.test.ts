import {describe, expect, it} from 'vitest';

import {createChatReply} from '../../src/ai/chat/reply.js';
import {createCatalog} from '../support/factories.js';
import {createChatCatalog, sendMessage} from './chatFixtures.js';

const catalog = await createChatCatalog();

function getChipLabels(message: string): string[] {
  return sendMessage(catalog, message).labels.filter(label => label !== 'Movies');
}

describe('an idiom is read as a whole', () => {
  it.each([
    ['sci-fi that is not action heavy', ['Sci-fi', 'No action']],
    ['movies about hackers / the internet', ['Hackers and the internet']],
    ['cozy but live action', ['Cozy', 'No animation']],
    ['hand to hand combat', ['Martial arts']],
    ['found footage that is actually good', ['Found footage']],
    ['movies with little to no dialogue', ['Sparse dialogue']],
    ['horror without jump scares', ['Horror', 'No jump scares']],
    ['movies about the Irish mob', ['Gangsters']],
    ['dry British humor', ['Deadpan']],
    ['movies about being in your 20s', ['Finding yourself']],
  ])('%s', (message, labels) => {
    expect(getChipLabels(message)).toEqual(labels);
  });
});

describe('a number that is no release date sets no years', () => {
  it.each([
    ['thrillers, I want your 10/10s', ['Thrillers']],
    ['like Memento (2000) and Quiet Harbour (2019)', ['Like Memento']],
    ['thrillers set in the 70s or 80s', ['Thrillers']],
    ['no luck finding one since Memento came out in 2000', ['Like Memento']],
  ])('%s', (message, labels) => {
    expect(getChipLabels(message)).toEqual(labels);
  });
});

describe('a negation covers only its object', () => {
  it.each([
    ['non-American crime films', ['Crime', 'Not American']],
    ['comedies. So tired of horror movies where nobody runs', ['Comedy']],
    ['nothing has scared me in ages', ['Scary']],
    ['a comedy not starring Tom Hanks', ['No Tom Hanks', 'Comedy']],
    ["I don't usually like musicals but I loved Notting Hill", ['Like Notting Hill']],
    ['thrillers, not James Bond or Inception', ['Not like Inception', 'Thrillers']],
    ['a palate cleanser after watching Memento', ['Not like Memento', 'Feel-good']],
  ])('%s', (message, labels) => {
    expect(getChipLabels(message)).toEqual(labels);
  });
});

describe("the writer's circumstances are no topic", () => {
  it.each([
    ['feel good movies for a depressed person', ['Feel-good']],
    ['sci-fi please, I scare easily', ['Sci-fi', 'Not scary']],
    ['I just saw Memento on a plane', ['Like Memento']],
    ['westerns or comedies for a college class', ['Westerns', 'Comedy']],
  ])('%s', (message, labels) => {
    expect(getChipLabels(message)).toEqual(labels);
  });
});

describe('a name', () => {
  it('is no title where it is a saying or a weekday', async () => {
    const namesakes = await createCatalog([
      {name: 'Stranger Than Fiction', year: 2006, voteCount: 200_000},
      {name: 'Friday', year: 1995, voteCount: 100_000},
      {genres: ['Documentary']},
    ]);
    const message = 'documentaries that are stranger than fiction for our movie night every Friday';
    expect(sendMessage(namesakes, message).labels.filter(label => /like/i.test(label))).toEqual([]);
  });

  it('is no topic where it continues a list of titles', () => {
    expect(getChipLabels('like Inception and Good Time')).not.toContain('Fun');
  });

  it('means the original where the catalog has only a weak remake', async () => {
    const remakes = await createCatalog([
      {id: 'remake', name: 'Oldboy', year: 2013, averageRating: 5.8, voteCount: 80_000},
      {id: 'other'},
    ]);
    expect(createChatReply(remakes, {message: 'something like Oldboy'})).toMatchObject({
      constraints: [{id: 'unlistedTitle:Oldboy 2003'}],
      titleIndexes: [remakes.indexById.get('other')],
    });
  });
});

describe('five cards come back', () => {
  it('for a sentence whose words no synopsis has together', () => {
    const message = 'Looking for movies that my cousin and her keeper would be glad to sit through';
    expect(sendMessage(catalog, message).cards).toHaveLength(5);
  });

  it('where a subject is one of two alternatives', () => {
    expect(sendMessage(catalog, 'movies about lighthouses or heists').cards).toHaveLength(5);
  });

  it('where no title has the second topic', () => {
    expect(sendMessage(catalog, 'heist with vampires').cards).toHaveLength(5);
  });
});

describe('the opening sentence', () => {
  it('says what the cards are about', () => {
    expect(sendMessage(catalog, 'heist movies').text).toContain('five movies about heists');
  });

  it('does not call comedies funny', () => {
    expect(sendMessage(catalog, 'funny comedy movies').text).toMatch(/five comedies/i);
  });
});
