import { useTranslation } from 'react-i18next';
import TableUnavailable from '../components/mates/TableUnavailable.js';
import QueryState from '../components/QueryState.js';
import Screen from '../components/Screen.js';
import { useTable } from '../hooks/useTables.js';
import ChatRoom from './mates/ChatRoom.js';

export default function ChatScreen({ route }) {
  const { t } = useTranslation();
  const { query, table, isUnavailable } = useTable(route.params.id);
  if (table?.chat) return <ChatRoom key={table.id} table={table} />;

  return (
    <Screen scroll title={t('mates:chat.title')}>
      {table || isUnavailable ? <TableUnavailable title={t('mates:chat.notMember')} /> : <QueryState query={query} />}
    </Screen>
  );
}
