export { EditPersonScreen } from './EditPersonScreen';
export { MergePersonScreen } from './MergePersonScreen';
export { PeopleScreen } from './PeopleScreen';
export { PersonScreen } from './PersonScreen';
