export { Examples } from './components/Examples';
export { CaptureScreen } from './screens/CaptureScreen';
export { WelcomeScreen } from './screens/WelcomeScreen';
export { rowSummary } from './rowSummary';
