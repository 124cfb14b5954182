import { lintConfig } from './scripts/lint/config.js';

export default lintConfig(import.meta.dirname);
