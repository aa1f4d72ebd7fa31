import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState.js';
import Screen from '../components/Screen.js';

export default function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();

  return (
    <Screen scroll title={t('common:appName')}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common:error.title')}
        message={t('common:error.server')}
        action={{ label: t('common:retry'), onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
