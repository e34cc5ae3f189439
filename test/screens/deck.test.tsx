import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';

import {MainScreen} from '../../src/navigation/MainScreen';
import {VibeCheckScreen} from '../../src/screens/vibeCheck/VibeCheckScreen';
import {dragCard, getTopCardName, openDeck, pressButtons, SETTLE_MS} from '../support/deckFlows';
import {createUserData} from '../support/factories';
import {advanceTime, pressControl, setAppState, STUB_TITLES} from '../support/renderApp';

const [paddington, amelie] = STUB_TITLES;

test('the top card shows its position, fit, facts and reason', async () => {
  await openDeck();

  for (const text of [
    'Cozy · 1 of 5',
    '94% fit',
    '2017 · 1 h 44 min · PG · Netflix',
    'A canned reason to watch Paddington 2.',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

describe('swiping', () => {
  test.each([
    ['a drag to the right', [60, 140], 0, 'right'],
    ['a drag to the left', [-140], 0, 'left'],
    ['a short fling', [30], 900, 'right'],
  ])('%s records a swipe', async (_name, offsets, velocityX, direction) => {
    const {readStoredData} = await openDeck();

    await dragCard(paddington.id, offsets, velocityX);

    expect((await readStoredData()).swipes).toMatchObject([
      {titleId: paddington.id, direction, source: 'vibe', mood: 'cozy'},
    ]);
  });

  test.each([
    ['a short drag', [40], 0],
    ['a fling back across the centre', [140], -2000],
  ])('%s keeps the card', async (_name, offsets, velocityX) => {
    await openDeck();

    await dragCard(paddington.id, offsets, velocityX);

    expect(screen.getByText('Cozy · 1 of 5')).toBeOnTheScreen();
  });

  test('crossing the threshold gives one haptic tick', async () => {
    const {adapters} = await openDeck();

    await dragCard(paddington.id, [40, 100, 120, 140]);

    expect(adapters.playHapticTick).toHaveBeenCalledTimes(1);
  });

  test('two fast swipes make one record each', async () => {
    const {readStoredData} = await openDeck();

    await dragCard(paddington.id, [140]);
    await dragCard(amelie.id, [140]);

    expect((await readStoredData()).swipes.map(swipe => swipe.titleId)).toEqual([
      paddington.id,
      amelie.id,
    ]);
  });

  test('a double tap on Save makes one record', async () => {
    const {readStoredData} = await openDeck();

    await pressControl('Save');
    await pressControl('Save');

    expect((await readStoredData()).swipes).toHaveLength(1);
  });

  test('a button pressed during a drag makes the only record', async () => {
    const {readStoredData} = await openDeck();
    const gesture = createGestureController(`pan-${paddington.id}`);
    await act(async () => {
      gesture.begin();
      gesture.activate();
    });

    await act(async () => {
      fireEvent.press(screen.getByRole('button', {name: 'Pass'}));
      gesture.end({translationX: 140, velocityX: 0});
    });
    await advanceTime(SETTLE_MS);

    expect((await readStoredData()).swipes).toMatchObject([{direction: 'left'}]);
  });

  test('a swipe re-renders no screen behind the deck', async () => {
    await openDeck();
    await advanceTime(1000);
    // A component that renders again passes new props objects to its children.
    const collectProps = () =>
      [MainScreen, VibeCheckScreen].flatMap(type =>
        screen
          .UNSAFE_getByType(type)
          .findAll(() => true)
          .map(node => node.props),
      );
    const propsBefore = new Set(collectProps());

    await pressButtons('Save', 'Pass');

    expect(screen.getByText('Cozy · 3 of 5')).toBeOnTheScreen();
    expect(collectProps().filter(props => !propsBefore.has(props)).length).toBe(0);
  });
});

describe('with a screen reader', () => {
  function performAction(actionName: string) {
    fireEvent(screen.getByRole('button', {name: /% fit$/}), 'accessibilityAction', {
      nativeEvent: {actionName},
    });
    return advanceTime(0);
  }

  test("the card's Save action queues it", async () => {
    const {readStoredData} = await openDeck();

    await performAction('right');

    expect((await readStoredData()).queue).toMatchObject([{titleId: paddington.id}]);
  });

  test('a decision is announced with the next card', async () => {
    await openDeck();

    await performAction('left');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Paddington 2: Passed. Amélie, 91% fit. A canned reason to watch Amélie.',
    );
  });
});

describe('decision time', () => {
  async function saveAndReadSeconds({readStoredData}) {
    await pressControl('Save');
    return Math.floor((await readStoredData()).swipes.at(-1).decisionMs / 1000);
  }

  test('starts again with each card', async () => {
    const app = await openDeck();
    await advanceTime(20_000);
    await pressControl('Pass');
    await advanceTime(2000);

    expect(await saveAndReadSeconds(app)).toBe(2);
  });

  test('leaves out time in the background', async () => {
    const app = await openDeck();
    await advanceTime(2000);
    await setAppState('background');
    await advanceTime(20_000);
    await setAppState('active');
    await advanceTime(1000);

    expect(await saveAndReadSeconds(app)).toBe(3);
  });

  test('leaves out time on the detail screen', async () => {
    const app = await openDeck();
    await advanceTime(2000);
    await pressControl(/% fit$/);
    await advanceTime(20_000);
    await pressControl('Back');

    expect(await saveAndReadSeconds(app)).toBe(2);
  });
});

describe('after the detail screen', () => {
  test('a title saved there counts as swiped', async () => {
    await openDeck();

    await pressButtons(/% fit$/, 'Add to tonight', 'Back');

    expect(screen.getByText('Cozy · 2 of 5')).toBeOnTheScreen();
    expect(getTopCardName()).toBe('Amélie');
  });

  test.each(['Watched', 'Not for me'])('a title marked "%s" is replaced', async label => {
    await openDeck();

    await pressButtons(/% fit$/, label, 'Back');

    expect(screen.getByText('Cozy · 1 of 5')).toBeOnTheScreen();
    expect(getTopCardName()).toBe('Amélie');
  });
});

describe('in blind mode', () => {
  const openBlindDeck = () => openDeck({data: createUserData({}, {blindMode: true})});

  function isPosterBlurred(titleId: string) {
    const posters = screen.getAllByTestId(`poster-${titleId}`, {includeHiddenElements: true});
    return posters.at(-1).findByProps({testID: 'image'}).props.blurRadius > 0;
  }

  test('the top card has the blur view', async () => {
    await openBlindDeck();

    expect(screen.getByTestId('top-card').findAllByProps({testID: 'blur-view'})).not.toEqual([]);
  });

  test('a saved card stays in view with its poster revealed', async () => {
    await openBlindDeck();

    await pressButtons('Save');

    expect(getTopCardName()).toBe('Paddington 2');
    expect([paddington.id, amelie.id].map(isPosterBlurred)).toEqual([false, true]);
  });

  test('the next card follows the reveal', async () => {
    await openBlindDeck();

    await pressButtons('Save');
    await advanceTime(3 * SETTLE_MS);

    expect(getTopCardName()).toBe('Amélie');
  });

  test.each([[['Pass']], [['Save', 'Undo']]])('%j leaves the poster hidden', async buttons => {
    await openBlindDeck();

    await pressButtons(...buttons);

    expect(isPosterBlurred(paddington.id)).toBe(true);
  });
});
