import {setImmediate} from 'node:timers/promises';

const MAX_SLICE_MS = 4;
/** Reading the clock costs more than most items do. */
const ITEMS_PER_CLOCK_READ = 16;

/** Calls `callback` for each item, and yields to the event loop every few milliseconds. */
export async function forEachYielding<Item>(
  items: ArrayLike<Item>,
  callback: (item: Item, index: number) => void,
): Promise<void> {
  let index = 0;
  const runSlice = (): void => {
    const deadline = performance.now() + MAX_SLICE_MS;
    while (index < items.length) {
      callback(items[index], index++);
      if (index % ITEMS_PER_CLOCK_READ === 0 && performance.now() > deadline) {
        return;
      }
    }
  };
  while (index < items.length) {
    runSlice();
    await setImmediate();
  }
}
