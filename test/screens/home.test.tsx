import {fireEvent, screen} from '@testing-library/react-native';

import {createSwipe, createTitle, createUserData, createVibeSession} from '../support/factories';
import {advanceTime, pressControl, renderApp, STUB_TITLES} from '../support/renderApp';
import {createServerError, getListedNames} from '../support/titleLists';

const DAY_MS = 24 * 60 * 60 * 1000;
const TRENDING = 'Trending this week';
const [paddington, amelie, totoro] = STUB_TITLES;

async function renderHome(options) {
  const app = await renderApp(options);
  await advanceTime(100);
  return app;
}

function createPastSwipe(title, dayCount) {
  return createSwipe({titleId: title.id, createdAt: Date.now() - dayCount * DAY_MS});
}

function createTasteData(genreWeights, settings = {}) {
  return createUserData({tasteProfile: {...createUserData().tasteProfile, genreWeights}}, settings);
}

function getHeadings() {
  return screen.getAllByRole('heading').map(heading => heading.props.children);
}

describe('repeating the last vibe', () => {
  test('is not offered before a first vibe check', async () => {
    await renderHome();

    expect(screen.queryByRole('button', {name: /^Repeat last vibe/})).toBeNull();
  });

  test('requests picks for the newest vibe, without its recent titles', async () => {
    const vibeSessions = [
      createVibeSession(),
      createVibeSession({mood: 'dark', energy: 5, kind: 'movie', recentText: 'Dune'}),
    ];
    const {backend} = await renderHome({data: createUserData({vibeSessions})});

    await pressControl(/^Repeat last vibe/);
    await advanceTime(100);

    expect(backend.getRequests('/ai/picks')).toMatchObject([
      {body: {mood: 'dark', energy: 5, kind: 'movie', recentText: ''}},
    ]);
  });
});

describe('Saved earlier', () => {
  test('lists the titles saved in the last 30 days, newest first', async () => {
    const swipes = [
      createPastSwipe(totoro, 31),
      createPastSwipe(paddington, 29),
      createPastSwipe(amelie, 1),
    ];
    await renderHome({data: createUserData({swipes})});

    expect(getListedNames('Saved earlier')).toEqual(['Amélie', 'Paddington 2']);
  });

  test.each([
    ['watched', {watched: [{titleId: amelie.id, markedAt: 0}]}, {}],
    [
      'queued today',
      {queue: [{id: 'item', titleId: amelie.id, day: '2027-01-08', chosen: false, addedAt: 0}]},
      {},
    ],
    ['on another service', {}, {services: ['netflix']}],
  ])('omits a title that is %s', async (_description, records, settings) => {
    const swipes = [createPastSwipe(paddington, 2), createPastSwipe(amelie, 1)];
    await renderHome({data: createUserData({swipes, ...records}, settings)});

    expect(getListedNames('Saved earlier')).toEqual(['Paddington 2']);
  });
});

describe('rails', () => {
  test('omit watched titles', async () => {
    await renderHome({data: createUserData({watched: [{titleId: paddington.id, markedAt: 0}]})});

    expect(getListedNames(TRENDING)[0]).toBe('Amélie');
  });

  test('include titles similar to a liked one', async () => {
    await renderHome({data: createUserData({swipes: [createPastSwipe(amelie, 1)]})});

    expect(getListedNames('Because you liked Amélie')).toContain('Chef');
  });

  test('start with the genre of the highest weight that is not excluded', async () => {
    await renderHome({
      data: createTasteData({Horror: 5, Mystery: 2}, {excludedGenres: ['Horror']}),
    });

    expect(getHeadings().slice(1, 4)).toEqual([TRENDING, 'Mystery', 'Comedy']);
  });

  test('are not requested while far below the screen', async () => {
    const {backend} = await renderHome();

    expect(backend.getRequests('/titles').map(request => request.query.genre)).toEqual([
      'Comedy',
      'Thriller',
      'Science Fiction',
    ]);
  });

  test('each lead with different posters', async () => {
    const titles = [...'abcdefghi'].map(id =>
      createTitle({id, name: id, genres: ['Comedy', 'Thriller']}),
    );
    await renderHome({titles});

    const leadingNames = [TRENDING, 'Comedy', 'Thriller'].map(label =>
      getListedNames(label).slice(0, 3).join(''),
    );
    expect(leadingNames).toEqual(['abc', 'def', 'ghi']);
  });

  test('keep their order when a title is saved from far down the page', async () => {
    await renderHome();
    fireEvent.scroll(screen.getByTestId('home-list'), {
      nativeEvent: {
        contentOffset: {y: 900},
        contentSize: {height: 5000, width: 390},
        layoutMeasurement: {height: 800, width: 390},
      },
    });
    const initialHeadings = getHeadings();

    await pressControl('Interstellar, 2014');
    await pressControl('Add to tonight');
    await pressControl('Back');
    await advanceTime(100);

    expect(getHeadings()).toEqual(initialHeadings);
  });

  test("say when few titles are on the viewer's services", async () => {
    await renderHome({data: createUserData({}, {services: ['netflix']})});

    expect(screen.getByText('Only 3 on your services')).toBeOnTheScreen();
  });

  test('are left out when they have no title', async () => {
    await renderHome({data: createUserData({}, {services: ['netflix']})});

    expect(getHeadings()).not.toContain('Thriller');
  });
});

describe('without the server', () => {
  test('an offline restart shows the cached rails with a note', async () => {
    const {storage} = await renderHome({cachedTitles: []});
    screen.unmount();

    await renderHome({storage, isOnline: false});

    expect(getListedNames(TRENDING)[0]).toBe('Paddington 2');
    expect(screen.getByText('You’re offline. These may be out of date.')).toBeOnTheScreen();
  });

  test('an offline first launch shows the offline message', async () => {
    await renderHome({isOnline: false});

    expect(screen.getByText("You're offline — try again when connected")).toBeOnTheScreen();
  });

  test('"Try again" loads the rails after a server error', async () => {
    const {backend} = await renderHome({
      configureBackend: fake => fake.setHandler('/titles/trending', createServerError),
    });
    backend.setHandler('/titles/trending', null);

    await pressControl('Try again');
    await advanceTime(100);

    expect(getListedNames(TRENDING)[0]).toBe('Paddington 2');
  });
});

describe('the next-day question', () => {
  const QUESTION = 'Did you watch Paddington 2?';
  const lastChoice = {titleId: paddington.id, day: '2027-01-07'};

  test('is not asked on the day of the choice', async () => {
    await renderHome({data: createUserData({lastChoice: {...lastChoice, day: '2027-01-08'}})});

    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test('is not asked about a rated title', async () => {
    const ratings = [{titleId: paddington.id, stars: 4, genres: [], updatedAt: 0}];
    await renderHome({data: createUserData({lastChoice, ratings})});

    expect(screen.queryByText('Your last pick')).toBeNull();
  });

  test('"Yes, I did" marks the title watched', async () => {
    const {readStoredData} = await renderHome({data: createUserData({lastChoice})});

    await pressControl('Yes, I did');

    expect(await readStoredData()).toMatchObject({
      lastChoice: null,
      watched: [{titleId: paddington.id}],
    });
  });

  test('takes a rating after "Yes, I did"', async () => {
    const {readStoredData} = await renderHome({data: createUserData({lastChoice})});

    await pressControl('Yes, I did');
    await advanceTime(1000);
    await pressControl('5 stars', 'radio');

    expect((await readStoredData()).ratings).toMatchObject([{titleId: paddington.id, stars: 5}]);
  });

  test('a double tap on "Yes, I did" gives no rating', async () => {
    const {readStoredData} = await renderHome({data: createUserData({lastChoice})});

    await pressControl('Yes, I did');
    await pressControl('1 star', 'radio');

    expect((await readStoredData()).ratings).toEqual([]);
  });

  test('asks only for a rating when the title is already watched', async () => {
    await renderHome({
      data: createUserData({lastChoice, watched: [{titleId: paddington.id, markedAt: 0}]}),
    });

    expect(screen.getByText('How was Paddington 2?')).toBeOnTheScreen();
  });

  test.each(['Not yet', 'Dismiss'])('"%s" closes it for good and marks nothing', async name => {
    const {readStoredData} = await renderHome({data: createUserData({lastChoice})});

    await pressControl(name);

    expect(screen.queryByText(QUESTION)).toBeNull();
    expect(await readStoredData()).toMatchObject({lastChoice: null, watched: []});
  });
});
