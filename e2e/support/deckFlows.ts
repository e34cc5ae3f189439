import type {UserData} from '../../src/domain/records';
import {recordSwipe} from '../../src/domain/swipes';
import type {Title} from '../../src/domain/title';
import {createSwipe, createUserData} from '../../test/support/factories';
import type {Device} from './device';

export async function selectOption(device: Device, name: string) {
  await device.page.getByRole('radio', {name, exact: true}).click();
}

/** Goes from Home to a deck for `mood`, without waiting for its cards. */
export async function submitVibeCheck(device: Device, mood = 'Cozy') {
  await device.pressButton('Vibe check');
  await selectOption(device, mood);
  await device.pressButton('Show my five');
}

export async function readTopCardName(device: Device) {
  await device.page.getByTestId('top-card').waitFor();
  return device.page.getByTestId('card-name').innerText();
}

export async function pressButtons(device: Device, names: (string | RegExp)[]) {
  for (const name of names) {
    await device.pressButton(name);
  }
}

/** Presses the top card and moves it `distance` points to the right, without releasing it. */
export async function dragTopCard({page}: Device, distance: number) {
  const card = page.getByTestId('top-card');
  await card.hover();
  const {x, y, width, height} = await card.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, {steps: 12});
}

/** The data of a viewer who swiped each of `titles` right at `savedAt`. */
export function createQueuedData(
  titles: Title[],
  savedAt = new Date(),
  settings: Partial<UserData['settings']> = {},
) {
  const addedAt = savedAt.getTime();
  const swipes = titles.map(({id, genres}) =>
    createSwipe({titleId: id, genres, createdAt: addedAt}),
  );
  return swipes.reduce(recordSwipe, createUserData({}, settings));
}
