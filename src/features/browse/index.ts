export { Browser } from './Browser';
export { BrowserRow } from './BrowserRow';
