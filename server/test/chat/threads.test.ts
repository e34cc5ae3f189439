import {describe, expect, it} from 'vitest';

import {createChatCatalog, listViolations, sendThread} from './chatFixtures.js';

const catalog = await createChatCatalog();

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

describe('a refinement', () => {
  it('"Shorter" keeps the request and lowers the runtime', () => {
    const [first, second] = sendThread(catalog, ['korean thriller', 'Shorter']);
    const meanRuntime = computeMean(first.cards.map(title => title.runtimeMinutes ?? 0));
    expect(
      listViolations(
        second,
        title => title.countries.includes('KR') && (title.runtimeMinutes ?? Infinity) < meanRuntime,
      ),
    ).toEqual([]);
  });

  it('"newer" keeps the request and raises the year', () => {
    const [first, second] = sendThread(catalog, ['korean thriller', 'newer']);
    const medianYear = first.cards.map(title => title.year).sort()[2];
    expect(
      listViolations(second, title => title.countries.includes('KR') && title.year > medianYear),
    ).toEqual([]);
  });

  it('"Only series" keeps the request and limits the kind', () => {
    const [, second] = sendThread(catalog, ['korean thriller', 'Only series']);
    expect(
      listViolations(second, title => title.countries.includes('KR') && title.kind === 'series'),
    ).toEqual([]);
  });

  it('"Only movies" replaces an earlier kind', () => {
    expect(sendThread(catalog, ['comedy series', 'Only movies'])[1].labels).toEqual([
      'Comedy',
      'Movies',
    ]);
  });

  it.each(['Something else', 'More like these', 'five more', 'seen them all'])(
    '"%s", twice, gives 15 distinct titles',
    message => {
      const replies = sendThread(catalog, ['comedy', message, message]);
      expect(new Set(replies.flatMap(reply => reply.ids)).size).toBe(15);
    },
  );

  it('"More like these" adds the last cards as examples', () => {
    expect(sendThread(catalog, ['comedy', 'More like these'])[1].labels).toEqual([
      'Comedy',
      'Like the last picks',
    ]);
  });

  it('"Something else" drops the last cards as examples', () => {
    expect(sendThread(catalog, ['comedy', 'More like these', 'Something else'])[2].labels).toEqual([
      'Comedy',
    ]);
  });

  it('can refer to one card by its position', () => {
    const [first, second] = sendThread(catalog, ['comedy', 'more like the second one']);
    expect(second.labels).toEqual(['Comedy', `Like ${first.cards[1].name}`]);
  });

  it('does not bring back cards that were dismissed', () => {
    const [first, , third] = sendThread(catalog, ['comedy', 'Something else', 'Only movies']);
    expect(listViolations(third, title => !first.ids.includes(title.id))).toEqual([]);
  });

  it.each([
    ['no animation', 'No animation'],
    ['with Tom Hanks', 'Tom Hanks'],
    ['darker', 'Dark'],
    ['from the 90s', '1990s'],
    ['korean', 'Korean'],
  ])('"%s" adds a constraint', (message, label) => {
    expect(sendThread(catalog, ['comedy', message])[1].labels).toEqual(['Comedy', label]);
  });

  it('that reverses the mood keeps the last cards as examples', () => {
    expect(sendThread(catalog, ['scary', 'less scary'])[1].labels).toEqual([
      'Not scary',
      'Like the last picks',
    ]);
  });

  it('survives an unclear message in between', () => {
    expect(sendThread(catalog, ['comedy', 'asdfgh', 'Only series'])[2].labels).toEqual([
      'Comedy',
      'Series',
    ]);
  });

  it('says so when the matches run out', () => {
    expect(sendThread(catalog, ['boxing underdog', 'more', 'more'])[2]).toMatchObject({
      ids: [],
      text: expect.stringContaining('That’s all I have'),
    });
  });
});

describe('a new request', () => {
  it.each([
    ['actually, horror', ['Horror']],
    ['something like Inception', ['Like Inception']],
    ['a korean movie', ['Korean', 'Movies']],
  ])('starts afresh: %s', (message, labels) => {
    expect(sendThread(catalog, ['comedy under 90 minutes', message])[1].labels).toEqual(labels);
  });

  it('may show cards that an earlier request dismissed', () => {
    const [first, , third] = sendThread(catalog, ['comedy', 'Something else', 'comedy']);
    expect(third.ids).toEqual(first.ids);
  });
});

describe('removing a chip', () => {
  it('removes only that constraint', () => {
    const [, second] = sendThread(catalog, [
      'korean thriller under 20 minutes',
      {removedLabel: 'Under 20 min'},
    ]);
    expect(second.labels).toEqual(['Thrillers', 'Korean']);
    expect(second.cards).toHaveLength(5);
  });

  it('holds for later turns', () => {
    const replies = sendThread(catalog, [
      'korean thriller',
      {removedLabel: 'Korean'},
      'Only movies',
    ]);
    expect(replies[2].labels).toEqual(['Thrillers', 'Movies']);
  });

  it('keeps a named title out of the cards', () => {
    const [, second] = sendThread(catalog, [
      'mind-bending like Inception',
      {removedLabel: 'Like Inception'},
    ]);
    expect(listViolations(second, title => title.id !== 'Inception')).toEqual([]);
  });
});
