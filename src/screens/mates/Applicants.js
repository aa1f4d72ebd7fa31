import { isUpcoming, statusAfter } from '@kinbite/rules/tableLifecycle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import DinerRow from '../../components/mates/DinerRow.js';
import Row from '../../components/Row.js';
import Text from '../../components/Text.js';
import { useUpdateApplication } from '../../hooks/useTables.js';
import { filterApplications } from '../../utils/tables.js';

/** The pending applications of `table`, for its host. */
export default function Applicants({ table }) {
  const { t } = useTranslation();
  const decision = useUpdateApplication();
  const pending = filterApplications(table, 'pending');
  if (!isUpcoming(table) || (!pending.length && !statusAfter(table, 'apply'))) return null;

  const getDecisionProps = (id, status) => ({
    busy: decision.isPending && decision.variables.id === id && decision.variables.status === status,
    onPress: () => decision.mutate({ id, status }),
  });

  return (
    <Card title={t('mates:table.applicants')}>
      {!pending.length && <Text variant="detail">{t('mates:table.noApplicants')}</Text>}
      {pending.map(({ id, applicant }) => (
        <View key={id} role="group" aria-label={applicant.nickname}>
          <DinerRow diner={applicant} />
          <Row>
            <Button fill variant="outline" label={t('mates:table.decline')} {...getDecisionProps(id, 'declined')} />
            <Button
              fill
              label={t('mates:table.accept')}
              disabled={!statusAfter(table, 'seat')}
              {...getDecisionProps(id, 'accepted')}
            />
          </Row>
        </View>
      ))}
    </Card>
  );
}
