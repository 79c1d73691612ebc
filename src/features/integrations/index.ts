export { BotScreen } from './screens/BotScreen';
export { WebhooksScreen } from './screens/WebhooksScreen';
