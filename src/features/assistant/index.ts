export { AssistantScreen } from './screens/AssistantScreen';
