export { useLanguageChoice } from '../services/language.js';
