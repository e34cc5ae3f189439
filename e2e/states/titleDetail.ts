import {hideTitle, rateTitle} from '../../src/domain/library';
import type {Title} from '../../src/domain/title';
import {createUserData} from '../../test/support/factories';
import {openDetail} from '../support/detailFlows';
import type {Device} from '../support/device';
import {LONG_NAME, type ScreenState} from '../support/screenState';

/** Includes the lists: Home loads behind the detail, and would put the title in the cache. */
const TITLE_PATH = /^\/titles/;

async function openSampleDetail(device: Device, data = createUserData()) {
  await openDetail(device, await device.findTitle('Interstellar'), data);
}

/** The server's copy stays unanswered, so the screen shows the cached one with `overrides`. */
async function openCachedDetail(device: Device, overrides: Partial<Title>) {
  const title = {...(await device.findTitle('Interstellar')), ...overrides};
  await device.stallRequests(TITLE_PATH);
  await device.launchApp({cachedTitles: [title], path: `/title/movie/${title.id}`});
}

async function scrollToAskPanel(device: Device) {
  await device.page
    .getByRole('heading', {name: 'Ask about this'})
    .evaluate(element => element.scrollIntoView());
}

export const titleDetailStates: ScreenState[] = [
  {name: 'detail', isMain: true, open: openSampleDetail},
  {
    name: 'detail-blind',
    open: device => openSampleDetail(device, createUserData({}, {blindMode: true})),
  },
  {name: 'detail-no-trailer', open: device => openCachedDetail(device, {trailerUrl: null})},
  {name: 'detail-unavailable', open: device => device.launchApp({path: '/title/movie/unknown-id'})},
  {
    name: 'detail-selected',
    isMain: true,
    async open(device) {
      const title = await device.findTitle('Interstellar');
      const data = rateTitle(createUserData({}, {services: ['starz']}), title, 4, new Date());
      await openSampleDetail(device, hideTitle(data, title.id, new Date()));
      await device.pressButton('Add to tonight');
    },
  },
  {
    name: 'detail-answer',
    async open(device) {
      await openSampleDetail(device);
      await device.pressButton('OK for kids?');
      await device.page
        .getByRole('progressbar', {name: 'Writing a reply'})
        .waitFor({state: 'hidden'});
      await scrollToAskPanel(device);
    },
  },
  {
    name: 'detail-offline',
    async open(device) {
      await openSampleDetail(device);
      await device.waitUntilSettled();
      await device.setOffline(true);
      await device.page.getByRole('textbox').fill('Is the science accurate?');
      await device.pressButton('Send question');
      await scrollToAskPanel(device);
    },
  },
  {
    name: 'detail-keyboard',
    async open(device) {
      await openSampleDetail(device);
      await device.openKeyboard();
      await device.page.getByRole('textbox').fill('Would my father enjoy it?');
    },
  },
  {
    name: 'detail-loading',
    async open(device) {
      await device.stallRequests(TITLE_PATH);
      await openSampleDetail(device);
    },
  },
  {
    name: 'detail-error',
    async open(device) {
      await device.failRequests(TITLE_PATH);
      await openSampleDetail(device);
      await device.page.getByRole('button', {name: 'Try again'}).waitFor();
    },
  },
  {
    name: 'detail-failed-image',
    async open(device) {
      await device.failRequests(/^\/posters|\.mp4$/);
      await openSampleDetail(device);
      await device.page.getByRole('button', {name: 'Retry trailer'}).waitFor();
    },
  },
  {
    name: 'detail-long-text',
    open: device =>
      openCachedDetail(device, {
        name: LONG_NAME,
        genres: ['Science Fiction', 'Adventure', 'Documentary', 'Comedy', 'War'],
        services: ['netflix', 'prime', 'paramount', 'crunchyroll'],
        watchLinks: [{service: 'netflix', url: 'https://example.com/watch'}],
        backdropUrl: null,
        trailerUrl: 'https://example.com/trailer',
      }),
  },
];
