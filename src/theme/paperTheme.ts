import { MD3DarkTheme, MD3LightTheme, configureFonts, type MD3Theme } from 'react-native-paper';
import { applyAlpha, palettes, type ColorScheme } from './palette';
import { BACKDROP_OPACITY, fontFamilies } from './tokens';

/** Maps the palette onto every Material color role. */
export function createPaperTheme(colorScheme: ColorScheme): MD3Theme {
  const palette = palettes[colorScheme];
  return {
    ...(colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme),
    roundness: 2,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.sans, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.subtle,
      onPrimaryContainer: palette.foreground,
      secondary: palette.muted,
      onSecondary: palette.background,
      secondaryContainer: palette.subtle,
      onSecondaryContainer: palette.foreground,
      tertiary: palette.info,
      onTertiary: palette.background,
      tertiaryContainer: palette.subtle,
      onTertiaryContainer: palette.foreground,
      error: palette.error,
      onError: palette.background,
      errorContainer: applyAlpha(palette.error, 0.12),
      onErrorContainer: palette.error,
      background: palette.background,
      onBackground: palette.foreground,
      surface: palette.card,
      onSurface: palette.foreground,
      surfaceVariant: palette.subtle,
      onSurfaceVariant: palette.muted,
      surfaceDisabled: palette.subtle,
      onSurfaceDisabled: palette.muted,
      outline: palette.border,
      outlineVariant: palette.border,
      inverseSurface: palette.foreground,
      inverseOnSurface: palette.background,
      inversePrimary: palette.accent,
      shadow: palette.scrim,
      scrim: palette.scrim,
      backdrop: applyAlpha(palette.scrim, BACKDROP_OPACITY),
      elevation: {
        level0: 'transparent',
        level1: palette.card,
        level2: palette.popover,
        level3: palette.popover,
        level4: palette.popover,
        level5: palette.popover,
      },
    },
  };
}
