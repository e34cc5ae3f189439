import {expect} from '@playwright/test';

import {createUserData} from '../../test/support/factories';
import {test} from '../support/device';
import {findTitlesOffService, getTitleButtons} from '../support/titleLists';

test('acceptance check 1: a fresh install has an empty queue, trending titles and a locked summary', async ({
  device,
  page,
}) => {
  const [topTitle] = await device.fetchTitles('/titles/trending');
  await device.launchApp({data: null});

  await device.pressButton('Skip');

  await expect(page.getByTestId('queue-badge')).toHaveText('0');
  await expect(getTitleButtons(page, 'Trending this week').first()).toHaveAccessibleName(
    `${topTitle.name}, ${topTitle.year}`,
  );
  await device.openTab('Taste');
  await expect(page.getByText('Swipe more to unlock').first()).toBeVisible();
});

test('acceptance check 5: with one service, every title of a genre rail lists it', async ({
  device,
  page,
}) => {
  await device.launchApp({data: createUserData({}, {services: ['hulu']})});
  expect(await findTitlesOffService(page, 'Comedy', 'hulu')).toEqual([]);

  await device.pressButton('See all: Comedy');

  await expect(page.getByRole('button', {name: 'Back'})).toBeVisible();
  expect(await findTitlesOffService(page, 'Comedy', 'hulu')).toEqual([]);
});
