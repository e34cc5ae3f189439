import {fireEvent, screen, userEvent} from '@testing-library/react-native';

import {createErrorResponse} from '../../dev/stubBackend/responses';
import {submitVibeCheck} from '../support/deckFlows';
import {advanceTime, pressControl, renderApp, setOnline} from '../support/renderApp';

async function openVibeCheck(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressControl('Vibe check');
  await pressControl('Cozy', 'radio');
  return app;
}

function adjustEnergy(actionName: string) {
  fireEvent(screen.getByLabelText('Energy'), 'accessibilityAction', {nativeEvent: {actionName}});
}

const getRecentField = () => screen.getByLabelText('Seen anything lately?');

test('the request carries every field of the form', async () => {
  const {backend} = await openVibeCheck();
  fireEvent(screen.getByTestId('energy-slider', {includeHiddenElements: true}), 'valueChange', 5);
  await pressControl('Movie', 'radio');
  await pressControl('Under 90 min', 'radio');
  fireEvent.changeText(getRecentField(), 'loved Coco ');

  await pressControl('Show my five');

  expect(backend.getRequests('/ai/picks')).toMatchObject([
    {
      body: {
        energy: 5,
        mood: 'cozy',
        kind: 'movie',
        maxRuntimeMinutes: 89,
        recentText: 'loved Coco',
      },
    },
  ]);
});

test('a screen reader adjusts the energy, which stops at 1', async () => {
  await openVibeCheck();

  ['decrement', 'decrement', 'decrement'].forEach(adjustEnergy);

  expect(screen.getByLabelText('Energy')).toHaveAccessibilityValue({
    now: 1,
    text: '1 · Half asleep',
  });
});

test('switching to Series drops a length that only suits movies', async () => {
  await openVibeCheck();
  await pressControl('Under 2 h', 'radio');

  await pressControl('Series', 'radio');

  expect(screen.getByRole('radio', {name: 'Any length'})).toBeChecked();
});

test('the recent titles stop at 200 characters', async () => {
  await openVibeCheck();
  fireEvent.changeText(getRecentField(), 'a'.repeat(199));

  await userEvent.type(getRecentField(), 'bcd');

  expect(screen.getByText('200/200')).toBeOnTheScreen();
});

test('submitting without a mood asks for one and sends nothing', async () => {
  const {backend} = await renderApp();
  await pressControl('Vibe check');

  await pressControl('Show my five');

  expect(screen.getByText('Choose a mood first')).toBeOnTheScreen();
  expect(backend.getRequests('/ai/picks')).toEqual([]);
});

test('a successful request is stored as a vibe session', async () => {
  const {readStoredData} = await renderApp();

  await submitVibeCheck();

  const {vibeSessions} = await readStoredData();
  expect(vibeSessions).toMatchObject([{mood: 'cozy', energy: 3}]);
  expect(vibeSessions[0].picks.map(pick => pick.fit)).toEqual([94, 91, 88, 85, 82]);
});

test('a double tap sends one request', async () => {
  const {backend} = await openVibeCheck();
  const button = screen.getByRole('button', {name: 'Show my five'});

  await userEvent.press(button);
  await userEvent.press(button);

  expect(backend.getRequests('/ai/picks')).toHaveLength(1);
});

test.each([
  ['a server error', createErrorResponse(500, 'internal')],
  ['a malformed reply', {status: 200, body: {picks: 'none'}}],
])('%s shows the message beside the kept input and stores nothing', async (_name, response) => {
  const {backend, readStoredData} = await openVibeCheck();
  backend.setHandler('/ai/picks', () => response);
  fireEvent.changeText(getRecentField(), 'loved Coco');

  await pressControl('Show my five');

  expect(await screen.findByText("Couldn't get picks right now")).toBeOnTheScreen();
  expect(getRecentField()).toHaveDisplayValue('loved Coco');
  expect((await readStoredData()).vibeSessions).toEqual([]);
});

test('the same form succeeds after reconnecting', async () => {
  await openVibeCheck({isOnline: false});
  await pressControl('Show my five');
  await screen.findByText("You're offline — try again when connected");

  await setOnline(true);
  await pressControl('Show my five');

  expect(await screen.findByText('Cozy · 1 of 5')).toBeOnTheScreen();
});

test('a reply that arrives after leaving the form opens no deck', async () => {
  const {backend} = await openVibeCheck();
  backend.setHandler(
    '/ai/picks',
    () =>
      new Promise(resolve =>
        setTimeout(resolve, 2000, {status: 200, body: {picks: [], titles: []}}),
      ),
  );
  await pressControl('Show my five');
  await pressControl('Back');

  await advanceTime(3000);

  expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
});
