import {screen} from '@testing-library/react-native';

import {createErrorResponse, createStubResponse} from '../../dev/stubBackend/responses';
import {getTopCardName, openDeck, pressButtons, submitVibeCheck} from '../support/deckFlows';
import {createSwipe, createUserData} from '../support/factories';
import {pressControl, renderApp, setOnline, STUB_TITLES} from '../support/renderApp';

const DAY_MS = 24 * 60 * 60 * 1000;
const FIVE_PASSES = Array(5).fill('Pass');
const [paddington, amelie, totoro] = STUB_TITLES;

describe('the end of the deck', () => {
  test('lists the saved titles', async () => {
    await openDeck();

    await pressButtons('Save', 'Pass', 'Save', 'Pass', 'Pass');

    expect(screen.getByText('2 saved for tonight')).toBeOnTheScreen();
    expect(screen.getByText('Paddington 2 · My Neighbor Totoro')).toBeOnTheScreen();
  });

  test('leads to the queue', async () => {
    await openDeck();

    await pressButtons('Save', ...FIVE_PASSES.slice(1), 'Go to queue');

    expect(screen.getByRole('button', {name: 'Pick this one: Paddington 2'})).toBeOnTheScreen();
  });

  test('requests the next five right after the last swipe, and reflects it', async () => {
    const {backend} = await openDeck();
    await pressButtons(...FIVE_PASSES.slice(1));

    await pressControl('Save');

    expect(backend.getRequests('/ai/picks').slice(1)).toMatchObject([
      {body: {tasteProfile: {likedTitleIds: [STUB_TITLES[4].id]}}},
    ]);
  });

  test('"Five more" uses the picks that are already loaded', async () => {
    await openDeck();
    await pressButtons(...FIVE_PASSES);
    await setOnline(false);

    await pressButtons('Five more');

    expect(getTopCardName()).toBe('Interstellar');
  });

  test('changing the last swipe requests the next five again', async () => {
    const {backend} = await openDeck();

    await pressButtons(...FIVE_PASSES, 'Undo', 'Save');

    expect(backend.getRequests('/ai/picks').at(-1)).toMatchObject({
      body: {tasteProfile: {likedTitleIds: [STUB_TITLES[4].id]}},
    });
  });

  test('"Five more" can be retried after a failure', async () => {
    const {backend} = await openDeck();
    backend.setHandler('/ai/picks', () => createErrorResponse(500, 'internal'));
    await pressButtons(...FIVE_PASSES, 'Five more');
    await screen.findByText("Couldn't get picks right now");

    backend.setHandler('/ai/picks', null);
    await pressButtons('Try again');

    expect(screen.getByText('Cozy · 1 of 5')).toBeOnTheScreen();
  });
});

describe('exclusions', () => {
  test('a reply that ignores them is filtered on the phone', async () => {
    const data = createUserData({
      watched: [{titleId: paddington.id, markedAt: 0}],
      swipes: [createSwipe({titleId: amelie.id, direction: 'left'})],
    });

    await openDeck({
      data,
      configureBackend: backend =>
        backend.setHandler('/ai/picks', request =>
          createStubResponse(STUB_TITLES, {...request, body: {}}),
        ),
    });

    expect(screen.getByText('Cozy · 1 of 3')).toBeOnTheScreen();
    expect(getTopCardName()).toBe(totoro.name);
  });

  test('a title passed more than 30 days ago returns', async () => {
    const swipe = createSwipe({
      titleId: paddington.id,
      direction: 'left',
      createdAt: Date.now() - 31 * DAY_MS,
    });

    await openDeck({data: createUserData({swipes: [swipe]})});

    expect(getTopCardName()).toBe(paddington.name);
  });
});

describe('a short deck', () => {
  test('says how many titles are on the services', async () => {
    await openDeck({data: createUserData({}, {services: ['apple']})});

    expect(screen.getByText('Only 2 on your services')).toBeOnTheScreen();
  });

  test('names the services when none has a title', async () => {
    await renderApp({data: createUserData({}, {services: ['starz']})});

    await submitVibeCheck();

    expect(await screen.findByRole('button', {name: 'Change services'})).toBeOnTheScreen();
  });

  test('loads again after a service is added in Settings', async () => {
    await renderApp({data: createUserData({}, {services: ['starz']})});
    await submitVibeCheck();

    await pressButtons('Change services', /^Your services/);
    await pressControl('Apple TV', 'checkbox');
    await pressButtons('Done', 'Back');

    expect(screen.getByText('Cozy · 1 of 2')).toBeOnTheScreen();
  });

  test('drops the length limit in one tap when it is empty', async () => {
    const {backend} = await renderApp();
    backend.setHandler('/ai/picks', request =>
      createStubResponse('maxRuntimeMinutes' in request.body ? [] : STUB_TITLES, request),
    );
    await pressControl('Vibe check');
    await pressControl('Cozy', 'radio');
    await pressControl('Under 90 min', 'radio');

    await pressButtons('Show my five', 'Allow any length');

    expect(screen.getByText('Cozy · 1 of 5')).toBeOnTheScreen();
  });
});
