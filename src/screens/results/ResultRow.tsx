import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Poster} from '../../components/Poster';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatTitleFacts} from '../../domain/format';
import type {RankedTitle} from '../../domain/picks';
import type {Title} from '../../domain/title';
import {useSettings} from '../../hooks/useUserData';
import {colors, glassSurface, radii, spacing} from '../../styles/theme';

export const ROW_HEIGHT = 122;
const POSTER_WIDTH = 68;

interface ResultRowProps extends RankedTitle {
  accentColor: string;
  onPress: (title: Title) => void;
}

export const ResultRow = memo(function ResultRow({
  title,
  fit,
  reason,
  accentColor,
  onPress,
}: ResultRowProps): ReactElement {
  const {services} = useSettings();
  return (
    <Touchable
      aria-label={`${title.name}, ${title.year}. ${fit}% fit. ${reason}`}
      onPress={() => onPress(title)}
      style={styles.row}>
      <Poster title={title} width={POSTER_WIDTH} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {title.name}
          </Text>
          <Text variant="label" color={accentColor}>{`${fit}%`}</Text>
        </View>
        <Text variant="caption" color={colors.textSupporting}>
          {formatTitleFacts(title, services)}
        </Text>
        <Text variant="caption" style={styles.reason}>
          {reason}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    ...glassSurface,
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    padding: 10,
    paddingRight: 14,
    borderRadius: radii.lg,
  },
  text: {flex: 1},
  heading: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
  name: {flex: 1},
  reason: {marginTop: 6},
});
