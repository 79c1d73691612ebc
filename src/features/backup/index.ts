export { backupRoutes } from './routes';
