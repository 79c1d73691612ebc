import { registerRootComponent } from 'expo';
import '@/features/widgets/android/register';
import { App } from '@/navigation/App';

registerRootComponent(App);
