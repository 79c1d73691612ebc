// One chunk for both: on the web, code that two lazy chunks share is loaded at start-up.
export { HandwriteSheet } from './components/HandwriteSheet';
export { ScanSheet } from './components/ScanSheet';
