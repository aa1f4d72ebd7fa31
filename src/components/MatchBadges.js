import { useTranslation } from 'react-i18next';
import { colors, matchColor } from '../theme.js';
import Badge from './Badge.js';

/** A place's match and the reason for it, to be put in a wrapping row. */
export default function MatchBadges({ place: { match, reason, closed }, hideReason }) {
  const { t } = useTranslation();

  return (
    <>
      {closed && <Badge label={t('common:place.closed')} color={colors.coral} />}
      {match != null && <Badge label={t('common:place.match', { percent: match })} color={matchColor(match)} />}
      {Boolean(reason) && !hideReason && <Badge label={reason} />}
    </>
  );
}
