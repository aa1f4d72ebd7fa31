import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme.js';
import { joinFacts } from '../../utils/format.js';
import Badge from '../Badge.js';
import Button from '../Button.js';
import Card from '../Card.js';
import PlaceMap from '../map/PlaceMap.js';
import PlaceHeading from '../PlaceHeading.js';
import Row from '../Row.js';
import Text from '../Text.js';
import SuggestedChanges from './SuggestedChanges.js';

const KIND_COLORS = { missing: colors.mint, reopened: colors.mint, wrong: colors.yellow, closed: colors.coral };

/** A suggestion as a moderator sees it. `sentAtText` is its formatted creation time. */
export default function SuggestionCard({ suggestion, sentAtText, busy, onDecide }) {
  const { t } = useTranslation();
  const [isMapVisible, setMapVisible] = useState(false);
  const { id, kind, place, changes, note, author } = suggestion;
  const hasPosition = 'lat' in changes;

  return (
    <Card testID="suggestion-card" stripe={KIND_COLORS[kind]}>
      <PlaceHeading place={place ?? changes} />
      {Boolean(place?.address) && !('address' in changes) && <Text variant="detail">{place.address}</Text>}
      <Row wrap>
        <Badge color={KIND_COLORS[kind]} label={t(`suggestions:kinds.${kind}`)} />
        <Text variant="caption">{joinFacts(author.nickname, sentAtText)}</Text>
      </Row>
      <SuggestedChanges place={place} changes={changes} />
      {Boolean(note) && <Text>{`“${note}”`}</Text>}
      {hasPosition && (
        <Button
          variant="plain"
          icon="map-outline"
          aria-expanded={isMapVisible}
          label={isMapVisible ? t('suggestions:card.hideMap') : t('suggestions:card.showMap')}
          onPress={() => setMapVisible(!isMapVisible)}
        />
      )}
      {isMapVisible && (
        <View style={styles.map}>
          <PlaceMap place={{ id, ...place, ...changes }} />
        </View>
      )}
      <Row>
        <Button
          fill
          variant="outline"
          disabled={busy}
          label={t('suggestions:card.decline')}
          onPress={() => onDecide('declined')}
        />
        <Button fill disabled={busy} label={t('suggestions:card.approve')} onPress={() => onDecide('approved')} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, borderRadius: radius.card, overflow: 'hidden' },
});
