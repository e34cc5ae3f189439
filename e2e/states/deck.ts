import type {Settings} from '../../src/domain/records';
import {createUserData, createVibeSession} from '../../test/support/factories';
import {
  dragTopCard,
  pressButtons,
  readTopCardName,
  selectOption,
  submitVibeCheck,
} from '../support/deckFlows';
import type {Device} from '../support/device';
import {LONG_NAME, type ScreenState} from '../support/screenState';

const PICKS_PATH = /^\/ai\/picks/;
const LONG_REASON =
  'A wonderfully overwrought war-room farce where everybody means well and absolutely nobody is up to the job.';

async function openVibeCheck(device: Device) {
  await device.launchApp();
  await device.pressButton('Vibe check');
  await selectOption(device, 'Cozy');
}

async function openDeck(device: Device, settings: Partial<Settings> = {}) {
  await device.launchApp({data: createUserData({}, settings)});
  await submitVibeCheck(device);
}

/** Passes the real server's picks through `edit`. */
async function editPicks({page}: Device, edit: (reply) => object) {
  await page.route('**/ai/picks', async route => {
    const response = await route.fetch();
    await route.fulfill({response, json: edit(await response.json())});
  });
}

/** Repeats the last vibe from Home, where the deck makes its own request, after `prepare`. */
async function openRepeatedDeck(device: Device, prepare: () => Promise<void>) {
  await device.launchApp({data: createUserData({vibeSessions: [createVibeSession()]})});
  await prepare();
  await device.pressButton(/^Repeat last vibe/);
}

const vibeCheckStates: ScreenState[] = [
  {name: 'vibe-check', isMain: true, open: openVibeCheck},
  {
    name: 'vibe-check-no-mood',
    async open(device) {
      await device.launchApp();
      await pressButtons(device, ['Vibe check', 'Show my five']);
    },
  },
  {
    name: 'vibe-check-loading',
    async open(device) {
      await openVibeCheck(device);
      await device.stallRequests(PICKS_PATH);
      await device.pressButton('Show my five');
    },
  },
  {
    name: 'vibe-check-offline',
    async open(device) {
      await openVibeCheck(device);
      await device.page.getByRole('textbox').fill('Loved Coco');
      await device.setOffline(true);
      await device.pressButton('Show my five');
      await device.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'vibe-check-error',
    async open(device) {
      await openVibeCheck(device);
      await selectOption(device, 'Series');
      await device.failRequests(PICKS_PATH);
      await device.pressButton('Show my five');
      await device.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'vibe-check-keyboard',
    async open(device) {
      await openVibeCheck(device);
      await device.openKeyboard();
      const field = device.page.getByRole('textbox');
      await field.fill(LONG_REASON.repeat(2).slice(0, 200));
      // On a phone, KeyboardAwareScrollView does this.
      await field.evaluate(input => input.scrollIntoView({block: 'center'}));
    },
  },
];

export const deckStates: ScreenState[] = [
  ...vibeCheckStates,
  {
    name: 'deck',
    isMain: true,
    async open(device) {
      await openDeck(device);
      await readTopCardName(device);
    },
  },
  {
    name: 'deck-dragging',
    async open(device) {
      await openDeck(device);
      await dragTopCard(device, 110);
    },
  },
  {
    name: 'deck-blind',
    async open(device) {
      await openDeck(device, {blindMode: true});
      await readTopCardName(device);
    },
  },
  {
    name: 'deck-failed-image',
    async open(device) {
      await device.failRequests(/^\/posters\//);
      await openDeck(device);
      await readTopCardName(device);
    },
  },
  {
    name: 'deck-long-text',
    isMain: true,
    async open(device) {
      await editPicks(device, ({picks, titles}) => ({
        picks: picks.map(pick => ({...pick, reason: LONG_REASON})),
        titles: titles.map(title => ({...title, name: LONG_NAME})),
      }));
      await openDeck(device);
      await readTopCardName(device);
    },
  },
  {
    name: 'deck-few-on-services',
    async open(device) {
      await editPicks(device, ({picks, titles}) => ({picks: picks.slice(0, 2), titles}));
      await openDeck(device, {services: ['starz']});
      await readTopCardName(device);
    },
  },
  {
    name: 'deck-empty',
    async open(device) {
      await editPicks(device, () => ({picks: [], titles: []}));
      await openDeck(device, {services: ['starz']});
      await device.page.getByText('No picks for this vibe').waitFor();
    },
  },
  {
    name: 'deck-loading',
    open: device => openRepeatedDeck(device, () => device.stallRequests(PICKS_PATH)),
  },
  {name: 'deck-offline', open: device => openRepeatedDeck(device, () => device.setOffline(true))},
  {
    name: 'deck-error',
    open: device => openRepeatedDeck(device, () => device.failRequests(PICKS_PATH)),
  },
  {
    name: 'deck-seen-sheet',
    async open(device) {
      await openDeck(device);
      await device.pressButton('Seen it');
    },
  },
  {
    name: 'deck-end',
    isMain: true,
    async open(device) {
      await openDeck(device);
      await pressButtons(device, ['Save', 'Pass', 'Save', 'Pass', 'Save']);
      await device.page.getByText('Go to queue').waitFor();
    },
  },
  {
    name: 'deck-end-nothing-saved',
    async open(device) {
      await openDeck(device);
      await pressButtons(device, Array(5).fill('Pass'));
      await device.page.getByText('Go to queue').waitFor();
    },
  },
];
