import bundledMap from '@kinbite/app/assets/map/index.js';
import { Asset } from 'expo-asset';

const PREFETCH_DELAY_MS = 1500;

async function downloadAsset(fileName, assetModule) {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} failed with status ${response.status}`);
  return new File([await response.blob()], fileName);
}

async function downloadMap() {
  const [{ default: MapCanvas, registerProtocols }, tilesFile, ...glyphFiles] = await Promise.all([
    import('./MapCanvas.js'),
    downloadAsset('tiles', bundledMap.tiles),
    ...Object.entries(bundledMap.glyphs).map(([fileName, assetModule]) => downloadAsset(fileName, assetModule)),
  ]);
  return { MapCanvas, ...registerProtocols(tilesFile, glyphFiles) };
}

let mapPromise;

export function loadMap() {
  mapPromise ??= downloadMap().catch((error) => {
    mapPromise = undefined;
    throw error;
  });
  return mapPromise;
}

// The phone app bundles the map's code and assets. The browser has to fetch them before it goes offline.
async function prefetchMap() {
  await Promise.allSettled([loadMap(), import('@kinbite/app/screens/MapScreen.js')]);
  performance.mark('map prefetched');
}

setTimeout(prefetchMap, PREFETCH_DELAY_MS);
