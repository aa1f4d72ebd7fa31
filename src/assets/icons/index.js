import createIconSet from '@expo/vector-icons/createIconSet';
import glyphMap from './glyphMap.json';
import font from './icons.ttf';

/** The Material Design Icons that the app uses. `npm run icons` rebuilds the font and the glyph map. */
export default createIconSet(glyphMap, 'kinbite-icons', font);
