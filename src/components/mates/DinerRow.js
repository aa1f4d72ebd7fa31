import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { matchColor } from '../../theme.js';
import { joinFacts } from '../../utils/format.js';
import Badge from '../Badge.js';
import ListRow from '../ListRow.js';

/** Opens the diner's card. `diner.similarity` follows a member's `roleLabel`, and is a badge for an applicant. */
export default function DinerRow({ diner, roleLabel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const similarityLabel = t('mates:similarity', { percent: diner.similarity });

  return (
    <ListRow
      icon="account-circle-outline"
      label={diner.nickname}
      detail={roleLabel && joinFacts(roleLabel, similarityLabel)}
      trailing={roleLabel ? undefined : <Badge color={matchColor(diner.similarity)} label={similarityLabel} />}
      onPress={() => navigation.navigate('Diner', { id: diner.id })}
    />
  );
}
