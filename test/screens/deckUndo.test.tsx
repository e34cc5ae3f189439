import {screen} from '@testing-library/react-native';

import {recomputeGenreWeights} from '../../src/domain/genreWeights';
import {getTopCardName, openDeck, pressButtons} from '../support/deckFlows';
import {createSwipe, createUserData} from '../support/factories';
import {advanceTime, pressControl, setOnline, STUB_TITLES} from '../support/renderApp';

const [paddington] = STUB_TITLES;

function createCappedData() {
  const swipes = Array.from({length: 25}, (_, index) => createSwipe({titleId: `earlier-${index}`}));
  const data = recomputeGenreWeights(createUserData({swipes}));
  return {...data, tasteProfile: {...data.tasteProfile, personaSwipeCount: swipes.length}};
}

describe('Undo', () => {
  test('is disabled before the first decision', async () => {
    await openDeck();

    expect(screen.getByRole('button', {name: 'Undo'})).toBeDisabled();
  });

  test.each(['Save', 'Pass'])(
    'after %s with a weight at its cap restores the card and all data',
    async label => {
      const {readStoredData} = await openDeck({data: createCappedData()});
      const dataBefore = await readStoredData();

      await pressButtons(label, 'Undo');

      expect(dataBefore.tasteProfile.genreWeights.Comedy).toBe(20);
      expect(await readStoredData()).toEqual(dataBefore);
      expect(getTopCardName()).toBe('Paddington 2');
    },
  );

  test('steps back through several decisions', async () => {
    await openDeck();

    await pressButtons('Save', 'Pass', 'Pass', 'Undo', 'Undo');

    expect(getTopCardName()).toBe('Amélie');
  });

  test('undoes one decision on a double tap', async () => {
    await openDeck();
    await pressButtons('Pass', 'Pass');

    await pressControl('Undo');
    await pressControl('Undo');

    expect(screen.getByText('Cozy · 2 of 5')).toBeOnTheScreen();
  });

  test('returns from the end screen to the last card', async () => {
    await openDeck();

    await pressButtons(...Array(5).fill('Pass'), 'Undo');

    expect(screen.getByText('Cozy · 5 of 5')).toBeOnTheScreen();
  });

  test('after "Seen it" removes the mark and the rating, and withdraws the replacement', async () => {
    const {readStoredData} = await openDeck();
    await pressButtons('Seen it');
    await pressControl('5 stars', 'radio');

    await pressButtons('Undo');

    const {watched, ratings, tasteProfile} = await readStoredData();
    expect([watched, ratings, tasteProfile.genreWeights]).toEqual([[], [], {}]);
    expect(getTopCardName()).toBe('Paddington 2');
    expect(screen.getByText('Cozy · 1 of 5')).toBeOnTheScreen();
  });
});

describe('"Seen it"', () => {
  test('marks the title watched without a swipe', async () => {
    const {readStoredData} = await openDeck();

    await pressButtons('Seen it', 'Skip rating');

    expect(await readStoredData()).toMatchObject({
      watched: [{titleId: paddington.id}],
      ratings: [],
      swipes: [],
    });
  });

  test('offers stars that feed the taste profile', async () => {
    const {readStoredData} = await openDeck();
    await pressButtons('Seen it');

    await pressControl('5 stars', 'radio');

    expect((await readStoredData()).tasteProfile.genreWeights).toEqual({Family: 1, Comedy: 1});
  });

  test('deals a replacement as the last card', async () => {
    await openDeck();

    await pressButtons('Seen it', 'Skip rating', ...Array(4).fill('Pass'));

    expect(screen.getByText('Cozy · 5 of 5')).toBeOnTheScreen();
    expect(getTopCardName()).toBe('Interstellar');
  });

  test('shortens the deck while offline', async () => {
    await openDeck();
    await setOnline(false);

    await pressButtons('Seen it', 'Skip rating');

    expect(screen.getByText('Cozy · 1 of 4')).toBeOnTheScreen();
  });

  test('keeps the cards after a failed replacement and a reconnection', async () => {
    await openDeck();
    await setOnline(false);
    await pressButtons('Pass', 'Seen it', 'Skip rating');

    await setOnline(true);
    await advanceTime(1000);

    expect(screen.getByText(/^Cozy · 2 of/)).toBeOnTheScreen();
    expect(getTopCardName()).toBe('My Neighbor Totoro');
  });
});
