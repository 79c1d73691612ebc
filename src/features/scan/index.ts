export { HandwriteChip, ScanChip } from './components/chips';
