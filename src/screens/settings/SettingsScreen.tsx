import {CheckCircleIcon} from '@solar-icons/react-native/linear/check-circle';
import {ExportIcon} from '@solar-icons/react-native/linear/export';
import {ImportIcon} from '@solar-icons/react-native/linear/import';
import {InfoCircleIcon} from '@solar-icons/react-native/linear/info-circle';
import {MasksIcon} from '@solar-icons/react-native/linear/masks';
import {ShieldCheckIcon} from '@solar-icons/react-native/linear/shield-check';
import {TrashBinTrashIcon} from '@solar-icons/react-native/linear/trash-bin-trash';
import {UsersGroupRoundedIcon} from '@solar-icons/react-native/linear/users-group-rounded';
import {type ReactElement, useState} from 'react';

import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollPage} from '../../components/ScrollPage';
import {getExcludedIds} from '../../domain/exclusions';
import {formatNumber} from '../../domain/format';
import {useSettings, useUpdateSettings, useUserData} from '../../hooks/useUserData';
import type {ScreenProps} from '../../navigation/routes';
import {tints} from '../../styles/theme';
import {ClearDataSheet} from './ClearDataSheet';
import {AgeLimitSheet, ExcludedGenresSheet, ServicesSheet} from './FilterSheets';
import {ServicesCard} from './ServicesCard';
import {LinkRow, RowGroup, ToggleRow} from './SettingsRow';
import {ToggleTiles} from './ToggleTiles';

const SHEETS = {
  services: ServicesSheet,
  ageLimit: AgeLimitSheet,
  excludedGenres: ExcludedGenresSheet,
  clearData: ClearDataSheet,
};

export function SettingsScreen({navigation}: ScreenProps<'Settings'>): ReactElement {
  const {maxContentRating, excludedGenres, analyticsOn} = useSettings();
  const updateSettings = useUpdateSettings();
  const excludedTitleCount = useUserData(data => getExcludedIds(data).size);
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName];

  return (
    <Screen tint={tints.teal} tintOpacity={0.7}>
      <ScreenHeader title="Settings" />
      <ScrollPage>
        <ServicesCard onPress={() => setSheetName('services')} />
        <ToggleTiles />
        <RowGroup>
          <LinkRow
            icon={UsersGroupRoundedIcon}
            label="Age limit"
            value={maxContentRating ?? 'None'}
            onPress={() => setSheetName('ageLimit')}
          />
          <LinkRow
            icon={MasksIcon}
            label="Never show"
            value={excludedGenres.join(', ') || 'None'}
            onPress={() => setSheetName('excludedGenres')}
          />
          <LinkRow
            icon={CheckCircleIcon}
            label="Watched and hidden"
            value={formatNumber(excludedTitleCount)}
            onPress={() => navigation.navigate('Library')}
          />
        </RowGroup>
        <RowGroup>
          <LinkRow
            icon={ImportIcon}
            label="Import watch history"
            onPress={() => navigation.navigate('ImportHistory')}
          />
          <LinkRow
            icon={ExportIcon}
            label="Back up and restore"
            onPress={() => navigation.navigate('Backup')}
          />
          <ToggleRow
            icon={ShieldCheckIcon}
            label="Anonymous usage data"
            description="Daily counts only. No device ID, IP address or anything you type."
            value={analyticsOn}
            onChange={isOn => updateSettings({analyticsOn: isOn})}
          />
        </RowGroup>
        <RowGroup>
          <LinkRow
            icon={InfoCircleIcon}
            label="About"
            onPress={() => navigation.navigate('About')}
          />
          <LinkRow
            icon={TrashBinTrashIcon}
            label="Clear all data"
            isDestructive
            onPress={() => setSheetName('clearData')}
          />
        </RowGroup>
      </ScrollPage>
      {OpenSheet && <OpenSheet onClose={() => setSheetName(null)} />}
    </Screen>
  );
}
