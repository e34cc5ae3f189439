import {askRoute, chatRoute, personaRoute, picksRoute} from './ai.contract.js';
import type {App, AppDependencies} from './dependencies.js';
import {presentPicks, presentTitles, requireTitleIndex} from './presenters.js';

export function addAiRoutes(app: App, {config, assistant, getSnapshot}: AppDependencies): void {
  app.openapi(picksRoute, async context => {
    const {catalog} = getSnapshot();
    const picks = await assistant.getPicks(catalog, context.req.valid('json'));
    return context.json(presentPicks(catalog, picks, config.PUBLIC_BASE_URL), 200);
  });

  app.openapi(chatRoute, async context => {
    const {catalog} = getSnapshot();
    const {text, titleIndexes, constraints} = await assistant.getChatReply(
      catalog,
      context.req.valid('json'),
    );
    const titles = presentTitles(catalog, titleIndexes, config.PUBLIC_BASE_URL);
    return context.json({text, titleIds: titles.map(title => title.id), titles, constraints}, 200);
  });

  app.openapi(askRoute, async context => {
    const {catalog} = getSnapshot();
    const request = context.req.valid('json');
    const titleIndex = requireTitleIndex(catalog, {id: request.titleId});
    return context.json({answer: await assistant.getAnswer(catalog, titleIndex, request)}, 200);
  });

  app.openapi(personaRoute, async context =>
    context.json(await assistant.getPersona(context.req.valid('json')), 200),
  );
}
