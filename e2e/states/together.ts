import {pressButtons, selectOption} from '../support/deckFlows';
import type {Device} from '../support/device';
import type {ScreenState} from '../support/screenState';

const OWNER_TURN = ['Show our five', 'Start swiping', 'Save', 'Pass', 'Save', 'Pass', 'Pass'];
const MATCHING_TURN = ['I’m the guest', 'Save', 'Save', 'Save', 'Pass', 'Pass'];
const OPPOSING_TURN = ['I’m the guest', 'Pass', 'Save', 'Pass', 'Save', 'Pass'];

async function enterOwnerMood(device: Device) {
  await device.launchApp();
  await device.pressButton(/^Pick together/);
  await selectOption(device, 'Cozy');
}

/** Enters both moods, presses `buttonNames` in order and waits for `expectedText`. */
function createState(
  name: string,
  buttonNames: (string | RegExp)[],
  expectedText: string,
): ScreenState {
  return {
    name,
    async open(device) {
      await enterOwnerMood(device);
      await device.pressButton('Next');
      await selectOption(device, 'Adventurous');
      await pressButtons(device, buttonNames);
      await device.page.getByText(expectedText).waitFor();
    },
  };
}

export const togetherStates: ScreenState[] = [
  {name: 'together-owner-mood', isMain: true, open: enterOwnerMood},
  {
    name: 'together-offline',
    async open(device) {
      await enterOwnerMood(device);
      await device.pressButton('Next');
      await selectOption(device, 'Adventurous');
      await device.setOffline(true);
      await device.pressButton('Show our five');
      await device.page.getByRole('alert').waitFor();
    },
  },
  createState('together-first-turn', ['Show our five'], 'You swipe first'),
  createState('together-deck', ['Show our five', 'Start swiping'], 'Your turn'),
  createState('together-synopsis-sheet', ['Show our five', 'Start swiping', /% fit$/], 'Close'),
  {...createState('together-hand-over', OWNER_TURN, 'Pass the phone'), isMain: true},
  createState('together-matches', [...OWNER_TURN, ...MATCHING_TURN], '2 matches'),
  createState('together-no-match', [...OWNER_TURN, ...OPPOSING_TURN], 'No match yet'),
  createState(
    'together-halfway',
    [...OWNER_TURN, ...OPPOSING_TURN, 'Meet halfway'],
    'One of you said yes',
  ),
];
