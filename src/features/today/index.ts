export { CatchUpScreen } from './screens/CatchUpScreen';
export { DayScreen } from './screens/DayScreen';
export { NudgedScreen } from './screens/NudgedScreen';
export { RingScreen } from './screens/RingScreen';
export { TodayScreen } from './screens/TodayScreen';
