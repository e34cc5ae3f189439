import {CloseIcon} from '@solar-icons/react-native/linear/close';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {Rail} from '../../components/Rail';
import {Text} from '../../components/Text';
import {getFollowUps} from '../../domain/chat';
import {
  filterSuggestions,
  getExcludedIds,
  getServiceNote,
  isOnServices,
} from '../../domain/exclusions';
import type {ChatMessage} from '../../domain/records';
import {useCachedTitles} from '../../hooks/useCachedTitles';
import {useOpenTitle} from '../../hooks/useOpenTitle';
import type {Prompt} from '../../hooks/usePrompt';
import {useSettings, useUserData} from '../../hooks/useUserData';
import {colors, spacing} from '../../styles/theme';
import {ReplyBubble} from './Bubbles';

interface ReplyProps {
  message: ChatMessage;
  /** Given for the latest reply only, which shows its constraints and follow-ups. */
  onRefine?: (prompt: Prompt) => void;
}

export const Reply = memo(function Reply({message, onRefine}: ReplyProps): ReactElement {
  const openTitle = useOpenTitle('chat');
  const settings = useSettings();
  const excludedIds = useUserData(getExcludedIds);
  const {titles, isLoading} = useCachedTitles(message.titleIds);
  const cards = filterSuggestions(titles, excludedIds, settings);
  const followUps = getFollowUps(cards, message.constraints);
  // A card that disappears because it was watched says nothing about the viewer's services.
  const availableCount = titles.filter(title => isOnServices(title, settings.services)).length;
  const isLimitedByServices =
    titles.length > 0 && getServiceNote(availableCount, settings.services) !== null;

  return (
    <View style={styles.reply}>
      <ReplyBubble>
        <Text selectable>{message.text}</Text>
      </ReplyBubble>
      {onRefine && message.constraints.length > 0 && (
        <ChipRow label="Filters">
          {message.constraints.map(({id, label}) => (
            <Chip
              key={id}
              label={label}
              accessibilityLabel={`Remove ${label}`}
              trailingIcon={CloseIcon}
              onPress={() => onRefine({text: `Remove “${label}”`, removedConstraintId: id})}
            />
          ))}
        </ChipRow>
      )}
      {(cards.length > 0 || isLoading) && (
        <Rail
          label="Suggestions"
          titles={cards}
          isLoading={isLoading}
          hasCaptions
          onPressTitle={openTitle}
        />
      )}
      {isLimitedByServices && (
        <Text variant="caption" color={colors.warning} style={styles.note}>
          {getServiceNote(cards.length, settings.services)}
        </Text>
      )}
      {onRefine && followUps.length > 0 && (
        <ChipRow label="Follow-ups">
          {followUps.map(text => (
            <Chip key={text} label={text} onPress={() => onRefine({text})} />
          ))}
        </ChipRow>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  reply: {gap: spacing.sm},
  note: {paddingHorizontal: spacing.md},
});
