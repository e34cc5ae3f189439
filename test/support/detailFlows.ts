import {screen} from '@testing-library/react-native';

import type {Title} from '../../src/domain/title';
import {advanceTime, renderApp} from './renderApp';

export function getTitleLink({kind, id}: Title) {
  return `duskreel://title/${kind}/${id}`;
}

/** Launches the app on the detail of `title`, the only title in the catalog unless overridden. */
export async function renderDetail(title: Title, options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({titles: [title], initialUrl: getTitleLink(title), ...options});
  await screen.findByRole('heading', {name: title.name});
  await advanceTime(0);
  return app;
}

/** Returns whether each mounted poster or backdrop is blurred. */
export function getImageBlurStates() {
  return screen
    .getAllByTestId('image', {includeHiddenElements: true})
    .filter(image => image.props.source.uri.includes('/posters/'))
    .map(image => image.props.blurRadius > 0);
}
