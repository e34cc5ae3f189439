import {CloseCircleIcon} from '@solar-icons/react-native/bold/close-circle';
import {MagnifierIcon} from '@solar-icons/react-native/linear/magnifier';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {Glyph} from '../../components/Glyph';
import {IconButton} from '../../components/IconButton';
import {TextField} from '../../components/TextField';
import {colors} from '../../styles/theme';

/** The server's limit for `q`. */
const MAX_QUERY_LENGTH = 200;
const ICON_SIZE = 20;

interface SearchFieldProps {
  text: string;
  isBusy: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function SearchField({
  text,
  isBusy,
  onChangeText,
  onSubmit,
}: SearchFieldProps): ReactElement {
  return (
    <TextField
      label="Search"
      placeholder="Movies, series or people"
      value={text}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
      leading={
        isBusy ? (
          <ActivityIndicator aria-hidden color={colors.textSupporting} />
        ) : (
          <Glyph icon={MagnifierIcon} size={ICON_SIZE} color={colors.textSupporting} />
        )
      }
      trailing={
        text !== '' && (
          <IconButton
            icon={CloseCircleIcon}
            label="Clear search"
            variant="plain"
            color={colors.textSupporting}
            onPress={() => onChangeText('')}
          />
        )
      }
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: {backgroundColor: colors.raised, boxShadow: '0 6px 20px rgba(0, 0, 0, 0.4)'},
});
