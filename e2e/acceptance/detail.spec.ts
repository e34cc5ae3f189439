import {readFile} from 'node:fs/promises';

import {expect, type Page} from '@playwright/test';

import {submitVibeCheck} from '../support/deckFlows';
import {openDetail, sendChatMessage} from '../support/detailFlows';
import {Device, test} from '../support/device';
import {openTasteTab} from '../support/tasteData';

const CHAT_REQUEST = 'Something cozy';

/** Returns the labels of the latest reply's cards, such as "Chef, 2014". */
async function readChatCardLabels(page: Page) {
  const cards = page.getByRole('group', {name: 'Suggestions'}).last().getByRole('button');
  await expect(cards).toHaveCount(5);
  return cards.evaluateAll(elements => elements.map(element => element.ariaLabel));
}

async function readDeckNames(device: Device) {
  const names: string[] = [];
  for (let position = 1; position <= 5; position++) {
    await expect(device.page.getByText(`Cozy · ${position} of 5`)).toBeVisible();
    names.push(await device.page.getByTestId('card-name').innerText());
    await device.pressButton('Pass');
  }
  return names;
}

async function markWatched(device: Device) {
  await device.pressButton('Watched');
  await device.pressButton('Back');
}

test('acceptance check 4: a watched title appears in neither a vibe check nor the chat', async ({
  device,
  page,
}) => {
  // Each title is the first result of its request, so only the exclusion can keep it out.
  await device.launchApp();
  await submitVibeCheck(device);
  const deckName = await page.getByTestId('card-name').innerText();
  await page.getByTestId('top-card').click();
  await markWatched(device);
  await device.launchApp({data: null});
  await device.openTab('Chat');
  await sendChatMessage(device, CHAT_REQUEST);
  const [chatLabel] = await readChatCardLabels(page);
  await device.pressButton(chatLabel);
  await markWatched(device);

  await device.pressButton('New chat');
  await sendChatMessage(device, CHAT_REQUEST);
  const chatLabels = await readChatCardLabels(page);
  await device.openTab('Home');
  await submitVibeCheck(device);
  const deckNames = await readDeckNames(device);

  const removeYear = (label: string) => label.replace(/, \d{4}$/, '');
  const suggestedNames = [...deckNames, ...chatLabels.map(removeYear)];
  expect(suggestedNames).not.toContain(deckName);
  expect(suggestedNames).not.toContain(removeYear(chatLabel));
});

test('acceptance check 10: ten swipes unlock the summary, and "Share card" shares an image', async ({
  device,
  page,
}, testInfo) => {
  await openTasteTab(device, 10);

  await expect(page.getByRole('img', {name: /: \d+ out of 100$/})).toHaveCount(3);
  await expect.poll(async () => (await device.readStoredData()).tasteProfile.persona).not.toBe('');
  const {archetype, persona} = (await device.readStoredData()).tasteProfile;
  await expect(page.getByRole('heading', {name: archetype})).toBeVisible();
  await expect(page.getByText(persona)).toBeVisible();

  const download = page.waitForEvent('download');
  await device.pressButton('Share card');
  const imagePath = testInfo.outputPath('taste-card.png');
  await (await download).saveAs(imagePath);

  const png = await readFile(imagePath);
  const header = {
    signature: png.toString('ascii', 1, 4),
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
  };
  expect(header).toEqual({signature: 'PNG', width: 1080, height: 1920});
});

test('acceptance check 11: a shared link opens the title on another device', async ({
  device,
  page,
  browser,
}) => {
  const title = await device.findTitle('Interstellar');
  await openDetail(device, title);
  await device.pressButton('Share');
  const message = await page.evaluate(() => navigator.clipboard.readText());

  const otherDevice = new Device(await browser.newPage());
  await otherDevice.page.goto(message.slice(message.indexOf('http')));
  const appLink = await otherDevice.page.locator('a[href^="duskreel://"]').getAttribute('href');
  // A browser has no custom schemes, so the preview takes the link's path.
  await otherDevice.launchApp({data: null, path: appLink.replace('duskreel://', '/')});

  await expect(otherDevice.page.getByRole('heading', {name: title.name})).toBeVisible();
  await otherDevice.page.close();
});

test('acceptance check 12: five stars add 1 to each genre of the title', async ({device, page}) => {
  const title = await device.findTitle('Interstellar');
  await openDetail(device, title);

  await page.getByRole('radio', {name: '5 stars'}).click();

  await expect
    .poll(async () => (await device.readStoredData()).tasteProfile.genreWeights)
    .toEqual(Object.fromEntries(title.genres.map(genre => [genre, 1])));
});
