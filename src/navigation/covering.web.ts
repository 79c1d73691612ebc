import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { OUT_OF_SIGHT } from '@/platform/display/adapter';

/** Under any other screen the navigator sets `display: none`, which throws the layout away and flattens lists. */
export const COVERING_OPTIONS: NativeStackNavigationOptions = { presentation: 'transparentModal' };

/** Out of sight and out of the keyboard's reach, with its layout kept for the way back. */
export const COVERED_STYLE = OUT_OF_SIGHT;
