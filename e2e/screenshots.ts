import type {Page} from '@playwright/test';

import {test} from './support/device';
import {loadScreenStates} from './support/loadScreenStates';

const PHONES = [
  {width: 390, height: 844, capturesEveryState: true},
  {width: 360, height: 640},
  {width: 430, height: 932},
  {width: 390, height: 844, hasLargeText: true},
];

/**
 * react-native-web ignores the system font scale. This is harsher than a phone at 200%, where
 * `maxFontSizeMultiplier` caps some text and layouts adapt to `fontScale`.
 */
function doubleTextSize(page: Page) {
  return page
    .locator('[dir], [dir] span, input, textarea')
    .evaluateAll((elements: HTMLElement[]) => {
      // Nested text inherits its size, so every size is read before any is written.
      const sizes = elements.map(element => {
        const {fontSize, lineHeight} = getComputedStyle(element);
        return {fontSize: `calc(2 * ${fontSize})`, lineHeight: `calc(2 * ${lineHeight})`};
      });
      elements.forEach((element, index) => Object.assign(element.style, sizes[index]));
    });
}

for (const {width, height, capturesEveryState, hasLargeText} of PHONES) {
  const directoryName = hasLargeText ? 'large-text' : `${width}x${height}`;
  test.describe(directoryName, () => {
    test.use({viewport: {width, height}, deviceScaleFactor: 2});
    for (const {name, open} of loadScreenStates().filter(
      state => capturesEveryState || state.isMain,
    )) {
      test(name, async ({device, page}) => {
        await open(device);
        await device.waitUntilSettled();
        if (hasLargeText) {
          await doubleTextSize(page);
          await device.waitUntilSettled();
        }
        await page.screenshot({path: `screenshots/${directoryName}/${name}.png`});
      });
    }
  });
}
