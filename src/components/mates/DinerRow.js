import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { matchColor } from '../../theme.js';
import Badge from '../Badge.js';
import ListRow from '../ListRow.js';

/** Shows `diner.similarity` and opens the diner’s card. */
export default function DinerRow({ diner, detail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="account-circle-outline"
      label={diner.nickname}
      detail={detail}
      trailing={
        <Badge color={matchColor(diner.similarity)} label={t('mates:similarity', { percent: diner.similarity })} />
      }
      onPress={() => navigation.navigate('Diner', { id: diner.id })}
    />
  );
}
