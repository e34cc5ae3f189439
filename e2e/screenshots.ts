import {test} from './support/device';
import {loadScreenStates} from './support/loadScreenStates';

const PHONES = [
  {width: 390, height: 844, capturesEveryState: true},
  {width: 360, height: 640, capturesEveryState: false},
  {width: 430, height: 932, capturesEveryState: false},
];

for (const {width, height, capturesEveryState} of PHONES) {
  const size = `${width}x${height}`;
  test.describe(size, () => {
    test.use({viewport: {width, height}, deviceScaleFactor: 2});
    for (const {name, open} of loadScreenStates().filter(
      state => capturesEveryState || state.isMain,
    )) {
      test(name, async ({device, page}) => {
        await open(device);
        await device.waitUntilSettled();
        await page.screenshot({path: `screenshots/${size}/${name}.png`});
      });
    }
  });
}
