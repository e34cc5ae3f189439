import type {AccessibilityProps} from 'react-native';

const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Returns the props that make a view a slider for screen readers. iOS ignores `role="slider"`. */
export function createAdjustableProps(onStep: (step: 1 | -1) => void): AccessibilityProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({nativeEvent}) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
