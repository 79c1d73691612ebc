export { FollowUpScreen } from './screens/FollowUpScreen';
