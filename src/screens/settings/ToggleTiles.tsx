import {BellIcon} from '@solar-icons/react-native/linear/bell';
import {EyeClosedIcon} from '@solar-icons/react-native/linear/eye-closed';
import type {ReactElement} from 'react';
import {Linking, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStore} from 'zustand';

import {Card} from '../../components/Card';
import {Glyph} from '../../components/Glyph';
import {InlineMessage} from '../../components/InlineMessage';
import {Text} from '../../components/Text';
import {Toggle} from '../../components/Toggle';
import {useServices} from '../../hooks/useAppContext';
import {useSettings, useUpdateSettings} from '../../hooks/useUserData';
import {colors, spacing} from '../../styles/theme';
import type {ToggleSettingProps} from './SettingsRow';

/** Gives two columns on every phone, and one with large text. */
const MIN_TILE_WIDTH = 136;

function ToggleTile({icon, description, ...toggle}: ToggleSettingProps): ReactElement {
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card style={[styles.tile, {flexBasis}]}>
      <View style={styles.tileTop}>
        <Glyph icon={icon} size={24} />
        <Toggle {...toggle} />
      </View>
      <Text variant="section">{toggle.label}</Text>
      <Text variant="caption" color={colors.textSupporting}>
        {description}
      </Text>
    </Card>
  );
}

/** Blind mode and the reminder, which shows as on only while the system permits it. */
export function ToggleTiles(): ReactElement {
  const {reminder} = useServices();
  const {blindMode, reminderOn} = useSettings();
  const updateSettings = useUpdateSettings();
  const permission = useStore(reminder.state, state => state.permission);

  function changeReminder(isOn: boolean): void {
    updateSettings({reminderOn: isOn});
    if (isOn && permission === 'denied') {
      Linking.openSettings();
    } else if (isOn) {
      reminder.requestPermission();
    }
  }

  return (
    <>
      <View style={styles.tiles}>
        <ToggleTile
          icon={EyeClosedIcon}
          label="Blind mode"
          description="Hide posters until you commit"
          value={blindMode}
          onChange={isOn => updateSettings({blindMode: isOn})}
        />
        <ToggleTile
          icon={BellIcon}
          label="Reminder"
          description="8 pm, if something is queued"
          value={reminderOn && permission === 'granted'}
          onChange={changeReminder}
        />
      </View>
      {permission === 'denied' && (
        <InlineMessage
          message="Reminders off — enable in system settings"
          action={{label: 'Open', onPress: () => changeReminder(true)}}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {flexGrow: 1, gap: spacing.xs, paddingTop: spacing.sm},
  tileTop: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
});
