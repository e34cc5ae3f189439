import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Chip} from '../../components/Chip';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {Vibe} from '../../domain/records';
import {spacing} from '../../styles/theme';

export type Format = Pick<Vibe, 'kind' | 'maxRuntimeMinutes'>;

interface Option<Value> {
  value: Value;
  label: string;
}

const KIND_OPTIONS: Option<Format['kind']>[] = [
  {value: null, label: 'Anything'},
  {value: 'movie', label: 'Movie'},
  {value: 'series', label: 'Series'},
];

/** `maxRuntimeMinutes` is inclusive, and applies to one episode of a series. */
function getLengthOptions(kind: Format['kind']): Option<number | null>[] {
  const limits =
    kind === 'series'
      ? [
          {value: 29, label: 'Under 30 min'},
          {value: 59, label: 'Under 1 h'},
        ]
      : [
          {value: 89, label: 'Under 90 min'},
          {value: 119, label: 'Under 2 h'},
        ];
  return [{value: null, label: 'Any length'}, ...limits];
}

interface FormatFieldsProps {
  format: Format;
  onChange: (format: Format) => void;
}

export function FormatFields({format, onChange}: FormatFieldsProps): ReactElement {
  function changeKind(kind: Format['kind']): void {
    const length = getLengthOptions(kind).find(({value}) => value === format.maxRuntimeMinutes);
    onChange({kind, maxRuntimeMinutes: length?.value ?? null});
  }

  return (
    <View style={styles.fields}>
      <SegmentedControl
        label="Movie or series"
        options={KIND_OPTIONS}
        value={format.kind}
        onChange={changeKind}
      />
      <View
        role="radiogroup"
        aria-label={format.kind === 'series' ? 'Episode length' : 'Length'}
        style={styles.lengths}>
        {getLengthOptions(format.kind).map(({value, label}) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            selected={value === format.maxRuntimeMinutes}
            onPress={() => onChange({...format, maxRuntimeMinutes: value})}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.xs},
  lengths: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
