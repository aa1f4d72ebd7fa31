import { useTranslation } from 'react-i18next';
import { colors } from '../../theme.js';
import { joinFacts } from '../../utils/format.js';
import Badge from '../Badge.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Row from '../Row.js';
import Text from '../Text.js';
import Quote from './Quote.js';

const COLORS = { hide: colors.yellow, ban: colors.coral, dismiss: colors.mint, undo: colors.grey };

/** One entry of the moderators' log. */
export default function ActionCard({ entry, when, busy, onUndo }) {
  const { t } = useTranslation();
  const { action, undoes, undone, targetType, author, moderator, text, reason } = entry;

  return (
    <Card testID="action" stripe={COLORS[action]} title={t(`moderation:targets.${targetType}`, author)}>
      <Text variant="detail">{joinFacts(moderator?.nickname ?? t('moderation:log.unnamed'), when, reason)}</Text>
      {text !== author.nickname && <Quote text={text} />}
      <Row>
        <Row fill wrap>
          <Badge
            color={COLORS[action]}
            label={undoes ? t(`moderation:undone.${undoes}`) : t(`moderation:done.${action}`)}
          />
          {undone && <Badge label={t(`moderation:undone.${action}`)} />}
        </Row>
        {!undoes && !undone && (
          <Button variant="outline" icon="undo" label={t('moderation:undo')} disabled={busy} onPress={onUndo} />
        )}
      </Row>
    </Card>
  );
}
