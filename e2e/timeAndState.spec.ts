import {expect, type Page} from '@playwright/test';

import {
  openQueueFromDeck,
  readScheduledTime,
  readTopCardName,
  submitVibeCheck,
} from './support/deckFlows';
import {type Device, test} from './support/device';

/** Sets the zone through CDP, which unlike `timezoneId` can change it again during a test. */
async function launchInLosAngeles(device: Device, time: string) {
  const {page} = device;
  const session = await page.context().newCDPSession(page);
  const setTimeZone = (timezoneId: string) =>
    session.send('Emulation.setTimezoneOverride', {timezoneId});
  await setTimeZone('America/Los_Angeles');
  await page.clock.install({time: new Date(time)});
  await device.launchApp();
  await page.evaluate(() => window.device.notifier.requestPermission());
  await submitVibeCheck(device);
  return {setTimeZone, name: await readTopCardName(device)};
}

function returnToForeground(page: Page) {
  return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

function readScheduledInstant(page: Page) {
  return page.evaluate(() => window.device.notifier.scheduledTime?.toISOString());
}

test('a title saved at 16:30 in Los Angeles is still queued at 17:30, past 00:00 UTC', async ({
  device,
  page,
}) => {
  // Under daylight saving, 00:00 UTC is 17:00 in Los Angeles.
  const {name} = await launchInLosAngeles(device, '2027-07-09T16:30-07:00');
  await device.pressButton('Save');
  await expect.poll(async () => (await device.readStoredData()).queue).toHaveLength(1);

  await page.clock.fastForward('01:00:00');
  await page.goto('/');
  await device.openTab('Tonight');

  await expect(page.getByRole('button', {name: `Pick this one: ${name}`})).toBeVisible();
});

test('a swipe at 00:02 on a deck opened before midnight belongs to the new day', async ({
  device,
  page,
}) => {
  const {name} = await launchInLosAngeles(device, '2027-01-08T23:55-08:00');

  await page.clock.fastForward('07:00');
  await device.pressButton('Save');
  await openQueueFromDeck(device);

  await expect(page.getByRole('button', {name: `Pick this one: ${name}`})).toBeVisible();
  expect((await device.readStoredData()).queue).toMatchObject([{day: '2027-01-09'}]);
});

test('on the day that daylight saving starts, the reminder is at 20:00 local', async ({device}) => {
  await launchInLosAngeles(device, '2027-03-14T00:30-08:00');

  await device.pressButton('Save');

  await expect.poll(() => readScheduledTime(device)).toBe('3/14/2027, 20:00:00');
});

test('after a time-zone change, the reminder moves to 20:00 in the new zone', async ({
  device,
  page,
}) => {
  const {setTimeZone} = await launchInLosAngeles(device, '2027-01-08T10:00-08:00');
  await device.pressButton('Save');
  await expect.poll(() => readScheduledInstant(page)).toBe('2027-01-09T04:00:00.000Z');

  await setTimeZone('America/New_York');
  await returnToForeground(page);

  await expect.poll(() => readScheduledInstant(page)).toBe('2027-01-09T01:00:00.000Z');
});

test('a double click on Save makes one record', async ({device, page}) => {
  await device.launchApp();
  await submitVibeCheck(device);
  await readTopCardName(device);

  await page.getByRole('button', {name: 'Save', exact: true}).dblclick();

  await expect(page.getByText('Cozy · 2 of 5')).toBeVisible();
  expect((await device.readStoredData()).swipes).toHaveLength(1);
});
