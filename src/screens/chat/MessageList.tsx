import {type ComponentRef, type ReactElement, useEffect, useRef, useState} from 'react';
import {type LayoutChangeEvent, ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {FadeIn} from '../../components/FadeIn';
import {TypingIndicator} from '../../components/TypingIndicator';
import type {ChatMessage} from '../../domain/records';
import type {PromptState} from '../../hooks/usePrompt';
import {ReplyBubble, RequestBubble} from './Bubbles';
import {Reply} from './Reply';

const MESSAGE_GAP = 12;

interface MessageListProps {
  messages: ChatMessage[];
  prompt: PromptState;
  bottomClearance: number;
}

/** Scrolls to the start of the latest message, so that a reply taller than the list is read from its top. */
export function MessageList({
  messages,
  prompt: {pendingPrompt, send},
  bottomClearance,
}: MessageListProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [latestMessageY, setLatestMessageY] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [initialMessage] = useState(messages.at(-1));
  const latestMessage = pendingPrompt ? undefined : messages.at(-1);
  const animated = !useReducedMotion() && latestMessage !== initialMessage;

  // The offset is clamped to the content, so it is applied again when `contentHeight` changes.
  useEffect(() => {
    scrollRef.current?.scrollTo({y: Math.max(0, latestMessageY - MESSAGE_GAP), animated});
  }, [latestMessageY, contentHeight, animated]);

  function measureLatestMessage(event: LayoutChangeEvent): void {
    setLatestMessageY(event.nativeEvent.layout.y);
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      contentContainerStyle={[styles.content, {paddingBottom: bottomClearance}]}>
      {messages.map(message =>
        message.role === 'user' ? (
          <RequestBubble key={message.id} text={message.text} />
        ) : (
          <View
            key={message.id}
            onLayout={message === latestMessage ? measureLatestMessage : undefined}>
            <FadeIn>
              <Reply message={message} onRefine={message === latestMessage ? send : undefined} />
            </FadeIn>
          </View>
        ),
      )}
      {pendingPrompt && (
        <>
          <RequestBubble text={pendingPrompt.text} />
          <View onLayout={measureLatestMessage}>
            <ReplyBubble>
              <TypingIndicator />
            </ReplyBubble>
          </View>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {gap: MESSAGE_GAP, paddingTop: MESSAGE_GAP}});
