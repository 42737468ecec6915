export { BASE_CONFIG as default } from '../../website/vite/baseConfig.js';
