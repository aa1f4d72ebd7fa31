import { SEARCH_TABS } from '@kinbite/rules/search';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from './Button.js';
import EmptyState from './EmptyState.js';

export default function NoPlacesFound({ query, tabs, onTab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const elsewhere = SEARCH_TABS.find((tab) => tabs[tab]);
  const invitations = { name: t('search:none.name'), menu: t('search:none.menu'), area: t('search:none.area') };

  return (
    <EmptyState
      icon="magnify"
      title={t('search:none.title')}
      message={elsewhere ? t('search:none.onThisTab', { query }) : t('search:none.anywhere', { query })}
      action={{
        icon: 'map-marker-radius',
        label: t('search:none.map'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
      }}
    >
      {elsewhere && <Button variant="plain" label={invitations[elsewhere]} onPress={() => onTab(elsewhere)} />}
      <Button
        variant="plain"
        icon="plus"
        label={t('search:none.add')}
        onPress={() => navigation.navigate('SuggestPlace', { name: query })}
      />
    </EmptyState>
  );
}
