import { useTranslation } from 'react-i18next';
import DayHeading from '../components/DayHeading.js';
import PagedList from '../components/PagedList.js';
import Screen from '../components/Screen.js';
import VisitCard from '../components/VisitCard.js';
import { usePedia } from '../hooks/usePedia.js';

export default function PediaScreen({ navigation }) {
  const { t } = useTranslation();
  const pedia = usePedia();

  return (
    <Screen title={t('common:tabs.pedia')} subtitle={t('pedia:subtitle')}>
      <PagedList
        query={pedia}
        items={pedia.rows}
        renderItem={({ item }) =>
          item.rowType === 'day' ? <DayHeading label={item.label} /> : <VisitCard visit={item} />
        }
        empty={{
          icon: 'book-open-variant',
          title: t('pedia:empty.title'),
          message: t('pedia:empty.message'),
          action: { label: t('pedia:empty.action'), onPress: () => navigation.navigate('Home') },
        }}
      />
    </Screen>
  );
}
