export { buildBlankDatabase as setup } from './ready.js';
