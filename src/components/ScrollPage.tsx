import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {useBottomClearance} from '../hooks/useBottomClearance';
import {spacing} from '../styles/theme';

interface ScrollPageProps {
  children: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
}

export function PageFooter({children}: {children: ReactNode}): ReactElement {
  return <View style={[styles.page, {paddingBottom: useBottomClearance()}]}>{children}</View>;
}

/** A scrolling column of cards with the page's gutters. */
export function ScrollPage({children, footer}: ScrollPageProps): ReactElement {
  const bottomClearance = useBottomClearance();
  return (
    <>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[
          styles.page,
          styles.content,
          {paddingBottom: footer ? spacing.sm : bottomClearance},
        ]}>
        {children}
      </ScrollView>
      {footer && <PageFooter>{footer}</PageFooter>}
    </>
  );
}

const styles = StyleSheet.create({
  page: {gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm},
  content: {flexGrow: 1},
});
