import { SCORES } from '@kinbite/rules/reviews';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme.js';
import Icon from '../Icon.js';
import Meter from '../Meter.js';
import Row from '../Row.js';
import Text from '../Text.js';

const BEST_FIRST = [...SCORES].reverse();

/** What diners like the reader said of a place, beside what everyone said. */
export default function Comparison({ comparison: { likeYou, everyone } }) {
  const { t } = useTranslation();

  return (
    <Row gap={space.md} style={styles.sides}>
      <Verdict title={t('reviews:compare.likeYou')} color={colors.mint} {...likeYou} />
      <View style={styles.divider} />
      <Verdict title={t('reviews:compare.everyone')} color={colors.navy} {...everyone} />
    </Row>
  );
}

function Verdict({ title, color, count, meanScore, revisitPercent, scores }) {
  const { t } = useTranslation();

  return (
    <View role="group" aria-label={title} style={styles.side}>
      <Text variant="label">{title}</Text>
      {count === 0 ? (
        <Text variant="detail">{t('reviews:compare.noneAlike')}</Text>
      ) : (
        <>
          <Row wrap accessible gap={6} style={styles.figure}>
            <Text variant="heading">{meanScore.toFixed(1)}</Text>
            <Text variant="caption">{t('reviews:summary.meanScore')}</Text>
          </Row>
          <Row wrap accessible gap={6} style={styles.figure}>
            <Text variant="heading">{revisitPercent}%</Text>
            <Text variant="caption">{t('reviews:summary.wouldReturn')}</Text>
          </Row>
          <View style={styles.chart}>
            {BEST_FIRST.map((score) => (
              <ScoreBar key={score} score={score} share={scores[score - 1] / count} color={color} />
            ))}
          </View>
          <Text variant="caption">{t('reviews:compare.posts', { count })}</Text>
        </>
      )}
    </View>
  );
}

function ScoreBar({ score, share, color }) {
  const { t } = useTranslation();

  return (
    <Row
      accessible
      role="img"
      aria-label={`${t('common:stars', { count: score })}: ${Math.round(100 * share)}%`}
      gap={2}
    >
      <Text variant="caption" style={styles.score}>
        {score}
      </Text>
      <Icon name="star" size={12} color={colors.gold} />
      <Meter share={share} color={color} style={styles.bar} />
    </Row>
  );
}

const styles = StyleSheet.create({
  sides: { alignItems: 'stretch' },
  side: { flex: 1, gap: 2 },
  divider: { width: 1, backgroundColor: colors.line },
  figure: { alignItems: 'baseline' },
  chart: { gap: 2, marginTop: 'auto', paddingVertical: space.xs },
  score: { minWidth: space.sm },
  bar: { flex: 1, marginLeft: space.xs },
});
