import type { Language } from '@/domain/records/types';
import { wordsFor, type Words } from '@/i18n/words';
import type { CoreState } from './types';

type LanguageState = Pick<CoreState, 'settings' | 'locale' | 'twelveHours'>;

const languageIn = ({ settings, locale }: LanguageState): Language =>
  settings.uiLanguage ?? (/^ar\b/.test(locale) ? 'ar' : 'en');

/** The app's current language, digits and clock. It is the same object until one of them changes. */
export const wordsIn = (state: LanguageState): Words =>
  wordsFor(languageIn(state), state.settings.arabicDigits, state.twelveHours);
