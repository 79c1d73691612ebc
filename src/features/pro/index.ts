export { ProGate } from './components/ProGate';
export { ProLock } from './components/ProLock';
export { ProSettings } from './components/ProSettings';
export { UnreadScreen } from './components/UnreadScreen';
export { usePro } from './hooks/usePro';
export { UnlockScreen } from './screens/UnlockScreen';
