import { registerRootComponent } from 'expo';
import { createApp } from './App.js';
import * as device from './device/index.js';

registerRootComponent(createApp({ ...device, apiUrl: process.env.EXPO_PUBLIC_API_URL }));
