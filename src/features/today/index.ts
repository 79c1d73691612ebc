export { todayRoutes } from './routes';
export { TodayScreen } from './screens/TodayScreen';
