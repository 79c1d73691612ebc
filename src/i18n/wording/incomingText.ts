import { LIMITS } from '@/domain/records/limits';
import type { Words } from '../words';

export const tooLongText = (words: Words): string =>
  words.t('incomingText.tooLong', { limit: LIMITS.capturedTextLength });
