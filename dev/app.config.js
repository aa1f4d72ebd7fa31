import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The app's own configuration, under an id of its own and with the browser as a third platform. */
export default function devConfig({ projectRoot }) {
  const appJson = readFileSync(join(projectRoot, '../src/app.json'), 'utf8');
  const { expo } = JSON.parse(appJson.replaceAll('"./', '"../src/'));

  return {
    ...expo,
    platforms: [...expo.platforms, 'web'],
    ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
    android: { ...expo.android, package: `${expo.android.package}.dev` },
    web: { favicon: '../src/assets/logo.png' },
  };
}
