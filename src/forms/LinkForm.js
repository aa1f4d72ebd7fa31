import { useTranslation } from 'react-i18next';
import Banner from '../components/Banner.js';
import Button from '../components/Button.js';
import Text from '../components/Text.js';
import { useSignIn } from '../hooks/useSignIn.js';
import { colors } from '../theme.js';

/** Spends a mailed link only on a tap, so that a mail scanner which follows it does not. */
export default function LinkForm({ token, onStartOver }) {
  const { t } = useTranslation();
  const signIn = useSignIn();

  return (
    <>
      {signIn.isError ? (
        <Banner tone="error" message={signIn.error.message} />
      ) : (
        <Text color={colors.muted} align="center">
          {t('auth:link.prompt')}
        </Text>
      )}
      {!signIn.error?.isRefusal && (
        <Button label={t('auth:signIn')} busy={signIn.isPending} onPress={() => signIn.mutate({ token })} />
      )}
      <Button variant="outline" label={t('auth:link.startOver')} onPress={onStartOver} />
    </>
  );
}
