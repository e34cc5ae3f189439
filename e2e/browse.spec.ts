import {expect} from '@playwright/test';

import {createSwipe, createUserData} from '../test/support/factories';
import {test} from './support/device';
import {findTitlesOffService, getTitleButtons} from './support/titleLists';

const FIRST_CARD_HEADING = {name: 'Cozy · 1 of 5'};

async function reachPicksInFourTaps(device) {
  await device.launchApp({data: null});
  await device.pressButton('Skip');
  await device.pressButton('Vibe check');
  await device.page.getByRole('radio', {name: 'Cozy'}).click();
  await device.pressButton('Show my five');
}

test('a first launch reaches five picks in four taps', async ({device, page}) => {
  await reachPicksInFourTaps(device);

  await expect(page.getByRole('heading', FIRST_CARD_HEADING)).toBeVisible();
});

test('a later launch reaches five picks in one tap', async ({device, page}) => {
  await reachPicksInFourTaps(device);
  await expect.poll(async () => (await device.readStoredData()).vibeSessions).toHaveLength(1);
  await page.goto('/');

  await device.pressButton(/^Repeat last vibe/);

  await expect(page.getByRole('heading', FIRST_CARD_HEADING)).toBeVisible();
});

test('scrolling Home loads the last genre rail', async ({device, page}) => {
  await device.launchApp();

  await expect(async () => {
    await page.getByTestId('home-list').evaluate(list => list.scrollBy(0, 1200));
    await expect(getTitleButtons(page, 'Reality').first()).toBeVisible({timeout: 500});
  }).toPass();
});

test('scrolling a grid loads its next page', async ({device, page}) => {
  const [title] = await device.fetchTitles('/titles/trending?page=2');
  await device.launchApp();
  await device.pressButton('See all: Trending this week');
  const grid = page.getByRole('group', {name: 'Trending this week'});

  await expect(async () => {
    await grid.evaluate(list => list.scrollBy(0, 400));
    await expect(grid.getByTestId(`poster-${title.id}`)).toBeVisible({timeout: 500});
  }).toPass();
});

test.describe('with services set to one', () => {
  const data = createUserData({}, {services: ['hulu']});

  test('Trending complies', async ({device, page}) => {
    await device.launchApp({data});

    expect(await findTitlesOffService(page, 'Trending this week', 'hulu')).toEqual([]);
  });

  test('a "Because you liked" rail complies', async ({device, page}) => {
    const title = await device.findTitle('Paddington 2');
    await device.launchApp({
      data: {...data, swipes: [createSwipe({titleId: title.id})]},
      cachedTitles: [title],
    });

    expect(await findTitlesOffService(page, 'Because you liked Paddington 2', 'hulu')).toEqual([]);
  });

  test('mood results comply', async ({device, page}) => {
    await device.launchApp({data});

    await device.pressButton('Funny');

    expect(await findTitlesOffService(page, 'Funny picks', 'hulu')).toEqual([]);
  });

  test('search complies until "Show all"', async ({device, page}) => {
    await device.launchApp({data});
    await device.openTab('Search');
    await page.getByRole('textbox', {name: 'Search'}).fill('the');
    expect(await findTitlesOffService(page, 'Search results', 'hulu')).toEqual([]);

    await device.pressButton('Show all');

    await expect.poll(() => findTitlesOffService(page, 'Search results', 'hulu')).not.toEqual([]);
  });
});
