import {AccessibilityInfo} from 'react-native';

import {addChatExchange, buildPreviousMessages, MAX_CARD_COUNT} from '../../domain/chat';
import {getExcludedIds} from '../../domain/exclusions';
import {buildPreferences} from '../../domain/preferences';
import type {ChatMessage} from '../../domain/records';
import {useServices} from '../../hooks/useAppContext';
import {type PromptState, usePrompt} from '../../hooks/usePrompt';
import {createId} from '../../services/createId';

function createMessage(
  fields: Pick<ChatMessage, 'thread' | 'role' | 'text'> & Partial<ChatMessage>,
): ChatMessage {
  return {
    id: createId(),
    titleIds: [],
    constraints: [],
    removedConstraintId: null,
    createdAt: Date.now(),
    ...fields,
  };
}

/** Sends prompts to the current thread. A request is stored only together with its reply. */
export function useChatPrompt(): PromptState {
  const {api, store, analytics} = useServices();
  return usePrompt(async ({text, removedConstraintId}) => {
    const initialData = store.getData();
    const response = await api.getChatReply({
      message: text,
      removedConstraintId,
      previousMessages: buildPreviousMessages(initialData),
      ...buildPreferences(initialData, getExcludedIds(initialData)),
    });
    const wasHistoryReplaced = store.getData().chatMessages !== initialData.chatMessages;
    if (wasHistoryReplaced) {
      return;
    }
    const thread = initialData.chatThread;
    const request = createMessage({
      thread,
      role: 'user',
      text,
      removedConstraintId: removedConstraintId ?? null,
    });
    const reply = createMessage({
      thread,
      role: 'ai',
      text: response.text,
      titleIds: [...new Set(response.titleIds)].slice(0, MAX_CARD_COUNT),
      constraints: response.constraints,
    });
    store.update(data => addChatExchange(data, request, reply), response.titles);
    AccessibilityInfo.announceForAccessibility(reply.text);
    analytics.trackEvent('chat_sent');
  });
}
