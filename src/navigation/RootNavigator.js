import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../theme.js';
import { linking } from './linking.js';
import { screenLayout } from './screenLayout.js';
import { STACK_SCREENS } from './screens.js';
import TabNavigator from './TabNavigator.js';

const Stack = createStackNavigator();
// The default of 50 overlaps a slider's thumb at its minimum, so dragging it could start iOS's back swipe.
const BACK_SWIPE_WIDTH = 20;
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, primary: colors.navy, background: colors.page } };

export default function RootNavigator({ signedIn, onReady }) {
  const { t } = useTranslation();
  const reducedMotion = useReducedMotion();
  const admitted = ['anyone', signedIn ? 'signedIn' : 'signedOut'];
  const screens = STACK_SCREENS.filter(({ access = 'signedIn' }) => admitted.includes(access));

  return (
    <NavigationContainer
      linking={linking}
      theme={THEME}
      documentTitle={{ formatter: () => t('common:appName') }}
      onReady={onReady}
    >
      <Stack.Navigator
        // A link that was opened while signed out is followed after signing in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenLayout={screenLayout}
        screenOptions={{
          headerShown: false,
          gestureResponseDistance: BACK_SWIPE_WIDTH,
          cardStyle: styles.card,
          ...(reducedMotion && { animation: 'none' }),
        }}
      >
        {signedIn && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {screens.map(({ name, component, options }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={options}
            navigationKey={String(signedIn)}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
