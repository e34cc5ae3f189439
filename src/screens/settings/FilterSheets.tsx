import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {SegmentedControl} from '../../components/SegmentedControl';
import {ServicePicker} from '../../components/ServicePicker';
import {Sheet} from '../../components/Sheet';
import {toggleItem} from '../../domain/toggleItem';
import {CONTENT_RATINGS, GENRES} from '../../domain/vocabulary';
import {useSettings, useUpdateSettings} from '../../hooks/useUserData';
import {spacing} from '../../styles/theme';

const AGE_LIMIT_OPTIONS = [...CONTENT_RATINGS, null].map(value => ({
  value,
  label: value ?? 'None',
}));

interface FilterSheetProps {
  onClose: () => void;
}

export function ServicesSheet({onClose}: FilterSheetProps): ReactElement {
  const updateSettings = useUpdateSettings();
  return (
    <Sheet
      title="Your services"
      description="You’ll only see what you can stream. Choose none to see everything."
      onClose={onClose}>
      <ServicePicker
        services={useSettings().services}
        onChange={services => updateSettings({services})}
      />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

export function AgeLimitSheet({onClose}: FilterSheetProps): ReactElement {
  const updateSettings = useUpdateSettings();
  return (
    <Sheet
      title="Age limit"
      description="Nothing rated higher is suggested, and neither is anything unrated. TV-14 counts as PG-13 and TV-MA as R."
      onClose={onClose}>
      <SegmentedControl
        label="Highest rating"
        options={AGE_LIMIT_OPTIONS}
        value={useSettings().maxContentRating}
        onChange={maxContentRating => updateSettings({maxContentRating})}
      />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

export function ExcludedGenresSheet({onClose}: FilterSheetProps): ReactElement {
  const {excludedGenres} = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Sheet
      title="Never show"
      description="These genres stay out of your picks, rails and chat."
      onClose={onClose}>
      <View style={styles.chips}>
        {GENRES.map(genre => (
          <Chip
            key={genre}
            role="checkbox"
            label={genre}
            selected={excludedGenres.includes(genre)}
            onPress={() => updateSettings({excludedGenres: toggleItem(excludedGenres, genre)})}
          />
        ))}
      </View>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
