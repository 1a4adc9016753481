import type { ChatLink, ChatMessage } from '@evenhand/api';
import { useRef } from 'react';
import { FlatList, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Column, ErrorNotice } from '../../components';
import { SPACE } from '../../constants/theme';
import { AnswerBubble, QuestionBubble, WaitingBubble } from './Bubbles';
import type { useThread } from './useThread';

type MessageListProps = {
  thread: ReturnType<typeof useThread>;
  pending: string | null;
  onLink: (link: ChatLink) => void;
};

export const MessageList = ({ thread, pending, onLink }: MessageListProps) => {
  const list = useRef<FlatList<ChatMessage>>(null);
  const heights = useRef({ list: 0, newest: 0 });

  // The list is anchored at its foot, but an answer's first lines are the ones that matter.
  const showStartOfNewest = (measured: 'list' | 'newest') => (event: LayoutChangeEvent) => {
    const wasKnown = measured === 'list' && heights.current.list > 0;
    const { height } = event.nativeEvent.layout;
    if (height === 0) return;
    heights.current[measured] = height;
    const hidden = heights.current.newest + SPACE.huge - heights.current.list;
    if (!wasKnown && heights.current.list > 0)
      list.current?.scrollToOffset({ offset: Math.max(0, hidden), animated: false });
  };

  return (
    <FlatList
      ref={list}
      inverted
      role="log"
      aria-label="Conversation"
      tabIndex={0}
      data={thread.data}
      renderItem={({ item, index }) =>
        item.role === 'user' ? (
          <View style={styles.row}>
            <QuestionBubble text={item.content} />
          </View>
        ) : (
          <View style={styles.row} onLayout={index === 0 ? showStartOfNewest('newest') : undefined}>
            <AnswerBubble message={item} onLink={onLink} />
          </View>
        )
      }
      ListHeaderComponent={
        pending ? (
          <Column style={styles.row} onLayout={showStartOfNewest('newest')}>
            <QuestionBubble text={pending} />
            <WaitingBubble />
          </Column>
        ) : null
      }
      ListFooterComponent={
        <View style={styles.row}>
          {thread.isFetchNextPageError && (
            <ErrorNotice error={thread.error} onRetry={thread.fetchNextPage} />
          )}
        </View>
      }
      onEndReached={() =>
        thread.hasNextPage && !thread.isFetching && !thread.isError && void thread.fetchNextPage()
      }
      onLayout={showStartOfNewest('list')}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  // The list is upside down, so this starts a short thread at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: SPACE.sm },
  row: { paddingVertical: SPACE.md / 2, paddingHorizontal: SPACE.lg },
});
