import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {createAssistant} from '../../src/ai/assistant.js';
import {createCatalog} from '../support/factories.js';

const catalog = await createCatalog([
  {
    id: 'ghost',
    name: 'The Sixth Sense',
    year: 1999,
    genres: ['Thriller', 'Mystery'],
    synopsis: 'A psychologist counsels a boy who sees ghosts. A famous twist changes everything.',
    keywords: ['twist ending'],
    moods: ['scary', 'mind-bending'],
    runtimeMinutes: 107,
    averageRating: 8.2,
    services: ['hulu', 'prime'],
    cast: ['Bruce Willis', 'Toni Collette'],
    directors: ['M. Night Shyamalan'],
  },
  {id: 'cub', name: 'Sleepy Cub', genres: ['Family'], advisory: 'G', moods: ['cozy']},
  {
    id: 'saw',
    name: 'Sawmill 2',
    genres: ['Horror'],
    advisory: 'R',
    keywords: ['gore', 'animal death'],
  },
  {
    id: 'saga',
    name: 'Harbor',
    kind: 'series',
    seasonCount: 6,
    runtimeMinutes: 50,
    keywords: ['true story'],
    countries: ['DK'],
  },
  {id: 'parody', name: 'Scary Funny Night', genres: ['Comedy'], runtimeMinutes: 88},
  {
    id: 'bare',
    name: 'Blank',
    genres: [],
    advisory: null,
    runtimeMinutes: null,
    averageRating: null,
    services: [],
    countries: [],
  },
]);

function getAnswer(titleId, question, tasteProfile) {
  return createAssistant(null).getAnswer(catalog, catalog.indexById.get(titleId), {
    titleId,
    question,
    tasteProfile,
  });
}

describe('an answer with no language model', () => {
  it.each([
    ['cub', 'is it scary?', /^No/],
    ['saw', 'how violent is it', /graphic.*rated R/],
    ['cub', 'OK for kids?', /should be fine.*all ages/],
    ['saw', 'can my nine-year-old watch it', /skip it at 9/],
    ['ghost', 'is it ok for a 15 yo', /fine at 15/],
    ['ghost', 'how long is it', /1h 47m/],
    ['saga', 'how big a commitment is this?', /6 seasons.*50 minutes/],
    ['ghost', 'where can I watch it?', /Hulu and Prime Video/],
    ['ghost', 'is it on netflix', /^Not on Netflix/],
    ['ghost', "who's in it?", /Bruce Willis and Toni Collette/],
    ['ghost', 'is toni collette in it', /^Yes, Toni Collette/],
    ['ghost', 'who directed it', /Shyamalan/],
    ['ghost', 'is it any good?', /8\.2 out of 10/],
    ['ghost', "what's it about?", /^A psychologist counsels/],
    ['ghost', 'are there ghosts', /^Yes/],
    ['saw', 'do I need to see the first one?', /earlier story/],
    ['saga', 'is it a true story?', /^Yes/],
    ['saga', 'what country is it from', /Denmark/],
    ['saw', 'does the dog die?', /harm to an animal/],
  ])('about %s answers %j', async (titleId, question, expected) => {
    expect(await getAnswer(titleId, question)).toMatch(expected);
  });

  it('says that it does not know whether the dog dies', async () => {
    expect(await getAnswer('ghost', 'does the dog die?')).toMatch(/^I don't know/);
  });

  it('says that The Sixth Sense is scary, with no spoiler', async () => {
    const answer = await getAnswer('ghost', 'is The Sixth Sense scary?');
    expect(answer).toMatch(/^Yes.*scary/);
    expect(answer).not.toMatch(/twist|ending|dead/i);
  });

  it.each([
    "what's it about?",
    'what is the vibe',
    'is it good',
    'is it confusing',
    'what genre is it',
  ])('does not hint at a twist for %j', async question => {
    expect(await getAnswer('ghost', question)).not.toMatch(/twist|mind-bending/i);
  });

  it.each([
    'how does it end?',
    'is there a twist',
    'who is the killer',
    'does he die',
    'is bruce willis dead',
  ])('declines %j in the same words for every title', async question => {
    const answer = await getAnswer('ghost', question);
    expect(answer).toMatch(/leave for you to find out/);
    expect(await getAnswer('cub', question)).toBe(answer);
  });

  it.each([
    'is it scary',
    'how long is it',
    'for kids?',
    'is it good',
    'who is in it',
    'what is it about',
    'did it win an oscar',
  ])('says so when the catalog cannot answer %j', async question => {
    expect(await getAnswer('bare', question)).toMatch(/I don't (?:know|have)/);
  });

  it('answers both parts of a question', async () => {
    expect(await getAnswer('ghost', 'is it scary and how long is it')).toMatch(/scary.*1h 47m/);
  });

  it("does not read the title's name as a topic", async () => {
    expect(await getAnswer('parody', 'how long is Scary Funny Night?')).toMatch(
      /^It runs 1h 28m[^.]*\.$/,
    );
  });

  it.each([
    [{Horror: 6}, /^Good chance: you tend to go for horror/],
    [{Horror: -4}, /^Maybe not/],
    [{}, /don't know your taste/],
  ])('predicts a liking from the genre weights %j', async (genreWeights, expected) => {
    expect(await getAnswer('saw', 'will I like it?', {genreWeights})).toMatch(expected);
  });

  it('gives a complete answer to any question about any title', async () => {
    const words = fc.constantFrom(
      ...'is it how who scary kids long like good similar there a year old from'.split(' '),
    );
    const questions = fc.oneof(
      fc.string({unit: 'binary'}),
      fc.array(words).map(list => list.join(' ')),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...catalog.indexById.keys()),
        questions,
        async (titleId, question) => {
          expect(await getAnswer(titleId, question)).toMatch(
            /^(?!.*(?:undefined|null|NaN|false))[A-Z].*\.$/,
          );
        },
      ),
      {seed: 1, numRuns: 500},
    );
  });
});
