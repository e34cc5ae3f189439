import {expect, type Page} from '@playwright/test';

import type {Title} from '../../src/domain/title';
import type {Service} from '../../src/domain/vocabulary';
import {API_BASE_URL} from './addresses';

/** Locates the title buttons of the rail, grid or list named `listLabel`. */
export function getTitleButtons(page: Page, listLabel: string) {
  return page
    .getByRole('group', {name: listLabel, exact: true})
    .getByRole('button', {name: /, \d{4}/});
}

async function fetchTitle(id: string): Promise<Title> {
  const responses = await Promise.all(
    ['movie', 'series'].map(kind => fetch(`${API_BASE_URL}/titles/${kind}/${id}`)),
  );
  return responses.find(response => response.ok).json();
}

/** Returns the names of the list's rendered titles that the server does not list on `service`. */
export async function findTitlesOffService(page: Page, listLabel: string, service: Service) {
  const posters = getTitleButtons(page, listLabel).getByTestId(/^poster-/);
  await expect(posters.first()).toBeVisible();
  const ids = await posters.evaluateAll(elements =>
    elements.map(element => element.dataset.testid.replace('poster-', '')),
  );
  const titles = await Promise.all(ids.map(fetchTitle));
  return titles.filter(title => !title.services.includes(service)).map(title => title.name);
}
