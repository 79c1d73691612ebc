export { StartFailure } from './screens/StartFailure';
export { settingsRoutes } from './routes';
export { SettingsScreen } from './screens/SettingsScreen';
