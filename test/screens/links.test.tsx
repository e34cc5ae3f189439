import {screen} from '@testing-library/react-native';

import {OFFLINE_MESSAGE} from '../../src/services/apiError';
import {getTitleLink, renderDetail} from '../support/detailFlows';
import {createTitle, createUserData} from '../support/factories';
import {openLink, pressControl, renderApp, setOnline} from '../support/renderApp';

const TITLE = createTitle({id: 'bear', name: 'Paddington 2'});
const OTHER_TITLE = createTitle({id: 'chef', name: 'Chef'});
const titles = [TITLE, OTHER_TITLE];

function findHeading(name: string) {
  return screen.findByRole('heading', {name});
}

test.each([getTitleLink(TITLE), 'https://api.test/title/movie/bear'])(
  '%s opens the title on a cold start',
  async initialUrl => {
    await renderApp({titles, cachedTitles: [], initialUrl});

    expect(await findHeading(TITLE.name)).toBeOnTheScreen();
  },
);

test('a link opens the title on a warm start', async () => {
  await renderApp({titles});

  await openLink(getTitleLink(TITLE));

  expect(await findHeading(TITLE.name)).toBeOnTheScreen();
});

test("a link over another title's detail drops that title's answer", async () => {
  await renderDetail(TITLE, {titles});
  await pressControl('Is it scary?');
  await screen.findByText('A canned answer.');

  await openLink(getTitleLink(OTHER_TITLE));

  await findHeading(OTHER_TITLE.name);
  expect(screen.queryByText('A canned answer.')).toBeNull();
});

test('Back after a cold start leads to Home', async () => {
  await renderDetail(TITLE);

  await pressControl('Back');

  expect(await screen.findByRole('tab', {name: 'Home', selected: true})).toBeOnTheScreen();
});

test('a link works before onboarding, and Back leads to onboarding', async () => {
  await renderDetail(TITLE, {data: createUserData({}, {onboarded: false}), cachedTitles: []});

  await pressControl('Back');

  expect(await screen.findByRole('button', {name: 'Skip'})).toBeOnTheScreen();
});

test.each([
  ['an unknown id', 'duskreel://title/movie/unknown'],
  ['an unknown kind', 'duskreel://title/podcast/bear'],
  ['the wrong kind', 'duskreel://title/series/bear'],
])('a link with %s shows "Title unavailable"', async (_description, initialUrl) => {
  await renderApp({titles, initialUrl});

  expect(await screen.findByText('Title unavailable')).toBeOnTheScreen();
});

test('a link to an uncached title shows the offline message, then loads on reconnecting', async () => {
  await renderApp({titles, cachedTitles: [], initialUrl: getTitleLink(TITLE), isOnline: false});
  await screen.findByText(OFFLINE_MESSAGE);

  await setOnline(true);

  expect(await findHeading(TITLE.name)).toBeOnTheScreen();
});
