import {recordSwipe} from '../../src/domain/swipes';
import type {Title} from '../../src/domain/title';
import {createSwipe, createUserData} from './factories';

/** The data of a viewer who swiped each of `titles` right, in order, at `savedAt`. */
export function createQueuedData(titles: Title[], savedAt = new Date(), data = createUserData()) {
  return titles
    .map(({id, genres}, index) =>
      createSwipe({titleId: id, genres, createdAt: savedAt.getTime() + index}),
    )
    .reduce(recordSwipe, data);
}
