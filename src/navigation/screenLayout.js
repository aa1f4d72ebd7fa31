import { Suspense } from 'react';
import Screen from '../components/Screen.js';
import Skeleton from '../components/Skeleton.js';

const loading = (
  <Screen scroll>
    <Skeleton />
  </Screen>
);

/** Lets a screen's component be a `lazy` one. */
export const screenLayout = ({ children }) => <Suspense fallback={loading}>{children}</Suspense>;
