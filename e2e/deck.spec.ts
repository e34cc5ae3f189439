import {expect, type Page} from '@playwright/test';

import {dragTopCard, pressButtons, readTopCardName, submitVibeCheck} from './support/deckFlows';
import {test} from './support/device';

function readCardPose(page: Page) {
  return page.getByTestId('top-card').evaluate(card => {
    const {a, b, e} = new DOMMatrix(getComputedStyle(card).transform);
    return {offsetX: Math.round(e), degrees: Math.round((Math.atan2(b, a) * 180) / Math.PI)};
  });
}

test('a fresh install leads through a real drag to a title that is still queued after a reload', async ({
  device,
  page,
}) => {
  await device.launchApp({data: null});
  await device.pressButton('Skip');
  await submitVibeCheck(device);
  const name = await readTopCardName(device);

  await dragTopCard(device, 150);
  await expect.poll(async () => (await readCardPose(page)).offsetX).toBeGreaterThan(100);
  expect((await readCardPose(page)).degrees).toBeGreaterThan(0);
  await expect(page.getByTestId('top-card').getByText('SAVE').locator('..')).toHaveCSS(
    'opacity',
    '1',
  );
  await page.mouse.up();
  await expect(page.getByText('Cozy · 2 of 5')).toBeVisible();
  await expect.poll(async () => (await device.readStoredData()).queue).toHaveLength(1);

  await page.goto('/');
  await device.openTab('Tonight');
  await device.pressButton(`Pick this one: ${name}`);
  await expect(page.getByRole('button', {name: `Tonight’s pick: ${name}`})).toBeVisible();
});

test('a short drag springs back and opens nothing', async ({device, page}) => {
  await device.launchApp();
  await submitVibeCheck(device);
  await dragTopCard(device, 40);
  // The pause lets the velocity fall to zero, so that the release is not a fling.
  await page.waitForTimeout(400);

  await page.mouse.up();

  await expect.poll(() => readCardPose(page)).toEqual({offsetX: 0, degrees: 0});
  await expect(page.getByText('Cozy · 1 of 5')).toBeVisible();
});

test('an undone card returns to the top of the deck', async ({device, page}) => {
  await device.launchApp();
  await submitVibeCheck(device);
  const name = await readTopCardName(device);

  await pressButtons(device, ['Pass', 'Pass', 'Undo', 'Undo']);

  await expect.poll(() => readCardPose(page)).toEqual({offsetX: 0, degrees: 0});
  await expect(page.getByTestId('top-card')).toHaveCSS('opacity', '1');
  expect(await readTopCardName(device)).toBe(name);
});

test('"Five more", twice, gives 15 distinct titles', async ({device, page}) => {
  await device.launchApp();
  await submitVibeCheck(device);
  const swipes = ['Save', 'Pass', 'Pass', 'Save', 'Pass'];

  await pressButtons(device, [...swipes, 'Five more', ...swipes, 'Five more', ...swipes]);

  await expect(page.getByRole('button', {name: 'Go to queue'})).toBeVisible();
  const swipedIds = (await device.readStoredData()).swipes.map(swipe => swipe.titleId);
  expect(new Set(swipedIds).size).toBe(15);
});

test('with reduced motion, a dragged card does not tilt', async ({device, page}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await device.launchApp();
  await submitVibeCheck(device);

  await dragTopCard(device, 150);

  await expect.poll(async () => (await readCardPose(page)).offsetX).toBeGreaterThan(100);
  expect((await readCardPose(page)).degrees).toBe(0);
});
