// Paper's named themes can be reached only through its index, which would bundle every component.
import { DefaultTheme } from 'react-native-paper';
import { DARK, LIGHT, type ColorRoles } from './colors';

const onPaper = (colors: ColorRoles): typeof DefaultTheme => ({
  ...DefaultTheme,
  dark: colors === DARK,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onHue,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.inset,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outlineVariant: colors.line,
    error: colors.late,
  },
});

export const PAPER_THEMES = { light: onPaper(LIGHT), dark: onPaper(DARK) };
