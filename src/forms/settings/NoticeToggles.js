import { NOTICE_TOGGLES } from '@kinbite/rules/notices';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.js';
import QueryState from '../../components/QueryState.js';
import SwitchRow from '../../components/SwitchRow.js';
import { useNoticeToggles } from '../../hooks/useNoticeToggles.js';

const ICONS = {
  applications: 'account-plus-outline',
  decisions: 'account-check-outline',
  messages: 'message-outline',
  cancellations: 'calendar-remove-outline',
};

export default function NoticeToggles() {
  const { t } = useTranslation();
  const { query, toggles, setToggle } = useNoticeToggles();
  if (!toggles) return <QueryState query={query} cards={1} />;

  return (
    <Card title={t('settings:notices.title')}>
      {NOTICE_TOGGLES.map((name) => (
        <SwitchRow
          key={name}
          icon={ICONS[name]}
          label={t(`settings:notices.toggles.${name}`)}
          value={toggles[name]}
          onChange={(on) => setToggle(name, on)}
        />
      ))}
    </Card>
  );
}
