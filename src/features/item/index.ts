export { DraftFields } from './components/DraftFields';
export { ItemLines } from './components/ItemLines';
export { ItemRow } from './components/ItemRow';
export { DIRECTION_ARROWS } from './directionArrows';
export { useHistory } from './hooks/useHistory';
export { useItemActions } from './hooks/useItemActions';
export { useItemSummary } from './hooks/useItemSummary';
export { ItemScreen } from './screens/ItemScreen';
