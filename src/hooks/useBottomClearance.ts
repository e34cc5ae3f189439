import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {sizes, spacing} from '../styles/theme';

/** Returns the bottom padding that keeps content clear of the home bar. */
export function useBottomClearance(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Returns the bottom padding that keeps content clear of the floating tab bar. */
export function useTabBarClearance(): number {
  return useBottomClearance() + sizes.tabBar + spacing.md;
}
