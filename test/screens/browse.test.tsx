import {act, screen} from '@testing-library/react-native';
import {Dimensions, StyleSheet} from 'react-native';

import {advanceTime, pressControl, renderApp, STUB_TITLES} from '../support/renderApp';
import {
  createListResponse,
  createServerError,
  getListedNames,
  reachListEnd,
} from '../support/titleLists';

const TRENDING = 'Trending this week';

function respondWithPage({query}) {
  return query.page === 1
    ? createListResponse(STUB_TITLES.slice(0, 10), 2)
    : createListResponse(STUB_TITLES.slice(10, 12));
}

async function openGrid(heading, configureBackend) {
  const app = await renderApp({configureBackend});
  await pressControl(`See all: ${heading}`);
  await advanceTime(100);
  return app;
}

function openPagedGrid() {
  return openGrid(TRENDING, backend => backend.setHandler('/titles/trending', respondWithPage));
}

test('"See all" lists every title of the genre, best first', async () => {
  await openGrid('Comedy');

  expect(getListedNames('Comedy')).toEqual([
    'Paddington 2',
    'Amélie',
    'Ted Lasso',
    'Chef',
    'Knives Out',
    'The Bear',
  ]);
});

test('appends the next page at the end of the grid', async () => {
  await openPagedGrid();

  await reachListEnd(TRENDING);

  expect(getListedNames(TRENDING)).toHaveLength(12);
});

test('a failed page keeps the titles and can be retried', async () => {
  const {backend} = await openPagedGrid();
  backend.setHandler('/titles/trending', createServerError);
  await reachListEnd(TRENDING);
  expect(screen.getByText('Couldn’t load more')).toBeOnTheScreen();
  backend.setHandler('/titles/trending', respondWithPage);

  await pressControl('Try again');
  await advanceTime(100);

  expect(getListedNames(TRENDING)).toHaveLength(12);
});

test('an open grid changes to two columns when the text becomes large', async () => {
  const initialWindow = Dimensions.get('window');
  await openGrid('Comedy');

  await act(async () => Dimensions.set({window: {...initialWindow, width: 390, fontScale: 2}}));
  const tileStyle = screen.getByRole('button', {name: /^Chef/}).props.style;
  await act(async () => Dimensions.set({window: initialWindow}));

  expect(StyleSheet.flatten(tileStyle).width).toBe((390 - 2 * 16 - 8) / 2);
});
