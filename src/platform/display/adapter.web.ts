import type { ViewStyle } from 'react-native';
import type { Language } from '@/domain/records/types';

const USUAL_FONT_SIZE = 16;

/** Follows the browser's font size setting. */
export const FONT_MULTIPLIER: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

export const useTextScale = (): number => FONT_MULTIPLIER;

export const startAlignment = (rightToLeft: boolean): 'left' | 'right' => (rightToLeft ? 'right' : 'left');

/** Out of the keyboard's reach too. `visibility` is inherited, so it would restyle all that is inside. */
export const OUT_OF_SIGHT = { contentVisibility: 'hidden', opacity: 0, zIndex: -1 } as ViewStyle;

export function applyLanguage(language: Language): void {
  document.documentElement.lang = language;
  document.documentElement.dir = language === 'ar' ? 'rtl' : 'ltr';
}

export const restartApp = (): void => location.reload();
