import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ChatMessage } from '@virage/contracts';
import { SPACING, TOUCH_TARGET } from '@virage/theme';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type LayoutChangeEvent,
  type NativeScrollEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { Button } from '../../components/ui/Button.tsx';
import { EmptyListPlaceholder } from '../../components/ui/EmptyListPlaceholder.tsx';
import { ErrorMessage } from '../../components/ui/ErrorMessage.tsx';
import { LoadingPlaceholder } from '../../components/ui/LoadingPlaceholder.tsx';
import { Surface } from '../../components/ui/Surface.tsx';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.ts';
import { useCurrentTimeMs } from '../../hooks/app/useCurrentTimeMs.ts';
import { useChannelMessages } from '../../hooks/chat/useChannelMessages.ts';
import { useIsChatConnected } from '../../hooks/chat/useIsChatConnected.ts';
import { AGE_REFRESH_INTERVAL_MS } from '../../lib/format-short-age.ts';
import { MessageActionsSheet } from './MessageActionsSheet.tsx';
import { MessageBubble } from './MessageBubble.tsx';

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

export function MessageList({ channelId }: { channelId: string }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isConnected = useIsChatConnected();
  const nowMs = useCurrentTimeMs(AGE_REFRESH_INTERVAL_MS);
  const { messages, error, refetch, hasOlderMessages, isLoadingOlder, loadOlder } =
    useChannelMessages(channelId);
  const [selectedMessage, setSelectedMessage] = useState<ChatMessage>();
  const listRef = useRef<FlashListRef<ChatMessage>>(null);
  const isAtEndRef = useRef(true);
  const listHeightRef = useRef(0);
  const lastMessage = messages?.at(-1);
  const ownLastMessageId = lastMessage?.authorId === user?.id ? lastMessage?.id : undefined;
  const canLoadOlder = hasOlderMessages && isConnected;

  // A driver who has scrolled up still sees the message that they send.
  useEffect(() => {
    if (ownLastMessageId) listRef.current?.scrollToEnd();
  }, [ownLastMessageId]);

  function trackScrollPosition({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent) {
    // A resize can report its scroll position before its layout.
    if (Math.abs(layoutMeasurement.height - listHeightRef.current) > 1) return;
    isAtEndRef.current =
      contentSize.height - contentOffset.y - layoutMeasurement.height < TOUCH_TARGET.standard;
  }

  /** The keyboard and the composer's notices shrink the list, and must not cover the newest message. */
  function keepEndInView({ nativeEvent }: LayoutChangeEvent) {
    listHeightRef.current = nativeEvent.layout.height;
    if (isAtEndRef.current) listRef.current?.scrollToEnd({ animated: false });
  }

  function renderPlaceholder() {
    if (messages)
      return (
        <EmptyListPlaceholder icon="chatbubble-ellipses-outline" message={t('chat.emptyChannel')} />
      );
    if (!isConnected)
      return (
        <EmptyListPlaceholder
          icon="cloud-offline-outline"
          tone="warning"
          message={t('common.noConnection')}
        />
      );
    return error ? (
      <ErrorMessage error={error} onRetry={refetch} />
    ) : (
      <Surface hasDividers>
        <LoadingPlaceholder />
      </Surface>
    );
  }

  return (
    <View style={styles.list} onLayout={keepEndInView}>
      {messages?.length || canLoadOlder ? (
        <FlashList
          ref={listRef}
          data={messages}
          extraData={nowMs}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <MessageBubble
              message={item}
              isOwn={item.authorId === user?.id}
              nowMs={nowMs}
              onPress={() => setSelectedMessage(item)}
            />
          )}
          ListHeaderComponent={
            canLoadOlder ? (
              <Button
                variant="text"
                label={t('chat.loadOlder')}
                isLoading={isLoadingOlder}
                onPress={loadOlder}
              />
            ) : null
          }
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          keyboardDismissMode="on-drag"
          onScroll={({ nativeEvent }) => trackScrollPosition(nativeEvent)}
          onStartReached={canLoadOlder ? loadOlder : undefined}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.placeholder}>{renderPlaceholder()}</ScrollView>
      )}
      {selectedMessage && (
        <MessageActionsSheet
          message={selectedMessage}
          onClose={() => setSelectedMessage(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  placeholder: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.gutter },
});
