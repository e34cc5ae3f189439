import {fireEvent, screen, within} from '@testing-library/react-native';

import type {Title} from '../../src/domain/title';
import {advanceTime} from './renderApp';

const TITLE_LABEL = /^(.+), \d{4}/;

/** Returns the names of the rendered titles of the rail, grid or list named `listLabel`. */
export function getListedNames(listLabel: string) {
  return within(screen.getByLabelText(listLabel))
    .queryAllByRole('button', {name: TITLE_LABEL})
    .map(button => TITLE_LABEL.exec(button.props.accessibilityLabel)[1]);
}

export async function reachListEnd(listLabel: string) {
  fireEvent(screen.getByLabelText(listLabel), 'endReached');
  await advanceTime(100);
}

export function createListResponse(titles: Title[], nextPage: number | null = null) {
  const picks = titles.map(title => ({titleId: title.id, fit: 90, reason: 'A reason.'}));
  return {status: 200, body: {titles, nextPage, picks}};
}

export function createServerError() {
  return {status: 500, body: {}};
}
