export { CaptureScreen } from './screens/CaptureScreen';
export { WelcomeScreen } from './screens/WelcomeScreen';
