import { lazy } from 'react';
import AboutScreen from '../screens/AboutScreen.js';
import BlockedDinersScreen from '../screens/BlockedDinersScreen.js';
import ReportScreen from '../screens/ReportScreen.js';
import SettingsScreen from '../screens/SettingsScreen.js';

export default [
  { name: 'Settings', path: 'settings', component: SettingsScreen },
  { name: 'BlockedDiners', path: 'settings/blocked', component: BlockedDinersScreen },
  { name: 'About', path: 'about', component: AboutScreen, access: 'anyone' },
  { name: 'Report', path: 'report/:targetType/:targetId', component: ReportScreen },
  { name: 'Moderation', path: 'moderation', component: lazy(() => import('../screens/ModerationScreen.js')) },
];
