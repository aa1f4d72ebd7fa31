import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMyTables } from '../../hooks/useTables.js';
import TableList from './TableList.js';

export default function MyTables() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <TableList
      query={useMyTables()}
      empty={{
        icon: 'account-group-outline',
        title: t('mates:mine.none'),
        message: t('mates:mine.noneMessage'),
        action: { label: t('mates:toBoard'), onPress: () => navigation.setParams({ view: 'open' }) },
      }}
    />
  );
}
