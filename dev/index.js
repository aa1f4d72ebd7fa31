import { createApp } from '@kinbite/app/App.js';
import * as device from '@kinbite/app/device/index.js';
import { registerRootComponent } from 'expo';
import HouseBanner from './HouseBanner.js';

registerRootComponent(createApp({ ...device, apiUrl: process.env.EXPO_PUBLIC_API_URL, AdSlot: HouseBanner }));
