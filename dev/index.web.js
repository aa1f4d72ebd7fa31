import '@expo/metro-runtime';
import { createApp } from '@kinbite/app/App.js';
import { registerRootComponent } from 'expo';
import * as browser from './browser/index.js';
import HouseBanner from './HouseBanner.js';

// Whoever hosts the page may name the server, so that one export serves tests that each start their own.
const apiUrl = window.KINBITE_API_URL ?? process.env.EXPO_PUBLIC_API_URL;

registerRootComponent(createApp({ ...browser, apiUrl, AdSlot: HouseBanner }));
