import {act, screen} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';

import {advanceTime, pressControl, renderApp} from './renderApp';

/** Longer than a card's exit and the lock that follows a tap. */
export const SETTLE_MS = 400;

export async function submitVibeCheck() {
  await pressControl('Vibe check');
  await pressControl('Cozy', 'radio');
  await pressControl('Show my five');
  await advanceTime(0);
}

export async function openDeck(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await submitVibeCheck();
  await screen.findByTestId('top-card');
  return app;
}

/** Presses each button, and waits for its animation before the next. */
export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressControl(name);
    await advanceTime(SETTLE_MS);
  }
}

export function getTopCardName() {
  return screen.getByTestId('card-name').props.children;
}

/** Drags the card of `titleId` through each horizontal offset, and releases it at the last. */
export async function dragCard(titleId: string, offsets: number[], velocityX = 0) {
  const gesture = createGestureController(`pan-${titleId}`);
  await act(async () => {
    gesture.begin();
    gesture.activate();
    offsets.forEach(translationX => gesture.update({translationX, translationY: 0}));
    gesture.end({translationX: offsets.at(-1), velocityX});
  });
  await advanceTime(0);
}
