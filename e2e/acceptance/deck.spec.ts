import {expect} from '@playwright/test';

import {createUserData} from '../../test/support/factories';
import {createQueuedData} from '../../test/support/queuedData';
import {
  dragTopCard,
  openQueueFromDeck,
  readScheduledTime,
  readTopCardName,
  selectOption,
  submitVibeCheck,
} from '../support/deckFlows';
import {test} from '../support/device';

test('acceptance check 2: a cozy vibe check at energy 3 gives five scored picks, best first', async ({
  device,
  page,
}) => {
  await device.launchApp();
  await device.pressButton('Vibe check');
  await expect(page.getByRole('slider', {name: 'Energy'})).toHaveAttribute('aria-valuenow', '3');
  await selectOption(device, 'Cozy');
  await device.pressButton('Show my five');

  const fits: number[] = [];
  for (let position = 1; position <= 5; position++) {
    await expect(page.getByText(`Cozy · ${position} of 5`)).toBeVisible();
    await expect(page.getByTestId('card-reason')).not.toBeEmpty();
    const fitText = await page
      .getByTestId('top-card')
      .getByText(/^(100|\d{1,2})% fit$/)
      .innerText();
    fits.push(parseInt(fitText, 10));
    await device.pressButton('Pass');
  }

  expect(fits).toEqual([...fits].sort((first, second) => second - first));
});

test('acceptance check 3: a right swipe queues the title and stores a swipe', async ({
  device,
  page,
}) => {
  await device.launchApp();
  await submitVibeCheck(device);
  const name = await readTopCardName(device);

  await dragTopCard(device, 140);
  await page.mouse.up();

  await expect
    .poll(async () => (await device.readStoredData()).swipes)
    .toMatchObject([{direction: 'right'}]);
  await openQueueFromDeck(device);
  await expect(page.getByRole('button', {name: `Pick this one: ${name}`})).toBeVisible();
});

test('acceptance check 6: blind mode blurs the deck, and a right swipe reveals the poster on detail', async ({
  device,
  page,
}) => {
  await device.launchApp({data: createUserData({}, {blindMode: true})});
  await submitVibeCheck(device);
  const name = await readTopCardName(device);
  await expect(page.getByTestId('top-card').getByTestId('blur-view')).toBeVisible();
  for (const image of await page.locator('img:visible').all()) {
    await expect(image).toHaveCSS('filter', /blur/);
  }

  await dragTopCard(device, 140);
  await page.mouse.up();

  await expect(page.getByText('Cozy · 2 of 5')).toBeVisible();
  await openQueueFromDeck(device);
  await page.getByRole('button', {name: `${name}, `}).click();
  await expect(page.getByRole('button', {name: 'Added to tonight'})).toBeVisible();
  const [{titleId}] = (await device.readStoredData()).swipes;
  await expect(page.getByTestId(`poster-${titleId}`).locator('img:visible')).toHaveCSS(
    'filter',
    'none',
  );
});

test('acceptance check 7: the queue empties when the clock passes midnight', async ({
  device,
  page,
}) => {
  const lateEvening = new Date(2027, 0, 8, 23, 50);
  const titles = (await device.fetchTitles('/titles/trending')).slice(0, 2);
  await page.clock.install({time: lateEvening});
  await device.launchApp({data: createQueuedData(titles, lateEvening), cachedTitles: titles});
  await device.openTab('Tonight');
  await page.clock.pauseAt(new Date(2027, 0, 8, 23, 59));
  await page.clock.resume();
  await expect(page.getByRole('button', {name: 'Pick this one'})).toHaveCount(2);

  await page.clock.fastForward('02:00');

  await expect(page.getByText('Nothing queued — try a vibe check')).toBeVisible();
  await expect.poll(async () => (await device.readStoredData()).queue).toEqual([]);
});

test('acceptance check 8: a queued title schedules 20:00 today, and emptying the queue cancels it', async ({
  device,
  page,
}) => {
  await page.clock.install({time: new Date(2027, 0, 8, 15)});
  await device.launchApp();
  await page.evaluate(() => window.device.notifier.requestPermission());
  await submitVibeCheck(device);

  await device.pressButton('Save');
  await expect.poll(() => readScheduledTime(device)).toBe('1/8/2027, 20:00:00');

  await openQueueFromDeck(device);
  await device.pressButton(/^Remove/);
  await expect.poll(() => readScheduledTime(device)).toBeNull();
});

test('acceptance check 9: offline, the vibe check shows the message and keeps the input', async ({
  device,
  page,
}) => {
  await device.launchApp();
  await device.pressButton('Vibe check');
  await page.getByRole('slider', {name: 'Energy'}).click({position: {x: 8, y: 22}});
  await selectOption(device, 'Cozy');
  await page.getByRole('textbox').fill('loved Coco');
  await device.setOffline(true);

  await device.pressButton('Show my five');

  await expect(page.getByRole('alert')).toHaveText("You're offline — try again when connected");
  await expect(page.getByRole('slider', {name: 'Energy'})).toHaveAttribute('aria-valuenow', '1');
  await expect(page.getByRole('radio', {name: 'Cozy'})).toBeChecked();
  await expect(page.getByRole('textbox')).toHaveValue('loved Coco');
});
