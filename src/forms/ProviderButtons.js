import { useTranslation } from 'react-i18next';
import Banner from '../components/Banner.js';
import Button from '../components/Button.js';
import Text from '../components/Text.js';
import { useProviders, useSocialSignIn } from '../hooks/useSocialSignIn.js';

export default function ProviderButtons() {
  const { t } = useTranslation();
  const providers = useProviders();
  const signIn = useSocialSignIn();
  if (providers.length === 0) return null;

  return (
    <>
      <Text variant="detail" align="center">
        {t('settings:social.or')}
      </Text>
      {signIn.isError && <Banner tone="error" message={signIn.error.message} />}
      {providers.map(({ id, name }) => (
        <Button
          key={id}
          variant="outline"
          label={t('settings:social.continue', { name })}
          disabled={signIn.isPending}
          busy={signIn.isPending && signIn.variables === id}
          onPress={() => signIn.mutate(id)}
        />
      ))}
    </>
  );
}
