export { CatchUpScreen } from './screens/CatchUpScreen';
export { NudgedScreen } from './screens/NudgedScreen';
export { RingScreen } from './screens/RingScreen';
export { TodayScreen } from './screens/TodayScreen';
