import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import ConfirmRow from '../components/ConfirmRow.js';
import MissingProfile from '../components/MissingProfile.js';
import Screen from '../components/Screen.js';
import TasteSummary from '../components/TasteSummary.js';
import Text from '../components/Text.js';
import WeightChart from '../components/WeightChart.js';
import WeightDialog from '../forms/taste/WeightDialog.js';
import { useMe } from '../hooks/useMe.js';
import { useResetLearning } from '../hooks/useTasteProfile.js';

export default function TasteProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const resetLearning = useResetLearning();
  const [selectedCategory, setSelectedCategory] = useState(null);
  const profile = me.data?.profile;

  if (!profile) return <MissingProfile title={t('taste:title')} query={me} />;

  return (
    <Screen
      scroll
      title={t('taste:title')}
      subtitle={t('taste:subtitle')}
      footer={
        <Button fill icon="pencil-outline" label={t('taste:edit')} onPress={() => navigation.navigate('EditTaste')} />
      }
    >
      <TasteSummary profile={profile} />
      <Card title={t('taste:weights.title')}>
        <Text variant="detail">{t('taste:weights.explanation')}</Text>
        <WeightChart categoryWeights={profile.categoryWeights} onSelect={setSelectedCategory} />
      </Card>
      <Card>
        <ConfirmRow
          danger
          icon="restore"
          label={t('taste:reset.action')}
          title={t('taste:reset.title')}
          message={t('taste:reset.message')}
          confirmLabel={t('taste:reset.confirm')}
          write={resetLearning}
        />
      </Card>
      {selectedCategory && (
        <WeightDialog
          category={selectedCategory}
          initialWeight={profile.categoryWeights[selectedCategory]}
          onClose={() => setSelectedCategory(null)}
        />
      )}
    </Screen>
  );
}
