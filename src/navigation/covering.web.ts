import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ViewStyle } from 'react-native';
import { OUT_OF_SIGHT } from '@/platform/display/adapter';

/** Under any other screen the navigator sets `display: none`, which throws the layout away and flattens lists. */
export const COVERING_OPTIONS: NativeStackNavigationOptions = { presentation: 'transparentModal' };

/** The navigator turns pointer events off around a covered tab, which would restyle all of it on each switch. */
export const TAB_STYLE: ViewStyle = { pointerEvents: 'auto' };

/** Out of sight and out of the keyboard's reach, with its layout kept for the way back. */
export const COVERED_STYLE = OUT_OF_SIGHT;
