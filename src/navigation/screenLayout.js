import { Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import Screen from '../components/Screen.js';
import Skeleton from '../components/Skeleton.js';
import CrashScreen from '../screens/CrashScreen.js';

const loading = (
  <Screen scroll>
    <Skeleton />
  </Screen>
);

/** Lets a screen's component be a `lazy` one, and keeps its crash from taking the other screens with it. */
export const screenLayout = ({ children }) => (
  <ErrorBoundary FallbackComponent={CrashScreen}>
    <Suspense fallback={loading}>{children}</Suspense>
  </ErrorBoundary>
);
