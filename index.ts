import { registerRootComponent } from 'expo';
import '@/features/widgets/android/register';
import { App } from '@/navigation/App';
import '@/services/nudges/headless';

registerRootComponent(App);
