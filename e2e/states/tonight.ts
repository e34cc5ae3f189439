import type {Title} from '../../src/domain/title';
import {createQueuedData} from '../../test/support/queuedData';
import type {Device} from '../support/device';
import {LONG_NAME, type ScreenState} from '../support/screenState';

async function openQueue(device: Device, overrides: Partial<Title> = {}) {
  const evening = new Date();
  evening.setHours(21, 12);
  await device.page.clock.install({time: evening});
  const names = ['Paddington 2', 'Interstellar', 'Ted Lasso'];
  const titles = (await Promise.all(names.map(name => device.findTitle(name)))).map(title => ({
    ...title,
    ...overrides,
  }));
  await device.launchApp({data: createQueuedData(titles, evening), cachedTitles: titles});
  await device.openTab('Tonight');
  await device.page.getByText('Decide for me').waitFor();
}

export const tonightStates: ScreenState[] = [
  {name: 'tonight', isMain: true, open: device => openQueue(device)},
  {name: 'tonight-long-text', open: device => openQueue(device, {name: LONG_NAME})},
  {
    name: 'tonight-empty',
    async open(device) {
      await device.launchApp();
      await device.openTab('Tonight');
    },
  },
  {
    name: 'tonight-failed-image',
    async open(device) {
      await device.failRequests(/^\/posters\//);
      await openQueue(device);
    },
  },
  {
    name: 'tonight-removed',
    async open(device) {
      await openQueue(device);
      await device.pressButton(/^Remove/);
    },
  },
  {
    name: 'tonight-chosen',
    isMain: true,
    async open(device) {
      await openQueue(device, {
        services: ['netflix'],
        watchLinks: [{service: 'netflix', url: 'https://watch.test/1'}],
      });
      await device.pressButton(/^Pick this one/);
    },
  },
  {
    name: 'tonight-chosen-long-text',
    async open(device) {
      await openQueue(device, {name: LONG_NAME, services: []});
      await device.pressButton(/^Pick this one/);
    },
  },
  {
    name: 'tonight-decided',
    async open(device) {
      await openQueue(device, {watchLinks: []});
      await device.pressButton('Decide for me');
    },
  },
];
