import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { Raleway_800ExtraBold } from '@expo-google-fonts/raleway/800ExtraBold';

export const FONT_FILES = { IBMPlexSansArabic_400Regular, IBMPlexSansArabic_600SemiBold, Raleway_800ExtraBold };

export const FONTS = {
  regular: 'IBMPlexSansArabic_400Regular',
  strong: 'IBMPlexSansArabic_600SemiBold',
  heading: 'Raleway_800ExtraBold',
} as const satisfies Record<string, keyof typeof FONT_FILES>;
