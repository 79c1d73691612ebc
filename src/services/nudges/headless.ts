import { workInBackground } from '@/platform/background/adapter';
import { backgroundWork } from './backgroundWork';

workInBackground(backgroundWork).catch(console.error);
