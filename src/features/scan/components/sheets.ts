// One chunk for both: on the web, code that two lazy chunks share is loaded at start-up.
export { HandwriteSheet } from './HandwriteSheet';
export { ScanSheet } from './ScanSheet';
