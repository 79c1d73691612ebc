// One lazy target, so that the code these share stays out of start-up.
export { AskAi } from './components/AskAi';
export { RewriteButton } from './components/RewriteButton';
export { AiScreen } from './screens/AiScreen';
