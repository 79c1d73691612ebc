import { http } from '@/platform/http/adapter';
import { core } from '../core/live';
import { createCloudAi } from './cloudAi';

export const cloudAi = createCloudAi(core, http);
