import {describe, expect, it} from 'vitest';

import {createChips} from '../../src/ai/chat/constraints.js';
import {findTopic, TOPICS} from '../../src/ai/chat/lexicon/topicLookup.js';
import {parseThread} from '../../src/ai/chat/parsing/parseThread.js';
import {loadEditorialLabels} from '../../src/ranking/indexing/editorialLabels.js';
import {createChatCatalog} from './chatFixtures.js';

const catalog = await createChatCatalog();

function parseLabels(message: string): string[] {
  return createChips(catalog, parseThread(catalog, {message}).constraints).map(({label}) => label);
}

describe('runtime', () => {
  it.each([
    ['under 90 minutes', 'Under 90 min'],
    ['less than two hours', 'Under 120 min'],
    ['<100min', 'Under 100 min'],
    ['under an hour and a half', 'Under 90 min'],
    ['under 1.5 hrs', 'Under 90 min'],
    ['under 1h45', 'Under 105 min'],
    ['no longer than 2 hours', 'Up to 120 min'],
    ['I have half an hour', 'Up to 30 min'],
    ['over 3 hours', '180 min or more'],
    ['nothing too long', 'Under 120 min'],
    ['something short', 'Under 100 min'],
  ])('%s', (message, label) => {
    expect(parseLabels(message)).toEqual([label]);
  });
});

describe('years', () => {
  it.each([
    ['after 2010', 'After 2010'],
    ['since 2015', '2015 or later'],
    ['2000+', '2000 or later'],
    ['pre-1980', 'Before 1980'],
    ['nothing older than 1995', '1995 or later'],
    ["from the 80's", '1980s'],
    ['the seventies', '1970s'],
    ['80s or 90s', '1980–1999'],
    ['2005-2012', '2005–2012'],
    ['released in 2019', 'From 2019'],
    ['something recent', '2018 or later'],
  ])('%s', (message, label) => {
    expect(parseLabels(message)).toEqual([label]);
  });
});

describe('other filters', () => {
  it.each([
    ['on netflix or hulu', ['On Netflix or Hulu']],
    ['on Disney+', ['On Disney+']],
    ['a show to binge', ['Series']],
    ['no series', ['Movies']],
    ['show me a comedy', ['Comedy']],
    ['a movie or a tv show', []],
    ['for the kids', ['PG or milder']],
    ['for my 14 year old', ['PG-13 or milder']],
    ['kids are 4 and 11', ['Rated G']],
    ['rated above 8', ['Rated 8+']],
    ['animation for adults', ['Animation', 'No family films']],
    ['short episodes', ['Series', 'Up to 35 min']],
    ['a kdrama', ['Korean', 'Series']],
    ['french or italian', ['French or Italian']],
    ['no subtitles', ['In English']],
    ['something foreign', ['International']],
  ])('%s', (message, labels) => {
    expect(parseLabels(message)).toEqual(labels);
  });
});

describe('topics', () => {
  it.each([
    ['feeling down, cheer me up', ['Feel-good']],
    ['mess with my head', ['Mind-bending']],
    ['scifi', ['Sci-fi']],
    ['horor comdy', ['Horror comedy']],
    ['psycological thriler', ['Psychological']],
    ['vampires', ['Vampires']],
  ])('%s', (message, labels) => {
    expect(parseLabels(message)).toEqual(labels);
  });

  it('finds every topic by its name', () => {
    expect(TOPICS.filter(topic => findTopic(topic.name) !== topic).map(({name}) => name)).toEqual(
      [],
    );
  });

  it('uses only tags that the editorial labels have', () => {
    const editorialTags = new Set(loadEditorialLabels().flatMap(label => label.tags));
    expect(
      TOPICS.flatMap(topic => [...topic.tags, ...topic.relatedTags]).filter(
        tag => !editorialTags.has(tag),
      ),
    ).toEqual([]);
  });
});

describe('negation', () => {
  it.each([
    ['anything but horror', ['No horror']],
    ['funny but nothing too violent', ['Funny', 'Low violence']],
    ['not a big fan of musicals', ['No musicals']],
    ['no gore, ghosts or zombies', ['No gore', 'No ghosts', 'No zombies']],
    ['no animation, funny', ['Funny', 'No animation']],
    ['horror is not my thing', ['No horror']],
    ['comedy without Tom Hanks', ['No Tom Hanks', 'Comedy']],
    ['not your typical romcom', ['Romcoms']],
    ["so funny I can't stop laughing", ['Funny']],
  ])('%s', (message, labels) => {
    expect(parseLabels(message)).toEqual(labels);
  });
});

describe('titles', () => {
  it.each([
    ['Up', ['Like Up']],
    ['something like Her', ['Like Her']],
    ['a comedy to cheer her up', ['Comedy', 'Feel-good']],
    ['loved memento, hated notting hill', ['Like Memento', 'Not like Notting Hill']],
    ['like [Inception](https://example.com/horror/1999)', ['Like Inception']],
    ['like Memento but not Memento', ['Like Memento']],
    ['like fight club', ['Like Fight Club']],
  ])('%s', (message, labels) => {
    expect(parseLabels(message)).toEqual(labels);
  });
});

describe('an incidental sentence in a long post', () => {
  const post =
    'What is a good heist movie for this weekend? I enjoy it when a plan slowly comes apart.';

  function listFilterLabels(message: string): string[] {
    const filters = parseThread(catalog, {message}).constraints.filter(
      constraint =>
        !('weight' in constraint || 'isRequired' in constraint) ||
        ('isRequired' in constraint && constraint.isRequired) ||
        ('isNegated' in constraint && constraint.isNegated),
    );
    return createChips(catalog, filters).map(({label}) => label);
  }

  it.each([
    'My wife is a doctor.',
    'I saw one on Netflix in 2019.',
    "I'm in my 30s and I am from India.",
    "It doesn't have to be a comedy.",
    'Korean films and TV shows are fine.',
    'Bonus points if it is under 90 minutes.',
    'I spent the last 3 hours scrolling.',
    "I don't watch a lot of crime films.",
    'Thanks in advance!',
  ])('sets no filter: %s', sentence => {
    expect(listFilterLabels(`${post} ${sentence}`)).toEqual(['Movies']);
  });
});
