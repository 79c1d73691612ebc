import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { DARK, LIGHT, type ColorRoles } from './colors';

const onPaper = (base: MD3Theme, colors: ColorRoles): MD3Theme => ({
  ...base,
  colors: {
    ...base.colors,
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

export const PAPER_THEMES = { light: onPaper(MD3LightTheme, LIGHT), dark: onPaper(MD3DarkTheme, DARK) };
