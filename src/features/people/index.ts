export { EditPersonScreen } from './screens/EditPersonScreen';
export { MergePersonScreen } from './screens/MergePersonScreen';
export { PeopleScreen } from './screens/PeopleScreen';
export { PersonScreen } from './screens/PersonScreen';
