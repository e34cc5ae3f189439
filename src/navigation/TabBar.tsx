import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {ChatRoundLineIcon as ChatBoldIcon} from '@solar-icons/react-native/bold/chat-round-line';
import {HomeIcon as HomeBoldIcon} from '@solar-icons/react-native/bold/home';
import {MagnifierIcon as SearchBoldIcon} from '@solar-icons/react-native/bold/magnifier';
import {MoonStarsIcon as MoonBoldIcon} from '@solar-icons/react-native/bold/moon-stars';
import {PieChart2Icon as ChartBoldIcon} from '@solar-icons/react-native/bold/pie-chart-2';
import type {Icon} from '@solar-icons/react-native/lib/types';
import {ChatRoundLineIcon} from '@solar-icons/react-native/linear/chat-round-line';
import {HomeIcon} from '@solar-icons/react-native/linear/home';
import {MagnifierIcon} from '@solar-icons/react-native/linear/magnifier';
import {MoonStarsIcon} from '@solar-icons/react-native/linear/moon-stars';
import {PieChart2Icon} from '@solar-icons/react-native/linear/pie-chart-2';
import type {ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';

import {EdgeFade} from '../components/EdgeFade';
import {Glyph} from '../components/Glyph';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {useAdapters} from '../hooks/useAppContext';
import {useBottomClearance} from '../hooks/useBottomClearance';
import {useQueue} from '../hooks/useUserData';
import {colors, fonts, glassSurface, radii, sizes, spacing} from '../styles/theme';

const TAB_ICONS: Record<string, {idle: Icon; active: Icon}> = {
  Home: {idle: HomeIcon, active: HomeBoldIcon},
  Search: {idle: MagnifierIcon, active: SearchBoldIcon},
  Chat: {idle: ChatRoundLineIcon, active: ChatBoldIcon},
  Tonight: {idle: MoonStarsIcon, active: MoonBoldIcon},
  Taste: {idle: PieChart2Icon, active: ChartBoldIcon},
};

interface TabProps {
  name: string;
  isActive: boolean;
  queueLength?: number;
  onPress: () => void;
}

function Tab({name, isActive, queueLength, onPress}: TabProps): ReactElement {
  const color = isActive ? colors.text : colors.textSupporting;
  const label = queueLength === undefined ? name : `${name}, ${queueLength} queued`;
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}>
      <View>
        <Glyph icon={TAB_ICONS[name][isActive ? 'active' : 'idle']} size={24} color={color} />
        {queueLength !== undefined && (
          <View testID="queue-badge" style={[styles.badge, queueLength === 0 && styles.emptyBadge]}>
            <Text variant="tab" allowFontScaling={false} style={styles.strong}>
              {queueLength}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="tab"
        color={color}
        maxFontSizeMultiplier={1.3}
        style={isActive && styles.strong}>
        {name}
      </Text>
    </Touchable>
  );
}

export function TabBar({state, navigation}: BottomTabBarProps): ReactElement {
  const {Blur} = useAdapters();
  const bottom = useBottomClearance();
  const queueLength = useQueue().length;

  function selectTab({key, name}: {key: string; name: string}): void {
    navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
    navigation.navigate(name);
  }

  return (
    <>
      <EdgeFade height={bottom + sizes.tabBar + 12} midpoint={0.18} />
      <View style={[styles.pill, {bottom}]}>
        {/* Android's blur view redraws the whole window, lists included, on every frame. */}
        {Platform.OS !== 'android' && <Blur amount={20} />}
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => (
            <Tab
              key={route.key}
              name={route.name}
              isActive={index === state.index}
              queueLength={route.name === 'Tonight' ? queueLength : undefined}
              onPress={() => selectTab(route)}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: sizes.tabBar,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  tabs: {
    ...glassSurface,
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.floating,
  },
  tab: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs},
  strong: {fontFamily: fonts.semiBold},
  badge: {
    position: 'absolute',
    top: -6,
    left: 15,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.buttonEnd,
  },
  emptyBadge: {backgroundColor: '#4A4856'},
});
