export { scanRoutes } from './routes';
