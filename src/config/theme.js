import { DarkTheme } from '@react-navigation/native';
import { DefaultTheme } from 'react-native-paper';

export const colors = {
  background: '#000000',
  text: '#FFFFFF',
  secondaryText: '#C7C7C7',
  textOnFill: '#000000',
  outline: '#6B6B6B',
  divider: '#333333',
  raised: '#1C1C1C',
  backdrop: '#000000CC',
  clear: '#00000000',
  nearlyClear: '#00000001',
  red: '#FF6363',
  yellow: '#FFD60A',
  green: '#34D980',
  grey: '#A8A8A8',
};

export const sizes = {
  gutter: 12,
  gap: 8,
  radius: 14,
  border: 2,
  touch: 48,
  button: 56,
  key: 72,
};

export const pulse = { cycleMs: 1200, faintest: 0.08, strongest: 0.5 };

// How far system text size may enlarge text whose box cannot grow with it.
export const fontScaleCaps = { fixed: 1.15, tile: 1.4 };

const font = (fontSize, lineHeight, fontWeight) => ({
  fontFamily: DefaultTheme.fonts.default.fontFamily,
  fontVariant: ['tabular-nums'],
  letterSpacing: 0,
  fontSize,
  lineHeight,
  fontWeight,
});

// Importing MD3DarkTheme would put all of Paper in a release: its Babel plugin
// does not know that name. Every colour is replaced anyway.
export const theme = {
  ...DefaultTheme,
  dark: true,
  fonts: {
    default: font(16, 22, '400'),
    displayLarge: font(88, 96, '700'),
    displayMedium: font(56, 62, '700'),
    displaySmall: font(38, 44, '700'),
    headlineLarge: font(36, 42, '500'),
    headlineMedium: font(28, 34, '700'),
    headlineSmall: font(24, 28, '700'),
    titleLarge: font(20, 24, '700'),
    titleMedium: font(17, 22, '700'),
    titleSmall: font(14, 16, '700'),
    labelLarge: font(18, 24, '700'),
    labelMedium: font(16, 20, '700'),
    labelSmall: font(14, 18, '500'),
    bodyLarge: font(18, 26, '400'),
    bodyMedium: font(16, 22, '400'),
    bodySmall: font(14, 18, '400'),
  },
  colors: {
    primary: colors.text,
    onPrimary: colors.textOnFill,
    primaryContainer: colors.text,
    onPrimaryContainer: colors.textOnFill,
    secondary: colors.text,
    onSecondary: colors.textOnFill,
    secondaryContainer: colors.text,
    onSecondaryContainer: colors.textOnFill,
    tertiary: colors.text,
    onTertiary: colors.textOnFill,
    tertiaryContainer: colors.text,
    onTertiaryContainer: colors.textOnFill,
    // Red means a full pack, so an error is white and carries an icon.
    error: colors.text,
    onError: colors.textOnFill,
    errorContainer: colors.raised,
    onErrorContainer: colors.text,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.background,
    onSurface: colors.text,
    surfaceVariant: colors.divider,
    onSurfaceVariant: colors.secondaryText,
    surfaceDisabled: colors.clear,
    onSurfaceDisabled: colors.grey,
    inverseSurface: colors.text,
    inverseOnSurface: colors.textOnFill,
    inversePrimary: colors.textOnFill,
    outline: colors.outline,
    outlineVariant: colors.divider,
    shadow: colors.background,
    scrim: colors.background,
    backdrop: colors.backdrop,
    elevation: {
      level0: colors.clear,
      level1: colors.raised,
      level2: colors.raised,
      level3: colors.raised,
      level4: colors.raised,
      level5: colors.raised,
    },
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.text,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.divider,
    notification: colors.text,
  },
};
