import {setImmediate} from 'node:timers/promises';

const BATCH_SIZE = 256;

/** Calls `callback` for each item and yields to the event loop between batches. */
export async function forEachYielding<Item>(
  items: ArrayLike<Item>,
  callback: (item: Item, index: number) => void,
): Promise<void> {
  for (let index = 0; index < items.length; index++) {
    callback(items[index], index);
    if (index % BATCH_SIZE === BATCH_SIZE - 1) {
      await setImmediate();
    }
  }
}
