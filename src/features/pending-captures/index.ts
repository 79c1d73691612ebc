export { PendingCaptures } from './components/PendingCaptures';
