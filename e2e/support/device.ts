import {type Page, test as base, expect} from '@playwright/test';

import type {UserData} from '../../src/domain/records';
import type {Title} from '../../src/domain/title';
import {loadUserData} from '../../src/store/loadUserData';
import {createUserData} from '../../test/support/factories';
import {createStorageEntries, MemoryStorage} from '../../test/support/memoryStorage';
import {API_BASE_URL} from './addresses';

const KEYBOARD_HEIGHT = 300;
const ANIMATION_DURATION_MS = 1000;

interface LaunchOptions {
  /** Null for a fresh install. */
  data?: UserData | null;
  cachedTitles?: Title[];
  path?: string;
}

/** Runs in the page. Writes `entries` when the preview assigns `window.device`, before the first read. */
function seedStorage(entries: Record<string, string>) {
  Object.defineProperty(window, 'device', {
    configurable: true,
    set(device: typeof window.device) {
      Object.defineProperty(window, 'device', {value: device});
      device.storage.setMany(entries);
    },
  });
}

/** The phone that a browser test holds: the preview's page, its store and the real server. */
export class Device {
  constructor(readonly page: Page) {}

  async launchApp({data = createUserData(), cachedTitles = [], path = '/'}: LaunchOptions = {}) {
    const seedScript = await this.page.addInitScript(
      seedStorage,
      data ? createStorageEntries(data, cachedTitles) : {},
    );
    await this.page.goto(path);
    await this.page.getByRole('button').first().waitFor();
    await seedScript.dispose();
  }

  async readStoredData() {
    const entries = await this.page.evaluate(async () =>
      window.device.storage.getMany(await window.device.storage.getAllKeys()),
    );
    return (await loadUserData(new MemoryStorage(entries))).data;
  }

  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', {name, exact: true}).first().click();
  }

  async pickFile(buttonName: string, fileName: string, text: string) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (
      await chooser
    ).setFiles({name: fileName, mimeType: 'text/plain', buffer: Buffer.from(text)});
  }

  async openTab(name: 'Home' | 'Search' | 'Chat' | 'Tonight' | 'Taste') {
    await this.page.getByRole('tab', {name}).click();
  }

  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
    // NetInfo listens to the connection's change event, which emulation does not always fire.
    await this.page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
  }

  /** Leaves each request that matches `pattern` unanswered, for a loading state. */
  async stallRequests(pattern: RegExp) {
    await this.page.route(
      url => url.origin === API_BASE_URL && pattern.test(url.pathname),
      () => undefined,
    );
  }

  async failRequests(pattern: RegExp) {
    await this.page.route(
      url => url.origin === API_BASE_URL && pattern.test(url.pathname),
      route => route.fulfill({status: 500, headers: {'access-control-allow-origin': '*'}}),
    );
  }

  /** A browser has no keyboard, so the window shrinks to the area that one would leave. */
  async openKeyboard() {
    const {width, height} = this.page.viewportSize();
    await this.page.setViewportSize({width, height: height - KEYBOARD_HEIGHT});
  }

  /** Waits for images and entry animations. A stalled image is part of a loading state. */
  async waitUntilSettled() {
    await this.page
      .waitForFunction(() => [...document.images].every(image => image.complete), null, {
        timeout: 8000,
      })
      .catch(() => undefined);
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
  }

  /** Returns the titles of a list route of the real server, such as "/titles?mood=cozy". */
  async fetchTitles(path: string): Promise<Title[]> {
    const response = await fetch(API_BASE_URL + path);
    return (await response.json()).titles;
  }

  async findTitle(name: string) {
    return (await this.fetchTitles(`/titles/search?q=${encodeURIComponent(name)}`))[0];
  }
}

/** Every test gets a phone with a notch, and fails on a warning or an error in the console. */
export const test = base.extend<{device: Device}>({
  device: async ({page}, provide) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      const isNetworkLog = message.text().startsWith('Failed to load resource');
      // A development build of Reanimated always logs this notice when the setting is on.
      const isMotionNotice = message.text().startsWith('[Reanimated] Reduced motion setting');
      if (['warning', 'error'].includes(message.type()) && !isNetworkLog && !isMotionNotice) {
        problems.push(message.text());
      }
    });
    const session = await page.context().newCDPSession(page);
    const insets = page.viewportSize().height > 700 ? {top: 54, bottom: 28} : {top: 24, bottom: 0};
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});

    await provide(new Device(page));

    expect(problems).toEqual([]);
  },
});
