import { useTranslation } from 'react-i18next';
import { colors } from '../../theme.js';
import { joinFacts } from '../../utils/format.js';
import Badge from '../Badge.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Row from '../Row.js';
import Text from '../Text.js';
import CaseContent from './CaseContent.js';

/** One target with its open reports. */
export default function CaseCard({ item, when, busy, onDismiss, onHide, onBan }) {
  const { t } = useTranslation();
  const { targetType, author, content, reports, reportCount } = item;
  const hideLabel = targetType === 'user' ? t('moderation:hideNickname') : t('moderation:hide');

  return (
    <Card
      testID="case"
      stripe={reportCount > 1 ? colors.coral : colors.yellow}
      title={t(`moderation:targets.${targetType}`, author)}
    >
      <Text variant="detail">{joinFacts(content?.placeName, when)}</Text>
      <Row wrap>
        <Badge color={colors.yellow} label={t('moderation:case.reports', { count: reportCount })} />
        {!content && <Badge label={t('moderation:case.deleted')} />}
        {content?.hidden && <Badge label={t('moderation:done.hide')} />}
        {author.banned && <Badge label={t('moderation:done.ban')} />}
      </Row>
      <CaseContent item={item} />
      {reports.map(({ id, reporter, reason }) => (
        <Text key={id} variant="detail">
          <Text variant="label">{reporter?.nickname ?? t('moderation:case.filter')}: </Text>
          {reason ?? t('moderation:case.filterReason')}
        </Text>
      ))}
      <Row wrap>
        <Button fill variant="outline" label={t('moderation:dismiss')} disabled={busy} onPress={onDismiss} />
        {content && !content.hidden && <Button fill label={hideLabel} disabled={busy} onPress={onHide} />}
        {!author.banned && (
          <Button fill variant="danger" label={t('moderation:ban.action')} disabled={busy} onPress={onBan} />
        )}
      </Row>
    </Card>
  );
}
