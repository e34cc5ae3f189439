import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from '../../components/Text';
import type {Title} from '../../domain/title';
import {colors, spacing} from '../../styles/theme';

const MAX_NAME_COUNT = 6;

export function TitleCredits({title}: {title: Title}): ReactElement | null {
  const credits = [
    {label: 'Starring', names: title.cast},
    {label: 'Directed by', names: title.directors},
  ].filter(({names}) => names.length > 0);
  if (credits.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {credits.map(({label, names}) => (
        <Text key={label} variant="caption">
          <Text variant="caption" color={colors.textSupporting}>{`${label}  `}</Text>
          {names.slice(0, MAX_NAME_COUNT).join(', ')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({list: {gap: spacing.xs}});
