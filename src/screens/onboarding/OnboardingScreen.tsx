import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import type {Settings} from '../../domain/records';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import {useBottomClearance} from '../../hooks/useBottomClearance';
import {useUpdateSettings} from '../../hooks/useUserData';
import {colors, sizes, spacing, tints} from '../../styles/theme';
import {BlindModePage} from './BlindModePage';
import {OnboardingHeader} from './OnboardingHeader';
import {PageDots} from './PageDots';
import {ReminderButtons} from './ReminderButtons';
import {ReminderPage} from './ReminderPage';
import {ServicesPage} from './ServicesPage';
import {WelcomePage} from './WelcomePage';

const PAGES = [
  {Page: WelcomePage, tint: colors.page},
  {Page: ServicesPage, tint: tints.teal},
  {Page: BlindModePage, tint: tints.violet},
  {Page: ReminderPage, tint: tints.plum},
];

/** Each page saves its answer at once, so "Skip" keeps what was already chosen. */
export function OnboardingScreen(): ReactElement {
  const updateSettings = useUpdateSettings();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomClearance();
  const [pageIndex, setPageIndex] = useState(0);
  const {Page, tint} = PAGES[pageIndex];
  const isFirstPage = pageIndex === 0;

  const showPreviousPage = isFirstPage ? undefined : (): void => setPageIndex(pageIndex - 1);
  useAndroidBack(showPreviousPage);

  function finishOnboarding(changes: Partial<Settings> = {}): void {
    updateSettings({...changes, onboarded: true});
  }

  // The poster wall runs under the header and the status bar.
  const marginTop = isFirstPage ? -(insets.top + sizes.header) : 0;
  return (
    <Screen tint={tint}>
      <OnboardingHeader onBack={showPreviousPage} onSkip={() => finishOnboarding()} />
      <View style={[styles.page, {marginTop}]}>
        <Page />
      </View>
      <View style={[styles.footer, {paddingBottom}]}>
        <PageDots pageIndex={pageIndex} pageCount={PAGES.length} />
        {pageIndex === PAGES.length - 1 ? (
          <ReminderButtons onAnswer={reminderOn => finishOnboarding({reminderOn})} />
        ) : (
          <Button
            label={isFirstPage ? 'Get started' : 'Continue'}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  footer: {gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.md},
});
