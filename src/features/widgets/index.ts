export { widgetRoutes } from './routes';
