import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ViewStyle } from 'react-native';

// A phone's navigators hide covered screens by themselves, and show them during a swipe back.

export const COVERING_OPTIONS: NativeStackNavigationOptions = {};

export const TAB_STYLE: ViewStyle | null = null;

export const COVERED_STYLE: ViewStyle | null = null;
