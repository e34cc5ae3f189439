import {fireEvent, screen} from '@testing-library/react-native';

import {createUserData} from '../support/factories';
import {advanceTime, pressControl, renderApp, setOnline, STUB_TITLES} from '../support/renderApp';
import {createServerError, getListedNames} from '../support/titleLists';

const RESULTS = 'Search results';
const SEARCH_PATH = '/titles/search';

async function openSearch(options) {
  const app = await renderApp(options);
  await pressControl('Search', 'tab');
  await advanceTime(100);
  return app;
}

function typeText(text) {
  fireEvent.changeText(screen.getByPlaceholderText('Movies, series or people'), text);
}

async function searchFor(text) {
  typeText(text);
  await advanceTime(300);
  await advanceTime(100);
}

async function pressAndSettle(name, role) {
  await pressControl(name, role);
  await advanceTime(300);
  await advanceTime(100);
}

test('shows trending titles while the field is empty', async () => {
  await openSearch();

  expect(getListedNames('Trending now')[0]).toBe('Paddington 2');
});

test('sends one request for a burst of keystrokes', async () => {
  const {backend} = await openSearch();

  typeText('c');
  await advanceTime(100);
  await searchFor('chef ');

  expect(backend.getRequests(SEARCH_PATH).map(request => request.query.q)).toEqual(['chef']);
});

test('keeps the previous results until the next ones arrive', async () => {
  const {backend} = await openSearch();
  await searchFor('chef');
  backend.setHandler(SEARCH_PATH, () => new Promise(() => undefined));

  await searchFor('rocky');

  expect(getListedNames(RESULTS)).toEqual(['Chef']);
});

test('a new search does not show the results of a cleared one', async () => {
  const {backend} = await openSearch();
  await searchFor('chef');
  await pressAndSettle('Clear search');
  backend.setHandler(SEARCH_PATH, () => new Promise(() => undefined));

  await searchFor('rocky');

  expect(getListedNames(RESULTS)).toEqual([]);
});

test('"Series" leaves out movies', async () => {
  await openSearch();
  await searchFor('ar');

  await pressAndSettle('Series', 'radio');

  expect(getListedNames(RESULTS)).toEqual(['The Bear', 'Dark']);
});

test('says "No titles found" when nothing matches', async () => {
  await openSearch();

  await searchFor('zzz');

  expect(screen.getByText('No titles found')).toBeOnTheScreen();
});

test('finds a watched title', async () => {
  await openSearch({data: createUserData({watched: [{titleId: STUB_TITLES[0].id, markedAt: 0}]})});

  await searchFor('paddington');

  expect(getListedNames(RESULTS)).toEqual(['Paddington 2']);
});

describe('with one service', () => {
  const data = createUserData({}, {services: ['netflix']});

  test('lists only its titles, and says how few', async () => {
    await openSearch({data});

    await searchFor('ar');

    expect(getListedNames(RESULTS)).toEqual(['Dark']);
    expect(screen.getByText('Only 1 on your services')).toBeOnTheScreen();
  });

  test.each([true, false])('"Show all" finds a title elsewhere (online: %s)', async isOnline => {
    await openSearch({data, isOnline});
    await searchFor('rocky');

    await pressAndSettle('Show all');

    expect(getListedNames(RESULTS)).toEqual(['Rocky']);
  });

  test('the filter returns for the next search', async () => {
    await openSearch({data});
    await searchFor('rocky');
    await pressAndSettle('Show all');
    await pressAndSettle('Clear search');

    await searchFor('ar');

    expect(getListedNames(RESULTS)).toEqual(['Dark']);
  });
});

describe('recent searches', () => {
  test('record the query of an opened result, and no partial query', async () => {
    const {readStoredData} = await openSearch();
    await searchFor('ch');
    await searchFor('chef');

    await pressControl('Chef, 2014');

    expect((await readStoredData()).recentSearches).toEqual(['chef']);
  });

  test('run again on a tap', async () => {
    await openSearch({data: createUserData({recentSearches: ['rocky']})});

    await pressAndSettle('rocky');

    expect(getListedNames(RESULTS)).toEqual(['Rocky']);
  });

  test('can be cleared', async () => {
    const {readStoredData} = await openSearch({data: createUserData({recentSearches: ['rocky']})});

    await pressControl('Clear recent searches');

    expect((await readStoredData()).recentSearches).toEqual([]);
  });
});

describe('without the server', () => {
  test('searches the cached titles offline, and says so', async () => {
    await openSearch({isOnline: false});

    await searchFor('amelie');

    expect(getListedNames(RESULTS)).toEqual(['Amélie']);
    expect(screen.getByText(/You’re offline. Searching/)).toBeOnTheScreen();
  });

  test.each([
    ['an error', createServerError],
    ['a malformed reply', () => ({status: 200, body: '<html>'})],
  ])('searches the cached titles after %s, and says so', async (_description, handler) => {
    await openSearch({configureBackend: backend => backend.setHandler(SEARCH_PATH, handler)});

    await searchFor('amelie');
    await advanceTime(100);

    expect(getListedNames(RESULTS)).toEqual(['Amélie']);
    expect(screen.getByText(/Search isn’t responding/)).toBeOnTheScreen();
  });

  test('asks the server on reconnecting', async () => {
    await openSearch({isOnline: false, cachedTitles: []});
    await searchFor('chef');

    await setOnline(true);
    await advanceTime(100);

    expect(getListedNames(RESULTS)).toEqual(['Chef']);
  });
});
