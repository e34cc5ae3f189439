import type {App, AppDependencies} from './dependencies.js';
import {eventsRoute} from './events.contract.js';

export function addEventRoutes(app: App, {getSnapshot, countEvent}: AppDependencies): void {
  app.openapi(eventsRoute, context => {
    const {indexById} = getSnapshot().catalog;
    for (const {name, titleId} of context.req.valid('json').events) {
      // An id outside the catalog is free text, which is never stored.
      countEvent({name, titleId: titleId && indexById.has(titleId) ? titleId : undefined});
    }
    return context.body(null, 202);
  });
}
