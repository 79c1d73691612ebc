export { syncRoutes } from './routes';
