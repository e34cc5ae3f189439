import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

import {test} from './support/device';
import {loadScreenStates} from './support/loadScreenStates';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = [
  'button',
  'tab',
  'radio',
  'checkbox',
  'switch',
  'link',
  'slider',
  'textbox',
] as const;

async function findAxeViolations(page: Page) {
  const {violations} = await new AxeBuilder({page}).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

async function findSmallTargets(page: Page) {
  const controls = CONTROL_ROLES.map(role => page.getByRole(role)).reduce((all, next) =>
    all.or(next),
  );
  return controls.evaluateAll(
    (elements: HTMLElement[], minimum) =>
      elements
        .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < minimum)
        .map(
          element =>
            `${element.ariaLabel ?? element.textContent}: ${element.offsetWidth}x${element.offsetHeight}`,
        ),
    MIN_TARGET_SIZE,
  );
}

for (const {name, open} of loadScreenStates()) {
  test(`${name} meets WCAG AA with 44 pt targets`, async ({device, page}) => {
    await open(device);
    await device.waitUntilSettled();

    expect([...(await findAxeViolations(page)), ...(await findSmallTargets(page))]).toEqual([]);
  });
}
