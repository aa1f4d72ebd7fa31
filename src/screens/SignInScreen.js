import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../components/Banner.js';
import Button from '../components/Button.js';
import CentredPanel from '../components/CentredPanel.js';
import Logo from '../components/Logo.js';
import Text from '../components/Text.js';
import CodeForm from '../forms/CodeForm.js';
import EmailForm from '../forms/EmailForm.js';
import LinkForm from '../forms/LinkForm.js';
import ProviderButtons from '../forms/ProviderButtons.js';
import { useSession } from '../hooks/useSession.js';
import { colors, gradients, space } from '../theme.js';

export default function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const notice = useSession((session) => session.notice);
  const [mailedTo, setMailedTo] = useState(null);
  const token = route.params?.token;

  function startOver() {
    setMailedTo(null);
    navigation.setParams({ token: undefined });
  }

  function currentStep() {
    if (token) return <LinkForm key={token} token={token} onStartOver={startOver} />;
    if (mailedTo) return <CodeForm email={mailedTo} onStartOver={startOver} />;
    return (
      <>
        <Text color={colors.muted} align="center" style={styles.tagline}>
          {t('auth:tagline')}
        </Text>
        {notice && <Banner tone="warning" message={notice} />}
        <EmailForm onSent={setMailedTo} />
        <ProviderButtons />
        <Text variant="caption" align="center">
          {t('auth:noPassword')}
        </Text>
        <Button
          variant="plain"
          label={t('settings:about.title')}
          onPress={() => navigation.navigate('About')}
          style={styles.about}
        />
      </>
    );
  }

  return (
    <LinearGradient colors={gradients.welcome} style={styles.screen}>
      <CentredPanel>
        <View style={styles.brand}>
          <Logo size={76} />
          <Text variant="display" role="heading">
            {t('common:appName')}
          </Text>
        </View>
        {currentStep()}
      </CentredPanel>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  brand: { alignItems: 'center', gap: space.sm, paddingTop: space.sm },
  about: { marginVertical: -space.md },
  tagline: { marginTop: -space.sm, marginBottom: space.sm },
});
