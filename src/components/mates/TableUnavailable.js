import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../EmptyState.js';

export default function TableUnavailable({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openBoard = () => navigation.popTo('Tabs', { screen: 'Mates', params: { view: 'open' } });

  return <EmptyState icon="table-chair" title={title} action={{ label: t('mates:toBoard'), onPress: openBoard }} />;
}
