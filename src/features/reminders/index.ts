export { RemindersScreen } from './screens/RemindersScreen';
