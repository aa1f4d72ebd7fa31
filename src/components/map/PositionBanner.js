import { useTranslation } from 'react-i18next';
import { useParts } from '../../utils/parts.js';
import { useLayout } from '../../utils/useLayout.js';
import Banner from '../Banner.js';

/** Says why the map is not around the diner, and what it is around if `showing` names it. `status` is usePosition's. */
export default function PositionBanner({ status, cityName, showing, onRetry }) {
  const { t } = useTranslation();
  const { openSettings } = useParts();
  const { isCompact } = useLayout();

  const { reason, icon, action } =
    {
      denied: {
        reason: t('map:position.denied'),
        icon: 'map-marker-off-outline',
        action: { label: t('map:position.settings'), onPress: openSettings },
      },
      unavailable: {
        reason: t('map:position.unavailable'),
        icon: 'map-marker-question-outline',
        action: { label: t('common:retry'), onPress: onRetry },
      },
      outside: { reason: t('map:position.outside', { city: cityName }), icon: 'airplane' },
    }[status] ?? {};
  if (!reason) return null;

  const message = showing ? t('map:position.showing', { reason, place: showing }) : reason;
  return <Banner icon={icon} message={message} action={action} textVariant={isCompact ? 'badge' : 'label'} />;
}
