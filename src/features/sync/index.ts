export { SyncBanner } from './components/SyncBanner';
export { SyncRow } from './components/SyncRow';
export { SyncScreen } from './screens/SyncScreen';
