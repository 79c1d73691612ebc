export { peopleRoutes } from './routes';
export { PeopleScreen } from './screens/PeopleScreen';
