import {useNavigation} from '@react-navigation/native';
import {StarsIcon} from '@solar-icons/react-native/bold/stars';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {SWIPES_PER_PERSONA} from '../../domain/tasteMetrics';
import {colors, radii, spacing} from '../../styles/theme';

const SEGMENT_INDEXES = Array.from({length: SWIPES_PER_PERSONA}, (_, index) => index);

export function UnlockProgress({swipeCount}: {swipeCount: number}): ReactElement {
  const navigation = useNavigation();
  const progressText = `${swipeCount} of ${SWIPES_PER_PERSONA} swipes`;
  return (
    <View style={styles.section}>
      <Text role="heading" variant="cardTitle" centered>
        Swipe more to unlock
      </Text>
      <View accessible role="progressbar" aria-label={progressText} style={styles.progress}>
        <View style={styles.segments}>
          {SEGMENT_INDEXES.map(index => (
            <View
              key={index}
              style={[styles.segment, index < swipeCount && styles.filledSegment]}
            />
          ))}
        </View>
        <Text
          variant="caption"
          color={colors.textSupporting}
          centered>{`${progressText} to meet your taste twin`}</Text>
      </View>
      <Button
        label="Start a vibe check"
        icon={StarsIcon}
        onPress={() => navigation.navigate('VibeCheck')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 12, paddingHorizontal: spacing.lg},
  progress: {gap: spacing.sm, paddingBottom: spacing.xs},
  segments: {flexDirection: 'row', gap: spacing.xs},
  segment: {flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.track},
  filledSegment: {backgroundColor: colors.text},
});
