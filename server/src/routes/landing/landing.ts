import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';

import {secureHeaders} from 'hono/secure-headers';

import type {App, AppDependencies} from '../dependencies.js';
import {findTitleIndex, presentTitle} from '../presenters.js';
import {renderTitlePage, renderUnavailablePage} from './pages.js';
import {STYLESHEET} from './stylesheet.js';

const FONT_MODULE = '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

export function addLandingRoutes(app: App, {config, getSnapshot}: AppDependencies): void {
  const font = new Uint8Array(readFileSync(createRequire(import.meta.url).resolve(FONT_MODULE)));
  const pageHeaders = secureHeaders({
    // HSTS concerns the whole domain, so the operator's proxy decides it.
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      defaultSrc: ["'none'"],
      styleSrc: ["'self'"],
      fontSrc: ["'self'"],
      imgSrc: ['https:', new URL(config.PUBLIC_BASE_URL).origin],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  });

  app.get('/title/:kind/:id', pageHeaders, context => {
    const {catalog} = getSnapshot();
    const titleIndex = findTitleIndex(catalog, context.req.param());
    return titleIndex === undefined
      ? context.html(renderUnavailablePage(config), 404)
      : context.html(
          renderTitlePage(config, presentTitle(catalog, titleIndex, config.PUBLIC_BASE_URL)),
        );
  });

  app.get('/assets/landing.css', context =>
    context.body(STYLESHEET, 200, {
      'Content-Type': 'text/css; charset=utf-8',
      'Cache-Control': 'public, max-age=3600',
    }),
  );
  app.get('/assets/inter.woff2', context =>
    context.body(font, 200, {
      'Content-Type': 'font/woff2',
      'Cache-Control': 'public, max-age=2592000',
    }),
  );
}
