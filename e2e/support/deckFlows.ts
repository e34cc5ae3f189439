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

export async function openQueueFromDeck(device: Device) {
  await pressButtons(device, ['Back', 'Back']);
  await device.openTab('Tonight');
}

/** Returns the reminder's time in the phone's zone, such as "1/8/2027, 20:00:00", or null. */
export function readScheduledTime({page}: Device) {
  return page.evaluate(
    () => window.device.notifier.scheduledTime?.toLocaleString('en-US', {hourCycle: 'h23'}) ?? null,
  );
}
