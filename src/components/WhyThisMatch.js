import { AXES } from '@kinbite/rules/match';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme.js';
import AxisLabel from './AxisLabel.js';
import Card from './Card.js';
import QueryState from './QueryState.js';
import Row from './Row.js';
import TasteMark from './TasteMark.js';
import TasteTrack from './TasteTrack.js';
import Text from './Text.js';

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

  function describeAxis(axis) {
    const values = { yours: taste[axis], theirs: tasteAvg?.[axis].toFixed(1) };
    return tasteAvg ? t('home:why.axis', values) : t('home:why.unratedAxis', values);
  }

  return (
    <Card testID="why-this-match">
      <Row wrap gap={6}>
        <Text variant="title" role="heading" aria-level={2} style={styles.title}>
          {t('home:why.title')}
        </Text>
        <Row aria-hidden gap={6}>
          <TasteMark isYours small />
          <Text variant="caption">{t('home:why.you')}</Text>
          {tasteAvg && <TasteMark />}
          {tasteAvg && <Text variant="caption">{t('home:why.place')}</Text>}
        </Row>
      </Row>
      {AXES.map((axis) => (
        <Row key={axis}>
          <AxisLabel axis={axis} textVariant="label" style={styles.axisLabel} />
          <View style={styles.track}>
            <TasteTrack label={describeAxis(axis)} yours={taste[axis]} theirs={tasteAvg?.[axis]} />
          </View>
        </Row>
      ))}
      <View style={styles.parts}>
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
      </View>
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

const styles = StyleSheet.create({
  title: { flexGrow: 1 },
  axisLabel: { flex: 2, minWidth: 140 },
  track: { flex: 3 },
  parts: { gap: space.xs, paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.line },
});
