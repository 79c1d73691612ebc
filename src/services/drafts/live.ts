import { preferences } from '@/platform/storage/preferences';
import { createKeptDrafts } from './keptDrafts';

export const keptDrafts = createKeptDrafts(preferences);
