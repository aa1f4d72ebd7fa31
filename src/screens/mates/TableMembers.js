import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import ConfirmAction from '../../components/ConfirmAction.js';
import IconButton from '../../components/IconButton.js';
import DinerRow from '../../components/mates/DinerRow.js';
import Row from '../../components/Row.js';
import { useUserId } from '../../hooks/useSession.js';
import { useUpdateApplication } from '../../hooks/useTables.js';
import { colors } from '../../theme.js';
import { filterApplications } from '../../utils/tables.js';

/** The other members of `table` that are visible to this diner. The host can remove a guest. */
export default function TableMembers({ table }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const updateApplication = useUpdateApplication({ quiet: true });
  const guests = filterApplications(table, 'accepted').filter(({ applicantId }) => applicantId !== userId);
  if (table.hosting && !guests.length) return null;

  return (
    <Card title={t('mates:table.members')}>
      {!table.hosting && <DinerRow diner={table.host} roleLabel={t('mates:table.host')} />}
      {guests.map(({ id, applicant }) => (
        <Row key={id} gap={0}>
          <View style={styles.guest}>
            <DinerRow diner={applicant} roleLabel={t('mates:table.guest')} />
          </View>
          {table.hosting && !table.chat.readOnly && (
            <ConfirmAction
              as={IconButton}
              icon="account-remove-outline"
              color={colors.deepCoral}
              label={t('mates:remove.action', { nickname: applicant.nickname })}
              dialog={{
                danger: true,
                title: t('mates:remove.title', { nickname: applicant.nickname }),
                message: t('mates:remove.message'),
                confirmLabel: t('mates:remove.confirm'),
              }}
              mutation={updateApplication}
              variables={{ id, status: 'declined' }}
            />
          )}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  guest: { flex: 1 },
});
