export { FollowUpPersonScreen } from './screens/FollowUpPersonScreen';
export { FollowUpScreen } from './screens/FollowUpScreen';
