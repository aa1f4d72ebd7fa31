import { FlashList } from '@shopify/flash-list';
import dayjs from 'dayjs';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../theme.js';
import DayHeading from '../DayHeading.js';
import MessageBubble from './MessageBubble.js';

const ANCHOR_TO_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

const getMessageKey = ({ id, clientId }) => id ?? clientId;

/** Consecutive messages of one sender in one minute share a name and a timestamp. */
const isSameGroup = (message, adjacent) =>
  adjacent?.senderId === message.senderId && dayjs(message.sentAt).isSame(adjacent.sentAt, 'minute');

/** Lists the stored `messages`, oldest first, followed by the unacknowledged `outgoing` ones. */
export default function MessageList({ messages, outgoing, userId, dates, header, onLoadOlder, onReport, onResend }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const rows = useMemo(() => [...messages, ...outgoing], [messages, outgoing]);

  const lastOutgoingId = outgoing.at(-1)?.clientId;
  useEffect(() => {
    if (lastOutgoingId) listRef.current.scrollToEnd({ animated: false });
  }, [lastOutgoingId]);

  const renderRow = ({ item, index }) => (
    <View style={styles.row}>
      {item.id ? (
        <StoredMessage
          message={item}
          previous={messages[index - 1]}
          next={messages[index + 1]}
          isOwn={item.senderId === userId}
          dates={dates}
          onReport={onReport}
        />
      ) : (
        <OutgoingMessage message={item} onResend={onResend} />
      )}
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      role="log"
      tabIndex={0}
      accessibilityLabel={t('mates:chat.title')}
      data={rows}
      keyExtractor={getMessageKey}
      renderItem={renderRow}
      ListHeaderComponent={<View style={[styles.row, styles.header]}>{header}</View>}
      ListFooterComponent={<View style={styles.row} />}
      onStartReached={onLoadOlder}
      onStartReachedThreshold={0.5}
      maintainVisibleContentPosition={ANCHOR_TO_BOTTOM}
      keyboardDismissMode="on-drag"
    />
  );
}

function StoredMessage({ message, previous, next, isOwn, dates, onReport }) {
  const day = dates.dayOf(message.sentAt);
  const isFirstOfDay = !previous || dates.dayOf(previous.sentAt) !== day;

  return (
    <>
      {isFirstOfDay && (
        <View style={styles.day}>
          <DayHeading label={dates.formatDay(day)} />
        </View>
      )}
      <MessageBubble
        text={message.text}
        isOwn={isOwn}
        senderName={!isOwn && !isSameGroup(message, previous) && message.senderNickname}
        caption={!isSameGroup(message, next) && dates.formatTime(message.sentAt)}
        onPress={isOwn ? undefined : () => onReport(message)}
      />
    </>
  );
}

function OutgoingMessage({ message, onResend }) {
  const { t } = useTranslation();
  if (!message.error) return <MessageBubble isOwn text={message.text} caption={t('mates:chat.sending')} />;

  return (
    <MessageBubble
      isOwn
      hasFailed
      text={message.text}
      caption={t('mates:chat.notSent', { reason: message.error })}
      onPress={() => onResend(message)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.readableWidth,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 3,
  },
  header: { gap: space.md, paddingTop: space.md },
  day: { alignSelf: 'center', paddingVertical: space.sm },
});
