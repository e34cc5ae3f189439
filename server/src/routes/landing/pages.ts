import {html} from 'hono/html';

import {SERVICE_NAMES} from '../../catalog/vocabulary.js';
import type {ServerConfig} from '../../config.js';
import type {Title} from '../schemas.js';

/** The `html` tag escapes every value that is interpolated into it. */
type Html = ReturnType<typeof html>;

const APP_SCHEME = 'duskreel://';
const MAX_DESCRIPTION_LENGTH = 200;

function formatRuntime(minutes: number): string {
  const parts = [
    minutes >= 60 && `${Math.floor(minutes / 60)} h`,
    minutes % 60 > 0 && `${minutes % 60} min`,
  ];
  return parts.filter(Boolean).join(' ');
}

function formatFacts({
  kind,
  year,
  runtimeMinutes,
  seasonCount,
  advisory,
  averageRating,
}: Title): string {
  const seasons = seasonCount
    ? `${seasonCount} ${seasonCount === 1 ? 'season' : 'seasons'}`
    : 'Series';
  const length = kind === 'series' ? seasons : runtimeMinutes && formatRuntime(runtimeMinutes);
  return [year, length, advisory, averageRating && `★ ${averageRating.toFixed(1)}`]
    .filter(Boolean)
    .join(' · ');
}

function formatDescription(title: Title): string {
  const characters = [...(title.synopsis || formatFacts(title))];
  return characters.length > MAX_DESCRIPTION_LENGTH
    ? `${characters
        .slice(0, MAX_DESCRIPTION_LENGTH - 1)
        .join('')
        .trimEnd()}…`
    : characters.join('');
}

function renderStoreLinks({APP_STORE_URL, PLAY_STORE_URL}: ServerConfig): Html {
  return html`<nav class="stores">
    ${APP_STORE_URL && html`<a class="pill" href="${APP_STORE_URL}">Get it for iPhone</a>`}
    ${PLAY_STORE_URL && html`<a class="pill" href="${PLAY_STORE_URL}">Get it for Android</a>`}
  </nav>`;
}

function renderPage(
  config: ServerConfig,
  page: {title: string; head: Html; main: Html; action: Html},
): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="theme-color" content="#2A0A55" />
        <title>${page.title} · Duskreel</title>
        <link rel="stylesheet" href="../../assets/landing.css" />
        <meta property="og:site_name" content="Duskreel" />
        <meta property="og:title" content="${page.title}" />
        ${page.head}
      </head>
      <body>
        <header class="wordmark">Duskreel</header>
        <main>
          ${page.main}
          <p class="caption">Duskreel turns your mood into five picks for tonight.</p>
          ${renderStoreLinks(config)}
        </main>
        <footer>${page.action}</footer>
      </body>
    </html>`;
}

function renderServices({services, watchLinks}: Title): Html[] {
  return services.map(service => {
    const url = watchLinks.find(link => link.service === service)?.url;
    return url
      ? html`<li><a class="pill ${service}" href="${url}">${SERVICE_NAMES[service]} ↗</a></li>`
      : html`<li><span class="pill ${service}">${SERVICE_NAMES[service]}</span></li>`;
  });
}

export function renderTitlePage(config: ServerConfig, title: Title): Html {
  const path = `title/${title.kind}/${encodeURIComponent(title.id)}`;
  const description = formatDescription(title);
  return renderPage(config, {
    title: `${title.name} (${title.year})`,
    head: html`<meta name="description" content="${description}" />
      <meta property="og:description" content="${description}" />
      <meta
        property="og:type"
        content="${title.kind === 'movie' ? 'video.movie' : 'video.tv_show'}" />
      <meta property="og:url" content="${config.PUBLIC_BASE_URL}/${path}" />
      <meta property="og:image" content="${title.posterUrl}" />
      <meta name="twitter:card" content="summary" />`,
    main: html`<div class="hero">
        <img class="glow" src="${title.posterUrl}" alt="" />
        <span class="watermark" aria-hidden="true">Tonight</span>
        <img class="poster" src="${title.posterUrl}" alt="Poster of ${title.name}" />
      </div>
      <h1 dir="auto">${title.name}</h1>
      <p class="facts">${formatFacts(title)}<br />${title.genres.slice(0, 3).join(', ')}</p>
      <ul class="services" aria-label="Where to watch">
        ${renderServices(title)}
      </ul>
      ${title.synopsis && html`<p class="synopsis" dir="auto">${title.synopsis}</p>`}`,
    action: html`<a class="button" href="${APP_SCHEME}${path}">Open in Duskreel</a>`,
  });
}

export function renderUnavailablePage(config: ServerConfig): Html {
  return renderPage(config, {
    title: 'Title unavailable',
    head: html`<meta name="robots" content="noindex" />`,
    main: html`<div class="hero">
        <span class="watermark" aria-hidden="true">Missing</span>
        <div class="poster sunset"></div>
      </div>
      <h1>Title unavailable</h1>
      <p class="facts">
        We can’t find this one. The link may be cut short, so ask for it again or find another pick.
      </p>`,
    action: html`<a class="button" href="${APP_SCHEME}">Open Duskreel</a>`,
  });
}
