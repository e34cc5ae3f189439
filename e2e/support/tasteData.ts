import {recordSwipe} from '../../src/domain/swipes';
import {createSwipe, createUserData} from '../../test/support/factories';
import type {Device} from './device';

/** Opens the Taste tab of a viewer with `swipeCount` swipes on cozy titles, most of them saved. */
export async function openTasteTab(device: Device, swipeCount: number, data = createUserData()) {
  const titles = (await device.fetchTitles('/titles?mood=cozy')).slice(0, swipeCount);
  const yesterdayEvening = new Date(Date.now() - 24 * 60 * 60 * 1000).setHours(20);
  const swipes = titles.map(({id, genres}, index) =>
    createSwipe({
      titleId: id,
      genres,
      direction: index % 3 === 2 ? 'left' : 'right',
      decisionMs: index % 4 === 0 ? 9000 : 2000,
      createdAt: yesterdayEvening + index,
    }),
  );
  await device.launchApp({data: swipes.reduce(recordSwipe, data), cachedTitles: titles});
  await device.openTab('Taste');
}
