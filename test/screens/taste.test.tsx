import {fireEvent, screen, within} from '@testing-library/react-native';

import type {Swipe} from '../../src/domain/records';
import {recordSwipe} from '../../src/domain/swipes';
import {rateTitle} from '../../src/domain/library';
import {getImageBlurStates, getTitleLink} from '../support/detailFlows';
import {createSwipe, createTitle, createUserData} from '../support/factories';
import {
  advanceTime,
  openLink,
  pressControl,
  renderApp,
  setOnline,
  STUB_TITLES,
} from '../support/renderApp';
import {createServerError} from '../support/titleLists';

const PERSONA_PATH = '/ai/persona';
const ARCHETYPE = 'The Gentle Dreamer';
const PASSED_SWIPE: Partial<Swipe> = {direction: 'left', genres: ['Horror'], decisionMs: 9000};

/** Three quick saves of family comedies, then slow passes on horror. */
function createSwipedData(swipeCount: number, personaSwipeCount = 0) {
  const data = createUserData();
  const tasteProfile = {
    ...data.tasteProfile,
    personaSwipeCount,
    archetype: personaSwipeCount > 0 ? 'The Tender Soul' : '',
  };
  return Array.from({length: swipeCount}, (_, index) =>
    createSwipe({titleId: `stub-${index + 1}`, ...(index >= 3 && PASSED_SWIPE)}),
  ).reduce(recordSwipe, {...data, tasteProfile});
}

async function renderTaste(
  options: Parameters<typeof renderApp>[0] = {data: createSwipedData(10)},
) {
  const app = await renderApp(options);
  await setOnline(options.isOnline ?? true);
  await pressControl('Taste', 'tab');
  await advanceTime(0);
  return app;
}

async function addSwipe() {
  await openLink(getTitleLink(STUB_TITLES[15]));
  await pressControl('Add to tonight');
  await pressControl('Back');
  await advanceTime(1000);
}

describe('under 10 swipes', () => {
  test('the rings are locked, with the progress so far', async () => {
    await renderTaste({data: createSwipedData(9)});

    expect(screen.getByText('Swipe more to unlock')).toBeOnTheScreen();
    expect(screen.getAllByRole('img', {name: /locked$/})).toHaveLength(3);
    expect(screen.getByRole('progressbar', {name: '9 of 10 swipes'})).toBeOnTheScreen();
  });

  test('the main action opens a vibe check', async () => {
    await renderTaste({});

    await pressControl('Start a vibe check');

    expect(await screen.findByRole('button', {name: 'Show my five'})).toBeOnTheScreen();
  });
});

describe('summary', () => {
  test.each([
    'Exploration: 67 out of 100',
    'Archetype match: 88 out of 100',
    'Conviction: 30 out of 100',
  ])('a screen reader hears "%s"', async name => {
    await renderTaste();

    expect(await screen.findByRole('img', {name})).toBeOnTheScreen();
  });

  test.each([
    ['pass rate', '70%'],
    ['most active hour', '6 pm'],
    ['top genre', 'Comedy'],
  ])('shows the %s', async (_description, text) => {
    await renderTaste();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('opens from storage after an offline restart', async () => {
    const {storage} = await renderTaste();
    await screen.findByText(ARCHETYPE);
    screen.unmount();

    await renderTaste({storage, isOnline: false});

    expect(screen.getByText(ARCHETYPE)).toBeOnTheScreen();
    expect(screen.getByText('A canned persona.')).toBeOnTheScreen();
  });

  test('blind mode blurs a liked title that was rated but never saved', async () => {
    const title = createTitle();
    await renderTaste({
      data: rateTitle(createUserData({}, {blindMode: true}), title, 5, new Date()),
      titles: [title],
    });

    expect(getImageBlurStates()).not.toContain(false);
  });
});

describe('persona', () => {
  test.each([
    [9, 0],
    [19, 10],
  ])(
    'is rewritten by the swipe after %d, when last written at %d',
    async (swipeCount, personaSwipeCount) => {
      await renderTaste({data: createSwipedData(swipeCount, personaSwipeCount)});

      await addSwipe();

      expect(await screen.findByText(ARCHETYPE)).toBeOnTheScreen();
    },
  );

  test('is not rewritten by the ninth new swipe', async () => {
    const {backend} = await renderTaste({data: createSwipedData(18, 10)});

    await addSwipe();

    expect(backend.getRequests(PERSONA_PATH)).toEqual([]);
  });

  test('missed offline, is written on reconnecting', async () => {
    await renderTaste({data: createSwipedData(10), isOnline: false});
    await screen.findByText(/updates when you reconnect/);

    await setOnline(true);

    expect(await screen.findByText(ARCHETYPE)).toBeOnTheScreen();
  });

  test('shows a placeholder while pending', async () => {
    await renderTaste({
      data: createSwipedData(10),
      configureBackend: backend =>
        backend.setHandler(PERSONA_PATH, () => new Promise(() => undefined)),
    });

    expect(screen.getByRole('progressbar', {name: 'Finding your taste twin'})).toBeOnTheScreen();
  });

  test('can be requested again after a failure', async () => {
    const {backend} = await renderTaste({
      data: createSwipedData(10),
      configureBackend: fake => fake.setHandler(PERSONA_PATH, createServerError),
    });
    backend.setHandler(PERSONA_PATH, null);

    await pressControl('Try again');

    expect(await screen.findByText(ARCHETYPE)).toBeOnTheScreen();
  });
});

describe('Share card', () => {
  async function loadPosters(count: number) {
    const options = {includeHiddenElements: true};
    const images = within(screen.getByTestId('share-card', options)).getAllByTestId(
      'image',
      options,
    );
    images.slice(0, count).forEach(image => fireEvent(image, 'load'));
    await advanceTime(1000);
  }

  test('captures nothing while a poster is loading', async () => {
    const {adapters} = await renderTaste();
    await pressControl('Share card');

    await loadPosters(2);

    expect(adapters.captureView).not.toHaveBeenCalled();
  });

  test('shares one 1080x1920 image once the posters have loaded', async () => {
    const {adapters} = await renderTaste();
    await pressControl('Share card');

    await loadPosters(3);
    await advanceTime(20_000);

    expect(adapters.captureView).toHaveBeenCalledWith(expect.anything(), 1080, 1920);
    expect(adapters.shareSheet.shareImage.mock.calls).toEqual([['data:image/png;base64,AAAA']]);
  });

  test('a stalled poster delays the capture by 10 seconds at most', async () => {
    const {adapters} = await renderTaste();
    await pressControl('Share card');

    await advanceTime(10_000);

    expect(adapters.shareSheet.shareImage).toHaveBeenCalled();
  });

  test('reports a failed capture', async () => {
    const {adapters} = await renderTaste();
    adapters.captureView.mockRejectedValue(new Error('Out of memory'));
    await pressControl('Share card');

    await loadPosters(3);

    expect(await screen.findByText('Couldn’t share your card')).toBeOnTheScreen();
  });
});
