import '@expo/metro-runtime';
import { createApp } from '@kinbite/app/App.js';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import * as browser from './browser/index.js';
import { browserNotifications } from './browser/notifications.js';
import './browser/textInput.css';
import HouseBanner from './HouseBanner.js';
import { createLocalNotifier } from './localNotifier.js';
import { withSampleRibbon } from './sample/withSampleRibbon.js';

// In a browser, social sign-in returns to a pop-up, which forwards the redirect URL to its opener.
maybeCompleteAuthSession();

// Whoever hosts the page may name the server, so that one export serves tests that each start their own.
const apiUrl = window.KINBITE_API_URL ?? process.env.EXPO_PUBLIC_API_URL;
const notifier = createLocalNotifier(browserNotifications);
const App = createApp({ ...browser, apiUrl, AdSlot: HouseBanner, notifier });

registerRootComponent(withSampleRibbon(App, apiUrl));
