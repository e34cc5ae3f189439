import type {Settings} from '../../src/domain/records';
import {createSwipe, createUserData, createVibeSession} from '../../test/support/factories';
import type {Device} from '../support/device';
import {LONG_NAME, type ScreenState} from '../support/screenState';
import {getTitleButtons} from '../support/titleLists';

const LIST_PATH = /^\/titles/;
const POSTER_PATH = /^\/posters/;
const DAY_MS = 24 * 60 * 60 * 1000;
const NO_MATCH_SETTINGS: Partial<Settings> = {services: ['starz'], maxContentRating: 'G'};

async function launchWithSettings(device: Device, settings: Partial<Settings> = {}) {
  await device.launchApp({data: createUserData({}, settings)});
}

async function waitForTitle(device: Device, groupName: string) {
  await getTitleButtons(device.page, groupName).first().waitFor();
}

async function openHome(device: Device, settings: Partial<Settings> = {}) {
  await launchWithSettings(device, settings);
  await waitForTitle(device, 'Trending this week');
}

/** A viewer who saved four titles yesterday, and optionally chose the last of them. */
async function openReturningHome(device: Device, {hasChoice = false, name = ''} = {}) {
  const titles = (await device.fetchTitles('/titles?mood=cozy')).slice(0, 4);
  if (name) {
    // With the catalog's id, a rail's response would replace the name.
    titles[3] = {...titles[3], id: 'long-name', name};
  }
  const createdAt = Date.now() - DAY_MS;
  const data = createUserData({
    swipes: titles.map(({id, genres}, index) =>
      createSwipe({titleId: id, genres, createdAt: createdAt + index}),
    ),
    vibeSessions: [createVibeSession({mood: name ? 'mind-bending' : 'cozy', createdAt})],
    lastChoice: hasChoice ? {titleId: titles[3].id, day: '2020-01-01'} : null,
  });
  await device.launchApp({data, cachedTitles: titles});
  await waitForTitle(device, 'Trending this week');
}

async function scrollToHeading(device: Device, name: string) {
  await device.page
    .getByRole('heading', {name})
    .first()
    .evaluate(heading => heading.scrollIntoView());
}

async function openResults(device: Device, mood = 'Cozy', settings: Partial<Settings> = {}) {
  await launchWithSettings(device, settings);
  await device.pressButton(mood);
  await waitForTitle(device, `${mood} picks`);
}

async function openBrowse(device: Device, settings: Partial<Settings> = {}) {
  await openHome(device, settings);
  await device.pressButton('See all: Trending this week');
  await device.page.getByRole('button', {name: 'Back'}).waitFor();
}

async function openSearch(device: Device, settings: Partial<Settings> = {}) {
  await openHome(device, settings);
  await device.openTab('Search');
}

async function typeQuery(device: Device, query: string, expectedText?: string) {
  await device.page.getByRole('textbox', {name: 'Search'}).fill(query);
  await (expectedText
    ? device.page.getByText(expectedText).waitFor()
    : waitForTitle(device, 'Search results'));
}

async function openOnboardingPage(device: Device, pageIndex: number) {
  await device.launchApp({data: null});
  for (let index = 0; index < pageIndex; index++) {
    await device.pressButton(/Get started|Continue/);
  }
}

export const onboardingStates: ScreenState[] = [
  {
    name: 'onboarding-welcome',
    isMain: true,
    async open(device) {
      await openOnboardingPage(device, 0);
      await device.page.locator('img').first().waitFor({state: 'attached'});
    },
  },
  {
    name: 'onboarding-welcome-loading',
    async open(device) {
      await device.stallRequests(LIST_PATH);
      await openOnboardingPage(device, 0);
    },
  },
  {
    name: 'onboarding-services',
    isMain: true,
    async open(device) {
      await openOnboardingPage(device, 1);
      for (const name of ['Netflix', 'Disney+', 'Hulu']) {
        await device.page.getByRole('checkbox', {name}).click();
      }
    },
  },
  {
    name: 'onboarding-blind-mode',
    isMain: true,
    async open(device) {
      await openOnboardingPage(device, 2);
      await device.page.getByRole('switch').click();
    },
  },
  {name: 'onboarding-reminder', isMain: true, open: device => openOnboardingPage(device, 3)},
];

export const homeStates: ScreenState[] = [
  {name: 'home', isMain: true, open: device => openReturningHome(device)},
  {name: 'home-first-launch', open: device => openHome(device)},
  {
    name: 'home-rails',
    async open(device) {
      await openReturningHome(device);
      await scrollToHeading(device, 'Saved earlier');
    },
  },
  {
    name: 'home-follow-up',
    isMain: true,
    open: device => openReturningHome(device, {hasChoice: true}),
  },
  {
    name: 'home-follow-up-long-text',
    isMain: true,
    async open(device) {
      await openReturningHome(device, {hasChoice: true, name: LONG_NAME});
      await device.pressButton('Yes, I did');
    },
  },
  {
    name: 'home-one-service',
    async open(device) {
      await openHome(device, {services: ['starz']});
      await scrollToHeading(device, 'Comedy');
    },
  },
  {
    name: 'home-loading',
    async open(device) {
      await device.stallRequests(LIST_PATH);
      await launchWithSettings(device);
    },
  },
  {
    name: 'home-error',
    async open(device) {
      await device.failRequests(LIST_PATH);
      await launchWithSettings(device);
      await device.page.getByText('Try again').waitFor();
    },
  },
  {
    name: 'home-offline',
    async open(device) {
      await openHome(device);
      await device.waitUntilSettled();
      await device.setOffline(true);
      await device.page.getByText('You’re offline').waitFor();
    },
  },
  {name: 'home-blind-mode', open: device => openHome(device, {blindMode: true})},
  {
    name: 'home-failed-images',
    async open(device) {
      await device.failRequests(POSTER_PATH);
      await openHome(device);
    },
  },
];

export const resultsStates: ScreenState[] = [
  {name: 'results', isMain: true, open: device => openResults(device)},
  {
    name: 'results-rows',
    async open(device) {
      await openResults(device, 'Thrilling');
      await scrollToHeading(device, 'More thrilling picks');
    },
  },
  {
    name: 'results-saved',
    async open(device) {
      await openResults(device, 'Mind-bending');
      // A click on a moving button is retried after a scroll.
      await device.waitUntilSettled();
      await device.pressButton('Add to tonight');
    },
  },
  {name: 'results-blind-mode', open: device => openResults(device, 'Romantic', {blindMode: true})},
  {
    name: 'results-failed-images',
    async open(device) {
      await device.failRequests(POSTER_PATH);
      await openResults(device, 'Dark');
    },
  },
  {
    name: 'results-loading',
    async open(device) {
      await device.stallRequests(LIST_PATH);
      await launchWithSettings(device);
      await device.pressButton('Emotional');
    },
  },
  {
    name: 'results-empty',
    async open(device) {
      await launchWithSettings(device, NO_MATCH_SETTINGS);
      await device.pressButton('Scary');
      await device.page.getByRole('group', {name: 'Scary picks'}).getByText('Only 0').waitFor();
    },
  },
  {
    name: 'results-offline',
    async open(device) {
      await openHome(device);
      await device.setOffline(true);
      await device.pressButton('Funny');
      await device.page.getByText('try again when connected').waitFor();
    },
  },
];

export const browseStates: ScreenState[] = [
  {name: 'browse', isMain: true, open: device => openBrowse(device)},
  {name: 'browse-blind-mode', open: device => openBrowse(device, {blindMode: true})},
];

export const searchStates: ScreenState[] = [
  {
    name: 'search-start',
    isMain: true,
    async open(device) {
      await device.launchApp({
        data: createUserData({recentSearches: ['dune', 'tom hanks', 'the bear', 'amelie']}),
      });
      await device.openTab('Search');
      await waitForTitle(device, 'Trending now');
    },
  },
  {
    name: 'search-results',
    isMain: true,
    async open(device) {
      await openSearch(device);
      await typeQuery(device, 'star');
    },
  },
  {
    name: 'search-keyboard',
    async open(device) {
      await openSearch(device, {services: ['netflix']});
      await device.openKeyboard();
      await typeQuery(device, 'the');
    },
  },
  {
    name: 'search-loading',
    async open(device) {
      await openSearch(device);
      await device.stallRequests(LIST_PATH);
      await device.page.getByRole('textbox', {name: 'Search'}).fill('dune');
      await device.page.getByRole('progressbar', {name: 'Loading Search results'}).waitFor();
    },
  },
  {
    name: 'search-empty-long-text',
    async open(device) {
      await openSearch(device, {services: ['netflix']});
      await typeQuery(device, 'zzyzx '.repeat(20), 'No titles found');
    },
  },
  {
    name: 'search-offline',
    async open(device) {
      await openSearch(device);
      await device.setOffline(true);
      await typeQuery(device, 'the');
    },
  },
  {
    name: 'search-error',
    async open(device) {
      await openSearch(device);
      await device.failRequests(LIST_PATH);
      await typeQuery(device, 'the');
    },
  },
];
