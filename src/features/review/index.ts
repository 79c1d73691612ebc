export { ReviewScreen } from './screens/ReviewScreen';
