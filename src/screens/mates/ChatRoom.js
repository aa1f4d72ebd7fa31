import { isUpcoming } from '@kinbite/rules/tableLifecycle';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge.js';
import Banner from '../../components/Banner.js';
import Icon from '../../components/Icon.js';
import IconButton from '../../components/IconButton.js';
import FirstMealAdvice from '../../components/mates/FirstMealAdvice.js';
import MessageList from '../../components/mates/MessageList.js';
import ReportDialog from '../../components/mates/ReportDialog.js';
import QueryState from '../../components/QueryState.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import Text from '../../components/Text.js';
import Touchable from '../../components/Touchable.js';
import MessageForm from '../../forms/MessageForm.js';
import { useChat } from '../../hooks/useChat.js';
import { useCityDates } from '../../hooks/useCityDates.js';
import { useIsFirstMeal } from '../../hooks/useDiner.js';
import { useUserId } from '../../hooks/useSession.js';
import { colors, matchColor, sizes, space } from '../../theme.js';
import { getOtherMembers } from '../../utils/tables.js';
import LeaveAction from './LeaveAction.js';

/** Requires `table.chat`, which the server sets only for members of the chat. */
export default function ChatRoom({ table }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useCityDates();
  const userId = useUserId();
  const { history, messages, outgoing, isConnected, isReconnecting, sendMessage, resendMessage } = useChat(table);
  const [reportTargets, setReportTargets] = useState(null);
  const otherMembers = getOtherMembers(table, userId);

  const reportMembers = () => setReportTargets({ diners: otherMembers });
  const reportMessage = ({ id, senderId, senderNickname }) =>
    setReportTargets({ messageId: id, diners: [{ id: senderId, nickname: senderNickname }] });

  const listHeader = history.hasNextPage ? (
    <QueryState query={{ ...history, refetch: history.loadMore }} cards={1} />
  ) : (
    <ChatIntroduction table={table} />
  );
  const footer = table.chat.readOnly ? (
    <Text fill variant="detail" align="center">
      {table.status === 'cancelled' ? t('mates:chat.cancelled') : t('mates:chat.readOnly')}
    </Text>
  ) : (
    <MessageForm draftName={`message/${table.id}`} disabled={!isConnected} onSend={sendMessage} />
  );

  return (
    <Screen
      title={table.restaurant.name}
      subtitle={dates.formatMoment(table.meetAt)}
      actions={
        <>
          <IconButton icon="flag-outline" label={t('safety:report.title')} onPress={reportMembers} />
          <LeaveAction
            as={IconButton}
            label={t('mates:leave.action')}
            table={table}
            onSuccess={() => navigation.goBack()}
          />
        </>
      }
      header={<TableLink table={table} />}
      footer={footer}
    >
      {isReconnecting && (
        <Banner tone="warning" icon="cloud-off-outline" message={t('mates:chat.reconnecting')} style={styles.inset} />
      )}
      {otherMembers.length === 0 && !table.chat.readOnly && (
        <Banner message={t('mates:chat.noGuests')} style={styles.inset} />
      )}
      {history.data ? (
        <MessageList
          messages={messages}
          outgoing={outgoing}
          userId={userId}
          dates={dates}
          header={listHeader}
          onLoadOlder={history.loadMore}
          onReport={reportMessage}
          onResend={resendMessage}
        />
      ) : (
        <View style={styles.inset}>
          <QueryState query={history} cards={2} />
        </View>
      )}
      {reportTargets && <ReportDialog {...reportTargets} onClose={() => setReportTargets(null)} />}
    </Screen>
  );
}

function TableLink({ table: { id, tableMatch } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable onPress={() => navigation.navigate('Table', { id })} style={styles.link}>
      <Row wrap gap={0}>
        <Badge color={matchColor(tableMatch)} label={t('mates:chat.tableMatch', { percent: tableMatch })} />
        <Text variant="label" color={colors.navy} style={styles.details}>
          {t('mates:chat.details')}
        </Text>
        <Icon name="chevron-right" />
      </Row>
    </Touchable>
  );
}

function ChatIntroduction({ table }) {
  const { t } = useTranslation();
  const isFirstMeal = useIsFirstMeal();

  return (
    <>
      {isFirstMeal && isUpcoming(table) && <FirstMealAdvice />}
      <Text variant="detail" align="center">
        {t('mates:chat.start')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: sizes.gutter, marginTop: space.md },
  link: { marginVertical: -space.sm },
  details: { marginLeft: 'auto' },
});
