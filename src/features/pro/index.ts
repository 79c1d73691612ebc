export { proRoutes } from './routes';
