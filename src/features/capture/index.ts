export { captureRoutes } from './routes';
