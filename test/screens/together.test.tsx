import {act, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

import {getTopCardName, pressButtons} from '../support/deckFlows';
import {createUserData} from '../support/factories';
import {pressControl, renderApp, STUB_TITLES} from '../support/renderApp';

const OWNER_TURN = ['Start swiping', 'Save', 'Pass', 'Save', 'Pass', 'Pass'];
const MATCHING_TURN = ['I’m the guest', 'Save', 'Save', 'Pass', 'Pass', 'Pass'];
const OPPOSING_TURN = ['I’m the guest', 'Pass', 'Save', 'Pass', 'Pass', 'Pass'];

async function enterMoods(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressControl('Pick together');
  await pressControl('Cozy', 'radio');
  await pressControl('Next');
  await pressControl('Scary', 'radio');
  return app;
}

async function startRound(options?: Parameters<typeof renderApp>[0]) {
  const app = await enterMoods(options);
  await pressButtons('Show our five');
  return app;
}

test('the request carries both moods', async () => {
  const {backend} = await startRound();

  expect(backend.getRequests('/ai/picks')).toMatchObject([
    {body: {mood: 'cozy', energy: 3, guest: {mood: 'scary', energy: 3}}},
  ]);
});

test("Back on the guest's step returns to the owner's mood", async () => {
  await enterMoods();

  await pressControl('Back');

  expect(screen.getByRole('radio', {name: 'Cozy'})).toBeChecked();
});

test("Android's back button on the guest's step returns to the owner's mood", async () => {
  await renderApp();
  await pressControl('Pick together');
  await pressControl('Cozy', 'radio');
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressControl('Next');

  await act(async () => addListener.mock.lastCall[1]());
  platform.restore();

  expect(screen.getByRole('radio', {name: 'Cozy'})).toBeChecked();
});

test("offline, the message shows beside the guest's kept mood", async () => {
  await startRound({isOnline: false});

  expect(screen.getByText("You're offline — try again when connected")).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Scary'})).toBeChecked();
});

test('the guest starts at the first card and cannot undo the first turn', async () => {
  await startRound();

  await pressButtons(...OWNER_TURN, 'I’m the guest');

  expect(getTopCardName()).toBe('Paddington 2');
  expect(screen.getByRole('button', {name: 'Undo'})).toBeDisabled();
});

test("in blind mode, the first person's saves reveal no poster to the guest", async () => {
  await startRound({data: createUserData({}, {blindMode: true})});

  await pressButtons(...OWNER_TURN, 'I’m the guest');

  const images = screen.getAllByTestId('image', {includeHiddenElements: true});
  expect(images.filter(image => image.props.blurRadius === 0).length).toBe(0);
});

test('a tap on a card shows its synopsis, with no control that changes data', async () => {
  await startRound();

  await pressButtons('Start swiping', /% fit$/);

  expect(screen.getByText(STUB_TITLES[0].synopsis)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Add to tonight'})).not.toBeOnTheScreen();
});

test('a whole round changes no stored record', async () => {
  const {readStoredData} = await startRound();

  await pressButtons(...OWNER_TURN, ...MATCHING_TURN);

  expect(screen.getByText('It’s a match')).toBeOnTheScreen();
  expect(await readStoredData()).toEqual(createUserData());
});

test('only the titles that both saved go to the queue', async () => {
  await startRound();

  await pressButtons(...OWNER_TURN, ...MATCHING_TURN, 'Add to tonight');

  expect(screen.getByText('1 saved · clears at midnight')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Pick this one: Paddington 2'})).toBeOnTheScreen();
});

describe('without a match', () => {
  test('"Five more" deals new titles', async () => {
    await startRound();

    await pressButtons(...OWNER_TURN, ...OPPOSING_TURN, 'Five more', 'Start swiping');

    expect(getTopCardName()).toBe('Interstellar');
  });

  test('"Change moods" returns to the filled form', async () => {
    await startRound();

    await pressButtons(...OWNER_TURN, ...OPPOSING_TURN, 'Change moods', 'Next');

    expect(screen.getByRole('radio', {name: 'Scary'})).toBeChecked();
  });

  test(`"Meet halfway" queues what either saved, and leaves the owner's taste alone`, async () => {
    const {readStoredData} = await startRound();

    await pressButtons(...OWNER_TURN, ...OPPOSING_TURN, 'Meet halfway', 'Add to tonight');

    const {queue, swipes, tasteProfile} = await readStoredData();
    expect(queue.map(item => item.titleId)).toEqual(STUB_TITLES.slice(0, 3).map(title => title.id));
    expect([swipes, tasteProfile.genreWeights]).toEqual([[], {}]);
  });
});
