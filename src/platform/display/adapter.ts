import { reloadAppAsync } from 'expo';
import { I18nManager, useWindowDimensions, type ViewStyle } from 'react-native';
import type { Language } from '@/domain/records/types';

/** The phone enlarges text by itself. */
export const FONT_MULTIPLIER: number = 1;

/** How much larger than usual the user has asked text to be. */
export const useTextScale = (): number => useWindowDimensions().fontScale;

/** React Native mirrors `left` in a right-to-left layout. */
export const startAlignment = (_rightToLeft: boolean): 'left' | 'right' => 'left';

/** Unseen and untouchable, with its layout kept. */
export const OUT_OF_SIGHT: ViewStyle = { opacity: 0, pointerEvents: 'none' };

/** A phone changes its layout direction only on a reload. */
export function applyLanguage(language: Language): void {
  const rightToLeft = language === 'ar';
  if (I18nManager.isRTL === rightToLeft) return;
  I18nManager.allowRTL(rightToLeft);
  I18nManager.forceRTL(rightToLeft);
  void reloadAppAsync();
}

export const restartApp = (): void => void reloadAppAsync();
