import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {rateTitle} from '../../src/domain/library';
import {OFFLINE_MESSAGE} from '../../src/services/apiError';
import {renderDetail} from '../support/detailFlows';
import {createTitle, createUserData} from '../support/factories';
import {advanceTime, pressControl, setOnline} from '../support/renderApp';
import {createServerError} from '../support/titleLists';

const TITLE = createTitle({
  id: 'bear',
  name: 'Paddington 2',
  cast: ['Ben Whishaw'],
  directors: ['Paul King'],
});
const TITLE_PATH = '/titles/movie/bear';

describe('content', () => {
  test.each([
    '2017 · 1 h 44 min · PG',
    'Family · Comedy',
    '7.8',
    'Netflix',
    TITLE.synopsis,
    /Starring\s+Ben Whishaw/,
    /Directed by\s+Paul King/,
  ])('shows %s', async text => {
    await renderDetail(TITLE);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('opens from the cache while the server has not answered', async () => {
    await renderDetail(TITLE, {
      configureBackend: backend =>
        backend.setHandler(TITLE_PATH, () => new Promise(() => undefined)),
    });

    expect(screen.getByText(TITLE.synopsis)).toBeOnTheScreen();
  });

  test("replaces the cached title with the server's", async () => {
    await renderDetail(TITLE, {cachedTitles: [{...TITLE, services: ['hulu']}]});

    expect(await screen.findByText('Netflix')).toBeOnTheScreen();
  });

  test('opens from the cache after an offline restart', async () => {
    const {storage} = await renderDetail(TITLE, {cachedTitles: []});
    screen.unmount();

    await renderDetail(TITLE, {storage, isOnline: false});

    expect(screen.getByText(TITLE.synopsis)).toBeOnTheScreen();
  });

  test('a service with a watch link opens it', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await renderDetail({
      ...TITLE,
      watchLinks: [{service: 'netflix', url: 'https://watch.test/bear'}],
    });

    await pressControl('Watch on Netflix', 'link');

    expect(Linking.openURL).toHaveBeenCalledWith('https://watch.test/bear');
  });

  test("says when the title is on none of the viewer's services", async () => {
    await renderDetail(TITLE, {data: createUserData({}, {services: ['hulu']})});

    expect(screen.getByText('Not on your services')).toBeOnTheScreen();
  });

  test('a similar title opens its own detail', async () => {
    await renderDetail(TITLE, {titles: [TITLE, createTitle({id: 'chef', name: 'Chef'})]});

    await pressControl('Chef, 2017');

    expect(await screen.findByRole('heading', {name: 'Chef'})).toBeOnTheScreen();
  });

  test("Share sends the title's landing page", async () => {
    const {adapters} = await renderDetail(TITLE);

    await pressControl('Share');

    expect(adapters.shareSheet.shareLink).toHaveBeenCalledWith(
      expect.stringContaining('Paddington 2'),
      'https://api.test/title/movie/bear',
    );
  });
});

describe('actions', () => {
  test('a double tap on "Add to tonight" makes one swipe and one queue item', async () => {
    const {readStoredData} = await renderDetail(TITLE);

    await pressControl('Add to tonight');
    await pressControl(/^Added to tonight/);

    expect(await readStoredData()).toMatchObject({
      swipes: [{titleId: 'bear', direction: 'right', source: 'rail'}],
      queue: [{titleId: 'bear'}],
    });
  });

  test('a later tap removes the title from the queue', async () => {
    const {readStoredData} = await renderDetail(TITLE);
    await pressControl('Add to tonight');
    await advanceTime(1000);

    await pressControl(/^Added to tonight/);

    expect((await readStoredData()).queue).toEqual([]);
  });

  test('"Watched" marks the title', async () => {
    const {readStoredData} = await renderDetail(TITLE);

    await pressControl('Watched');

    expect((await readStoredData()).watched).toMatchObject([{titleId: 'bear'}]);
  });

  test('unmarking a watched title removes its rating', async () => {
    const {readStoredData} = await renderDetail(TITLE, {
      data: rateTitle(createUserData(), TITLE, 5, new Date()),
    });

    await pressControl(/Mark as not watched/);

    expect(await readStoredData()).toMatchObject({watched: [], ratings: []});
  });

  test('Undo after unmarking restores the mark, the rating and the weights', async () => {
    const data = rateTitle(createUserData(), TITLE, 5, new Date(2026, 5, 1));
    const {readStoredData} = await renderDetail(TITLE, {data});
    await pressControl(/Mark as not watched/);

    await pressControl('Undo');

    expect(await readStoredData()).toEqual(data);
  });

  test('rate 5, then 2: only the 2 counts', async () => {
    const {readStoredData} = await renderDetail(TITLE);

    await pressControl('5 stars', 'radio');
    await pressControl('2 stars', 'radio');

    expect(await readStoredData()).toMatchObject({
      ratings: [{stars: 2}],
      tasteProfile: {genreWeights: {Family: -0.5, Comedy: -0.5}},
    });
  });

  test('"Not for me" hides the title', async () => {
    const {readStoredData} = await renderDetail(TITLE);

    await pressControl('Not for me');

    expect((await readStoredData()).hidden).toMatchObject([{titleId: 'bear'}]);
  });

  test('Undo reverses "Not for me"', async () => {
    const {readStoredData} = await renderDetail(TITLE);
    await pressControl('Not for me');

    await pressControl('Undo');

    expect((await readStoredData()).hidden).toEqual([]);
  });
});

describe('Ask about this', () => {
  async function sendQuestion(text: string) {
    fireEvent.changeText(screen.getByLabelText('Your question'), text);
    await pressControl('Send question');
  }

  test('a suggested question shows its answer', async () => {
    await renderDetail(TITLE);

    await pressControl('Is it scary?');

    expect(await screen.findByText('A canned answer.')).toBeOnTheScreen();
  });

  test('the request carries the question and the taste profile', async () => {
    const {backend} = await renderDetail(TITLE, {
      data: rateTitle(createUserData(), TITLE, 5, new Date()),
    });

    await sendQuestion(' Does the dog die? ');

    expect(backend.getRequests('/ai/ask')).toMatchObject([
      {
        body: {
          titleId: 'bear',
          question: 'Does the dog die?',
          tasteProfile: {likedTitleIds: ['bear']},
        },
      },
    ]);
  });

  test('the input stops at 300 characters', async () => {
    await renderDetail(TITLE);
    fireEvent.changeText(screen.getByLabelText('Your question'), 'a'.repeat(299));

    await userEvent.type(screen.getByLabelText('Your question'), 'bc');

    expect(screen.getByText('300/300')).toBeOnTheScreen();
  });

  test('offline, it shows the offline message and keeps the input', async () => {
    await renderDetail(TITLE);
    await setOnline(false);

    await sendQuestion('Is it long?');

    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Is it long?');
  });

  test('"Try again" resends a failed question', async () => {
    const {backend} = await renderDetail(TITLE);
    backend.setHandler('/ai/ask', createServerError);
    await sendQuestion('Is it long?');
    await screen.findByText("Couldn't get picks right now");
    backend.setHandler('/ai/ask', null);

    await pressControl('Try again');

    expect(await screen.findByText('A canned answer.')).toBeOnTheScreen();
  });
});
