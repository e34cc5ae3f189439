import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {AddToTonightButton} from '../../components/AddToTonightButton';
import {FadeIn} from '../../components/FadeIn';
import {FitBadge} from '../../components/FitBadge';
import {Poster} from '../../components/Poster';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatTitleFacts} from '../../domain/format';
import type {RankedTitle} from '../../domain/picks';
import type {Title} from '../../domain/title';
import {useSettings} from '../../hooks/useUserData';
import {colors, radii, spacing, withOpacity} from '../../styles/theme';
import {useTitleActions} from '../../hooks/useTitleActions';

/** The poster's width as a share of the window's height, so that the button fits on a small phone. */
const POSTER_WIDTH_RATIO = 0.245;

export function useTopPosterWidth(): number {
  return Math.round(useWindowDimensions().height * POSTER_WIDTH_RATIO);
}

interface TopResultProps extends RankedTitle {
  accentColor: string;
  onPress: (title: Title) => void;
}

export function TopResult({
  title,
  fit,
  reason,
  accentColor,
  onPress,
}: TopResultProps): ReactElement {
  const {services} = useSettings();
  const {isQueued, toggleQueued} = useTitleActions(title, 'rail');
  const posterWidth = useTopPosterWidth();
  const glow = {boxShadow: `0 16px 64px ${withOpacity(accentColor, 0.24)}`};
  return (
    <FadeIn style={styles.container}>
      <Touchable
        aria-label={`${title.name}, ${title.year}. ${fit}% fit`}
        onPress={() => onPress(title)}
        style={[styles.poster, glow]}>
        <Poster title={title} width={posterWidth} radius={radii.lg} showsName={false} />
        <FitBadge fit={fit} style={styles.badge} />
      </Touchable>
      <Text role="heading" variant="cardTitle" centered>
        {title.name}
      </Text>
      <Text variant="caption" color={colors.textSupporting} centered>
        {formatTitleFacts(title, services)}
      </Text>
      <Text centered style={styles.reason}>
        {reason}
      </Text>
      <AddToTonightButton isQueued={isQueued} onPress={toggleQueued} style={styles.button} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  poster: {marginBottom: 12, borderRadius: radii.lg},
  badge: {position: 'absolute', top: 10, left: 10},
  reason: {marginTop: spacing.xs},
  button: {minWidth: 220, marginTop: 12},
});
