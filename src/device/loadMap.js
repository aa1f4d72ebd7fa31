import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import bundledMap from '../assets/map/index.js';

/** Returns a file:// URI. On Android this extracts the asset, since MapLibre cannot read PMTiles inside the APK. */
async function getLocalUri(assetModule) {
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return asset.localUri;
}

/** Copies the glyph files into one directory under the names that the style's URL template gives, and returns its URI. */
async function copyGlyphs() {
  const directory = new Directory(Paths.cache, 'glyphs');
  directory.create({ idempotent: true });
  await Promise.all(
    Object.entries(bundledMap.glyphs).map(async ([fileName, assetModule]) => {
      const source = new File(await getLocalUri(assetModule));
      await source.copy(new File(directory, fileName), { overwrite: true });
    }),
  );
  return directory.uri;
}

/** Loads the map component and resolves the URLs of the bundled tiles and glyphs. */
export async function loadMap() {
  const [{ default: MapCanvas }, tilesUrl, glyphsBaseUrl] = await Promise.all([
    import('./MapCanvas.js'),
    getLocalUri(bundledMap.tiles),
    copyGlyphs(),
  ]);
  return { MapCanvas, tilesUrl, glyphsBaseUrl };
}
