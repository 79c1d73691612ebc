// A browser has no keychain. The site's own storage is the most private place that it offers.
export { preferences as secrets } from './preferences';
