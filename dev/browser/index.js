// The browser's version of each part in src/device/index.js.
export { loadMap } from './loadMap.js';
export { openSettings } from './openSettings.js';
export { photoFiles } from './photoFiles.js';
export const secureStore = window.localStorage;
export { default as Slider } from './Slider.js';
export { share } from './share.js';
export { default as DatePicker } from './DatePicker.js';
