export { useStart } from './hooks/useStart';
export { RepairReport } from './screens/RepairReport';
export { StartFailure } from './screens/StartFailure';
