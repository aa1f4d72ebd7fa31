import MeScreen from '../screens/MeScreen.js';
import OnboardingScreen from '../screens/OnboardingScreen.js';
import SignInScreen from '../screens/SignInScreen.js';

export default [
  { name: 'SignIn', path: 'sign-in', component: SignInScreen, access: 'signedOut' },
  { name: 'Onboarding', path: 'onboarding', component: OnboardingScreen },
  { name: 'Me', path: 'me', component: MeScreen, tab: { icon: 'account-circle', labelKey: 'common:tabs.me' } },
];
