import {createUserData} from '../../test/support/factories';
import type {Device} from '../support/device';
import type {ScreenState} from '../support/screenState';
import {openTasteTab} from '../support/tasteData';

const PERSONA_PATH = /^\/ai\/persona/;

async function openUnlockedTaste(device: Device, data = createUserData()) {
  await openTasteTab(device, 14, data);
  await device.page.getByText('Your taste twin', {exact: true}).waitFor();
}

async function openShareCard(device: Device) {
  const download = device.page.waitForEvent('download');
  await device.pressButton('Share card');
  await download;
}

function createDataWithLongPersona() {
  const data = createUserData();
  const persona =
    'You go for warm, far-off worlds, and you know within seconds when something is too grim. '.repeat(
      2,
    );
  return {
    ...data,
    tasteProfile: {
      ...data.tasteProfile,
      archetype: 'The Underdog Champion',
      persona,
      archetypeMatch: 100,
      personaSwipeCount: 14,
    },
  };
}

export const tasteStates: ScreenState[] = [
  {name: 'taste', isMain: true, open: openUnlockedTaste},
  {
    name: 'taste-insights',
    async open(device) {
      await openUnlockedTaste(device);
      await device.page
        .getByText('within five seconds')
        .evaluate(element => element.scrollIntoView());
    },
  },
  {name: 'taste-empty', isMain: true, open: device => openTasteTab(device, 0)},
  {name: 'taste-locked', open: device => openTasteTab(device, 6)},
  {
    name: 'taste-loading',
    async open(device) {
      await device.stallRequests(PERSONA_PATH);
      await openTasteTab(device, 10);
    },
  },
  {
    name: 'taste-error',
    async open(device) {
      await device.failRequests(PERSONA_PATH);
      await openTasteTab(device, 10);
      await device.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'taste-offline',
    async open(device) {
      await device.failRequests(PERSONA_PATH);
      await openTasteTab(device, 10);
      await device.waitUntilSettled();
      await device.setOffline(true);
      await device.page.getByText('when you reconnect').waitFor();
    },
  },
  {
    name: 'taste-failed-image',
    async open(device) {
      await device.failRequests(/^\/posters/);
      await openUnlockedTaste(device);
    },
  },
  {name: 'taste-long-text', open: device => openUnlockedTaste(device, createDataWithLongPersona())},
  {
    name: 'taste-share-card',
    isMain: true,
    async open(device) {
      await openUnlockedTaste(device);
      await openShareCard(device);
    },
  },
  {
    name: 'taste-share-card-long-text',
    async open(device) {
      await openUnlockedTaste(device, createDataWithLongPersona());
      await openShareCard(device);
    },
  },
];
