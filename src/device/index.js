// The parts that only a phone has. Code reaches them through `useParts()`.
export { loadMap } from './loadMap.js';
export { openSettings } from './openSettings.js';
export { photoFiles } from './photoFiles.js';
export { secureStore } from './secureStore.js';
export { default as Slider } from './Slider.js';
export { share } from './share.js';
export { default as DatePicker } from './DatePicker.js';
