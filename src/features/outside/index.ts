export { outsideRoutes } from './routes';
