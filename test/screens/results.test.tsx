import {screen} from '@testing-library/react-native';

import {createUserData} from '../support/factories';
import {advanceTime, pressControl, renderApp, STUB_TITLES} from '../support/renderApp';
import {createListResponse, getListedNames, reachListEnd} from '../support/titleLists';

const [paddington] = STUB_TITLES;

async function openResults(options) {
  const app = await renderApp(options);
  await pressControl('Cozy');
  await advanceTime(100);
  return app;
}

test('presents the best fit first, with its reason', async () => {
  await openResults();

  expect(screen.getByRole('heading', {name: 'Paddington 2'})).toBeOnTheScreen();
  expect(screen.getByText('A canned reason to watch Paddington 2.')).toBeOnTheScreen();
});

test('gives a reason in each row', async () => {
  await openResults();

  expect(screen.getByText('A canned reason to watch Amélie.')).toBeOnTheScreen();
});

test('the next pick replaces a watched winner', async () => {
  await openResults({data: createUserData({watched: [{titleId: paddington.id, markedAt: 0}]})});

  expect(getListedNames('Cozy picks')[0]).toBe('Amélie');
});

test('a double tap on "Add to tonight" queues the winner once', async () => {
  const {readStoredData} = await openResults();

  await pressControl(/to tonight/);
  await pressControl(/to tonight/);

  expect((await readStoredData()).queue).toMatchObject([{titleId: paddington.id}]);
});

test('requests the next page at the end of the list', async () => {
  const {backend} = await openResults({
    configureBackend: fake =>
      fake.setHandler('/titles', ({query}) => createListResponse(STUB_TITLES, query.page + 1)),
  });

  await reachListEnd('Cozy picks');

  expect(backend.getRequests('/titles').at(-1).query).toMatchObject({mood: 'cozy', page: 2});
});

test("says when few picks are on the viewer's services", async () => {
  await openResults({data: createUserData({}, {services: ['apple']})});

  expect(getListedNames('Cozy picks')).toEqual(['Ted Lasso', 'Severance']);
  expect(screen.getByText('Only 2 on your services')).toBeOnTheScreen();
});

test('offers to change the filters when nothing matches', async () => {
  await openResults({data: createUserData({}, {services: ['starz']})});

  expect(screen.getByText('Only 0 on your services')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Change filters'})).toBeOnTheScreen();
});

test('shows cached picks with their reasons after an offline restart', async () => {
  const {storage} = await openResults();
  screen.unmount();

  await openResults({storage, isOnline: false});

  expect(screen.getByText('A canned reason to watch Paddington 2.')).toBeOnTheScreen();
});
