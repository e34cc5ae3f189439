import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatLength, joinFacts} from '../domain/format';
import type {Title} from '../domain/title';
import {colors, radii, spacing} from '../styles/theme';
import {Poster} from './Poster';
import {Text} from './Text';

export const TITLE_ROW_POSTER_WIDTH = 44;

interface TitleRowProps {
  title: Title;
  stars?: number | null;
}

/** A small poster with the title's name, facts and the viewer's rating. */
export function TitleRow({title, stars}: TitleRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Poster title={title} width={TITLE_ROW_POSTER_WIDTH} radius={radii.sm} />
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title.name}
        </Text>
        <Text variant="caption" color={colors.textSupporting}>
          {joinFacts(title.year, formatLength(title))}
          {stars ? <Text variant="label" color={colors.warning}>{`  ★ ${stars}`}</Text> : null}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: spacing.sm},
  text: {flex: 1, gap: 2},
});
