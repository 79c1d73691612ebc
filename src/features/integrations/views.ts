// One lazy target, so that the code these share stays out of start-up.
export { BotScreen } from './screens/BotScreen';
export { WebhooksScreen } from './screens/WebhooksScreen';
