import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../theme.js';
import Button from '../Button.js';
import PlaceCard from '../PlaceCard.js';
import SectionTitle from '../SectionTitle.js';

export default function LikeYouCarousel({ places, getCardProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View role="region" aria-label={t('home:likeYou.title')} style={styles.container}>
      <View style={styles.title}>
        <SectionTitle title={t('home:likeYou.title')}>
          <Button variant="plain" label={t('home:likeYou.all')} onPress={() => navigation.navigate('LikeYou')} />
        </SectionTitle>
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.cards}>
        {places.map((place) => (
          <PlaceCard key={place.id} {...getCardProps(place)} style={styles.card} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -sizes.gutter, backgroundColor: colors.tint },
  title: { paddingLeft: sizes.gutter },
  cards: { gap: space.md, padding: sizes.gutter, paddingTop: 2 },
  card: { width: 300 },
});
