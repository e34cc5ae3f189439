import {HistoryIcon} from '@solar-icons/react-native/linear/history';
import {PenNewRoundIcon} from '@solar-icons/react-native/linear/pen-new-round';
import {type ReactElement, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

import {IconButton} from '../../components/IconButton';
import {PromptField} from '../../components/PromptField';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';
import {getThreadMessages, selectChatThread, summarizeThreads} from '../../domain/chat';
import {useAdapters, useServices} from '../../hooks/useAppContext';
import {useTabBarClearance} from '../../hooks/useBottomClearance';
import {useUserData} from '../../hooks/useUserData';
import {createId} from '../../services/createId';
import {colors, spacing, tints, withOpacity} from '../../styles/theme';
import {MessageList} from './MessageList';
import {StarterPrompts} from './StarterPrompts';
import {ThreadSheet} from './ThreadSheet';
import {useChatPrompt} from './useChatPrompt';

const MAX_MESSAGE_LENGTH = 500;
const INITIAL_COMPOSER_HEIGHT = 52;
/** The colour of the tinted page below the header. */
const HEADER_EDGE_COLOR = '#250425';
const TOP_FADE_COLORS = [1, 0].map(opacity => withOpacity(HEADER_EDGE_COLOR, opacity));
const BOTTOM_FADE_COLORS = [0, 0.92, 1].map(opacity => withOpacity(colors.chatPage, opacity));

export function ChatScreen(): ReactElement {
  const {Gradient} = useAdapters();
  const {store} = useServices();
  const prompt = useChatPrompt();
  const allMessages = useUserData(data => data.chatMessages);
  const thread = useUserData(data => data.chatThread);
  const messages = useMemo(() => getThreadMessages(allMessages, thread), [allMessages, thread]);
  const otherThreads = useMemo(
    () => summarizeThreads(allMessages).filter(summary => summary.thread !== thread),
    [allMessages, thread],
  );
  const [isThreadSheetOpen, setIsThreadSheetOpen] = useState(false);
  const [composerHeight, setComposerHeight] = useState(INITIAL_COMPOSER_HEIGHT);
  const composerBottom = useTabBarClearance() - spacing.xs;
  const bottomClearance = composerBottom + composerHeight + spacing.sm;
  const isPending = prompt.pendingPrompt !== null;

  function openThread(nextThread: string): void {
    store.update(data => selectChatThread(data, nextThread));
    prompt.dismissError();
    setIsThreadSheetOpen(false);
  }

  return (
    <Screen tint={tints.plum} tintOpacity={0.7} backgroundColor={colors.chatPage}>
      <TabHeader
        overline="Say what you’re after"
        title="Chat"
        action={
          <>
            {otherThreads.length > 0 && (
              <IconButton
                icon={HistoryIcon}
                label="Earlier chats"
                disabled={isPending}
                onPress={() => setIsThreadSheetOpen(true)}
              />
            )}
            {messages.length > 0 && (
              <IconButton
                icon={PenNewRoundIcon}
                label="New chat"
                disabled={isPending}
                onPress={() => openThread(createId())}
              />
            )}
          </>
        }
      />
      {/* The keyboard covers the tab bar, so the offset takes back the space kept for it. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.sm - composerBottom}
        style={styles.body}>
        <View style={styles.fill}>
          {messages.length === 0 && !isPending ? (
            <StarterPrompts
              bottomClearance={bottomClearance}
              onSelect={text => prompt.send({text})}
            />
          ) : (
            <MessageList
              key={thread}
              messages={messages}
              prompt={prompt}
              bottomClearance={bottomClearance}
            />
          )}
          <Gradient colors={TOP_FADE_COLORS} style={[styles.fade, styles.topFade]} />
          <Gradient
            colors={BOTTOM_FADE_COLORS}
            locations={[0, spacing.md / bottomClearance, 1]}
            style={[styles.fade, styles.bottomFade, {height: bottomClearance}]}
          />
          <View
            onLayout={event => setComposerHeight(event.nativeEvent.layout.height)}
            style={[styles.composer, {bottom: composerBottom}]}>
            <PromptField
              prompt={prompt}
              label="Message"
              placeholder="Ask for anything"
              sendLabel="Send"
              maxLength={MAX_MESSAGE_LENGTH}
              isFloating
            />
          </View>
        </View>
      </KeyboardAvoidingView>
      {isThreadSheetOpen && (
        <ThreadSheet
          threads={otherThreads}
          onSelect={openThread}
          onClose={() => setIsThreadSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1, marginTop: -spacing.sm},
  fill: {flex: 1},
  fade: {position: 'absolute', left: 0, right: 0, pointerEvents: 'none'},
  topFade: {top: 0, height: 14},
  bottomFade: {bottom: 0},
  composer: {position: 'absolute', left: spacing.md, right: spacing.md},
});
