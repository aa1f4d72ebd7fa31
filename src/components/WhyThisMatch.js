import { AXES } from '@kinbite/rules/match';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AxisLabel from './AxisLabel.js';
import Card from './Card.js';
import QueryState from './QueryState.js';
import Row from './Row.js';
import TasteMark from './TasteMark.js';
import TasteTrack from './TasteTrack.js';
import Text from './Text.js';
import { colors } from '../theme.js';

/** `query` is that of `useMatchExplanation`. */
export default function WhyThisMatch({ query }) {
  const { t } = useTranslation();
  if (!query.data) return <QueryState query={query} cards={1} />;

  const { taste, tasteAvg, points, category, categoryWeight, activityBoost, basis } = query.data;
  const weights = { weight: categoryWeight.toFixed(2), boost: activityBoost.toFixed(2) };
  const counts = {
    reviews: t('home:why.reviews', { count: basis.reviews }),
    diners: t('home:why.diners', { count: basis.diners }),
  };

  function describe(axis) {
    const values = { yours: taste[axis], theirs: tasteAvg?.[axis].toFixed(1) };
    return tasteAvg ? t('home:why.axis', values) : t('home:why.unratedAxis', values);
  }

  return (
    <Card testID="why-this-match">
      <Row wrap gap={6}>
        <Text fill variant="title" role="heading" aria-level={2}>
          {t('home:why.title')}
        </Text>
        <TasteMark isYours small />
        <Text variant="caption">{t('home:why.you')}</Text>
        {tasteAvg && <TasteMark />}
        {tasteAvg && <Text variant="caption">{t('home:why.place')}</Text>}
      </Row>
      {AXES.map((axis) => (
        <View key={axis}>
          <AxisLabel axis={axis} />
          <TasteTrack label={describe(axis)} yours={taste[axis]} theirs={tasteAvg?.[axis]} />
        </View>
      ))}
      <Part
        name={t('home:why.taste')}
        detail={tasteAvg ? t('home:why.basis', counts) : t('home:why.noBasis')}
        points={points.taste}
      />
      <Part
        name={t(`categories:${category}`)}
        detail={activityBoost ? t('home:why.boostedWeight', weights) : t('home:why.weight', weights)}
        points={points.category}
      />
    </Card>
  );
}

function Part({ name, detail, points }) {
  return (
    <View>
      <Row>
        <Text fill variant="label">
          {name}
        </Text>
        <Text variant="label" color={colors.navy}>{`+${points}%`}</Text>
      </Row>
      <Text variant="caption">{detail}</Text>
    </View>
  );
}
