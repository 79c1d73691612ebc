export { BackupScreen } from './screens/BackupScreen';
