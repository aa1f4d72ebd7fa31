import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../theme.js';
import Card from './Card.js';
import Row from './Row.js';

/** Placeholder cards shown while loading. It is focusable so that a keyboard can scroll its parent. */
export default function Skeleton({ cards = 4 }) {
  const { t } = useTranslation();

  return (
    <View accessible tabIndex={0} role="progressbar" aria-label={t('common:loading')} style={styles.cards}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index} stripe={colors.line} style={{ opacity: 1 - index / (cards + 1) }}>
          <Row gap={space.md}>
            <View style={[styles.bone, styles.tile]} />
            <View style={styles.lines}>
              <View style={[styles.bone, styles.title]} />
              <View style={[styles.bone, styles.detail]} />
            </View>
          </Row>
          <View style={[styles.bone, styles.badges]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  lines: { flex: 1, gap: space.sm },
  bone: { borderRadius: radius.control, backgroundColor: colors.line },
  tile: { width: sizes.target, height: sizes.target },
  title: { width: '65%', height: 16 },
  detail: { width: '40%', height: 12 },
  badges: { width: '55%', height: 26 },
});
