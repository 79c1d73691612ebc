export { AlertsBanner } from './components/AlertsBanner';
export { ItemNudges } from './components/ItemNudges';
export { NextNudge } from './components/NextNudge';
export { AlertsScreen } from './screens/AlertsScreen';
export { useSilence } from './hooks/useSilence';
export { useHasPlanned } from './hooks/usePlan';
