import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme.js';
import Card from '../Card.js';
import IconButton from '../IconButton.js';
import ListRow from '../ListRow.js';

export default function RatePrompt({ onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card
      stripe={colors.navy}
      onPress={() => navigation.navigate('RatePlaces')}
      corner={
        <IconButton icon="close" size={20} color={colors.muted} label={t('home:rate.dismiss')} onPress={onDismiss} />
      }
    >
      <View style={styles.content}>
        <ListRow icon="star-plus-outline" label={t('home:rate.title')} detail={t('home:rate.why')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingRight: space.lg },
});
