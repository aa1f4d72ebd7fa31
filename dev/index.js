import { createApp } from '@kinbite/app/App.js';
import * as device from '@kinbite/app/device/index.js';
import { registerRootComponent } from 'expo';
import HouseBanner from './HouseBanner.js';
import { createLocalNotifier } from './localNotifier.js';
import { phoneNotifications } from './phoneNotifications.js';
import { withSampleRibbon } from './sample/withSampleRibbon.js';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const notifier = createLocalNotifier(phoneNotifications);
const App = createApp({ ...device, apiUrl, AdSlot: HouseBanner, notifier });

registerRootComponent(withSampleRibbon(App, apiUrl));
