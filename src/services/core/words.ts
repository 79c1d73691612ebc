import type { Language } from '@/domain/records/types';
import { wordsFor, type Words } from '@/i18n/words';
import type { CoreState } from './types';

type LanguageState = Pick<CoreState, 'settings' | 'locale'>;

const languageIn = ({ settings, locale }: LanguageState): Language =>
  settings.uiLanguage ?? (/^ar\b/.test(locale) ? 'ar' : 'en');

/** The app's current language and digits. It is the same object until either changes. */
export const wordsIn = (state: LanguageState): Words => wordsFor(languageIn(state), state.settings.arabicDigits);
