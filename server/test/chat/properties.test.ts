import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {TOPICS} from '../../src/ai/chat/lexicon/topicLookup.js';
import {createChatCatalog, sendMessage, sendThread} from './chatFixtures.js';

const catalog = await createChatCatalog();
const RUN_OPTIONS = {seed: 7, numRuns: 200};

const FRAGMENTS =
  'no|not|but|or|like|loved|hated|under|over|about|after|before|from the|for my|a|an|one|two|half|and a half|hour|hours|h|min|m|year old|' +
  '90|1.5|1:45|0|999|1999|80s|2020s|on netflix|korean|series|movie|Inception|Breaking Bad|Tom Hanks|Up|shorter|newer|more|something else|' +
  'qqtitle|qqperson3|ruledout|constructor|__proto__|,|.|\n|(|[';
const messageArbitrary = fc
  .array(
    fc.oneof(
      {weight: 6, arbitrary: fc.constantFrom(...FRAGMENTS.split('|'))},
      {weight: 2, arbitrary: fc.constantFrom(...TOPICS.map(({name}) => name))},
      fc.string({unit: 'grapheme', maxLength: 6}),
    ),
    {minLength: 1, maxLength: 30, size: 'medium'},
  )
  .map(fragments => fragments.join(' '));
const threadArbitrary = fc.array(messageArbitrary, {minLength: 1, maxLength: 3});

describe('any thread', () => {
  it('gets only cards that the preferences allow', () => {
    const excludedTitleIds = catalog.titles.filter((_, index) => index % 3 === 0).map(({id}) => id);
    fc.assert(
      fc.property(threadArbitrary, turns => {
        const replies = sendThread(catalog, turns, {
          services: ['netflix'],
          maxContentRating: 'PG-13',
          excludedGenres: ['Romance'],
          excludedTitleIds,
        });
        for (const title of replies.flatMap(reply => reply.cards)) {
          expect(title.services).toContain('netflix');
          expect(['PG', 'PG-13']).toContain(title.advisory);
          expect(title.genres).not.toContain('Romance');
          expect(excludedTitleIds).not.toContain(title.id);
        }
      }),
      RUN_OPTIONS,
    );
  });

  it('gets well-formed text of at most 300 characters and well-formed chips', () => {
    fc.assert(
      fc.property(threadArbitrary, turns => {
        for (const {text, labels} of sendThread(catalog, turns)) {
          expect(text).toMatch(/^.{10,299}[.?]$/);
          expect(`${text} ${labels}`).not.toMatch(/undefined|NaN|null|Infinity|qq| -\d/);
        }
      }),
      RUN_OPTIONS,
    );
  });

  it('gets the same reply each time', () => {
    fc.assert(
      fc.property(messageArbitrary, message => {
        expect(sendMessage(catalog, message)).toEqual(sendMessage(catalog, message));
      }),
      RUN_OPTIONS,
    );
  });
});
