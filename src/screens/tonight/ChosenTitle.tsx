import {CrownMinimalisticIcon} from '@solar-icons/react-native/bold/crown-minimalistic';
import {StarsIcon} from '@solar-icons/react-native/bold/stars';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {AiPanel} from '../../components/AiPanel';
import {Button} from '../../components/Button';
import {FadeIn} from '../../components/FadeIn';
import {Glyph} from '../../components/Glyph';
import {Poster} from '../../components/Poster';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {Watermark} from '../../components/Watermark';
import {clamp} from '../../domain/clamp';
import {formatLength, joinFacts} from '../../domain/format';
import type {Title} from '../../domain/title';
import {formatEndTime} from '../../domain/watchTime';
import {useOpenTitle} from '../../hooks/useOpenTitle';
import {colors, radii, spacing, withOpacity} from '../../styles/theme';
import {Laurel} from './Laurel';
import {WatchAction} from './WatchAction';

/** The height of everything on the screen but the poster. */
const SURROUNDING_HEIGHT = 540;
const MAX_LARGE_NAME_LENGTH = 36;

interface ChosenTitleProps {
  title: Title;
  /** Why "Decide for me" chose it. */
  reason?: string;
  now: Date;
  onClearChoice: () => void;
}

export function ChosenTitle({title, reason, now, onClearChoice}: ChosenTitleProps): ReactElement {
  const openTitle = useOpenTitle();
  const posterWidth = Math.round(
    clamp((useSafeAreaFrame().height - SURROUNDING_HEIGHT) / 1.5, 128, 230),
  );
  return (
    <FadeIn>
      <Watermark text="Tonight" style={styles.watermark} />
      <View style={styles.artwork}>
        <Laurel side="left" height={posterWidth} />
        <Touchable
          aria-label={`Tonight’s pick: ${title.name}`}
          onPress={() => openTitle(title)}
          style={styles.poster}>
          <Poster title={title} width={posterWidth} radius={radii.lg} />
        </Touchable>
        <Laurel side="right" height={posterWidth} />
      </View>
      <View style={styles.badge}>
        <Glyph icon={CrownMinimalisticIcon} size={16} color={colors.textOnLight} />
        <Text variant="label" color={colors.textOnLight}>
          Tonight’s pick
        </Text>
      </View>
      <View style={styles.details}>
        <View style={styles.text}>
          <Text
            role="heading"
            variant={title.name.length > MAX_LARGE_NAME_LENGTH ? 'cardTitle' : 'screenTitle'}
            centered
            numberOfLines={3}>
            {title.name}
          </Text>
          <Text variant="caption" color={colors.textSupporting} centered>
            {joinFacts(title.year, formatLength(title), formatEndTime(title, now))}
          </Text>
        </View>
        {reason && (
          <AiPanel style={styles.reason}>
            <Glyph icon={StarsIcon} size={18} color={colors.lilac} />
            <Text variant="caption" style={styles.reasonText}>
              {reason}
            </Text>
          </AiPanel>
        )}
        <WatchAction title={title} />
      </View>
      <Button
        label="Change my mind"
        variant="plain"
        compact
        onPress={onClearChoice}
        style={styles.change}
      />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  watermark: {marginTop: -spacing.sm, marginBottom: -spacing.lg},
  artwork: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  poster: {borderRadius: radii.lg, boxShadow: `0 0 64px ${withOpacity(colors.warning, 0.3)}`},
  badge: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -12,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.warning,
  },
  details: {gap: 12, paddingTop: 12, paddingHorizontal: spacing.md},
  text: {gap: spacing.xs},
  reason: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.lg,
  },
  reasonText: {flex: 1},
  change: {alignSelf: 'center', marginTop: spacing.xs},
});
