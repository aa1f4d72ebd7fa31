import { AXES } from '@kinbite/rules/match';
import { NICKNAME_LENGTH } from '@kinbite/rules/profile';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../components/Card.js';
import Text from '../components/Text.js';
import { space } from '../theme.js';
import AxisSlider from './components/AxisSlider.js';
import CategoryGrid from './components/CategoryGrid.js';
import FormField from './components/FormField.js';
import FormText from './components/FormText.js';

/** The fields of `profileSchema`. */
export default function ProfileForm({ form }) {
  const { t } = useTranslation();

  return (
    <>
      <Card>
        <View style={styles.axes}>
          {AXES.map((axis) => (
            <FormField key={axis} form={form} name={axis} as={AxisSlider} axis={axis} />
          ))}
        </View>
      </Card>
      <Text variant="strong">{t('auth:profile.categories')}</Text>
      <FormField form={form} name="categories" as={CategoryGrid} label={t('auth:profile.categories')} />
      <FormText
        form={form}
        name="nickname"
        label={t('auth:profile.nickname')}
        hint={t('auth:profile.nicknameHint')}
        limit={NICKNAME_LENGTH.max}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}

const styles = StyleSheet.create({
  axes: { gap: space.md },
});
