import { FULL_WEIGHT } from '@kinbite/rules/learning';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import Text from '../../components/Text.js';
import { useSaveWeights } from '../../hooks/useTasteProfile.js';
import { useParts } from '../../utils/parts.js';

const STEP_HUNDREDTHS = 5;

export default function WeightDialog({ category, initialWeight, onClose }) {
  const { t } = useTranslation();
  const { Slider } = useParts();
  const saveWeights = useSaveWeights();
  const [hundredths, setHundredths] = useState(Math.round(initialWeight * FULL_WEIGHT));
  const weight = hundredths / FULL_WEIGHT;

  return (
    <ConfirmDialog
      visible
      title={t(`categories:${category}`)}
      message={t('taste:weights.setHint')}
      confirmLabel={t('taste:save')}
      busy={saveWeights.isPending}
      error={saveWeights.error}
      onConfirm={() => saveWeights.mutate({ [category]: weight }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Text variant="display" align="center">
        {weight.toFixed(2)}
      </Text>
      <Slider
        min={0}
        max={FULL_WEIGHT}
        step={STEP_HUNDREDTHS}
        label={t('taste:weights.label')}
        valueText={weight.toFixed(2)}
        value={hundredths}
        onChange={setHundredths}
      />
    </ConfirmDialog>
  );
}
