import {expect, type Page} from '@playwright/test';

import {openDetail} from './support/detailFlows';
import {test} from './support/device';

function readPlayback(page: Page) {
  return page
    .locator('video')
    .evaluate(({paused, muted, currentTime, duration}: HTMLVideoElement) => ({
      paused,
      muted,
      progress: currentTime / duration,
    }));
}

test.beforeEach(async ({device, page}) => {
  await openDetail(device, await device.findTitle('Interstellar'));
  await expect.poll(async () => (await readPlayback(page)).progress).toBeGreaterThan(0);
});

test('the sample trailer plays by itself, muted', async ({page}) => {
  expect(await readPlayback(page)).toMatchObject({paused: false, muted: true});
});

test('the trailer pauses and resumes', async ({device, page}) => {
  await device.pressButton('Pause trailer');
  await expect(page.locator('video')).toHaveJSProperty('paused', true);

  await device.pressButton('Play trailer');

  await expect(page.locator('video')).toHaveJSProperty('paused', false);
});

test('the trailer unmutes', async ({device, page}) => {
  await device.pressButton('Unmute trailer');

  await expect(page.locator('video')).toHaveJSProperty('muted', false);
});

test('a drag on the seek bar moves the trailer', async ({device, page}) => {
  await device.pressButton('Pause trailer');
  const seekBar = page.getByRole('slider', {name: 'Trailer position'});
  const {width, height} = await seekBar.boundingBox();

  await seekBar.dragTo(seekBar, {
    sourcePosition: {x: width * 0.2, y: height / 2},
    targetPosition: {x: width * 0.75, y: height / 2},
  });

  await expect.poll(async () => (await readPlayback(page)).progress).toBeCloseTo(0.75, 1);
});
