export { FeastOffer } from './components/FeastOffer';
export { HoursRow } from './components/HoursRow';
export { TimeOffSettings } from './components/TimeOffSettings';
export { TimeOffScreen } from './screens/TimeOffScreen';
