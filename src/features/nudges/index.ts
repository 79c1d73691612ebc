export { nudgeRoutes } from './routes';
