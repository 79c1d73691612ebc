export { aiRoutes } from './routes';
