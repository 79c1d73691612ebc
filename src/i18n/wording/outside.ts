import { LIMITS } from '@/domain/limits';
import type { Words } from '../words';

export const tooLongText = (words: Words): string => words.t('outside.tooLong', { limit: LIMITS.capturedTextLength });
