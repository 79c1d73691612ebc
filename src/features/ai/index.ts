export { AskAi } from './components/AskAi';
export { RewriteButton } from './components/RewriteButton';
export { AiScreen } from './screens/AiScreen';
