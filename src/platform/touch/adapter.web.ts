import type { GestureResponderEvent } from 'react-native';

/** The browser counts the clicks itself. */
export const isSecondTap = ({ nativeEvent }: GestureResponderEvent): boolean =>
  nativeEvent instanceof MouseEvent && nativeEvent.detail === 2;
