@import 'tailwindcss' source(none);
@import 'uniwind';

@source '../../app';
@source '../../src';

/* Declares the color classes. ThemeProvider assigns their values from src/theme/palette.ts. */
@theme {
  --color-*: initial;
  --color-background: transparent;
  --color-card: transparent;
  --color-popover: transparent;
  --color-subtle: transparent;
  --color-border: transparent;
  --color-foreground: transparent;
  --color-muted: transparent;
  --color-primary: transparent;
  --color-accent: transparent;
  --color-error: transparent;
  --color-warning: transparent;
  --color-success: transparent;
  --color-info: transparent;

  --font-sans: 'IBMPlexSans-Regular';
  --font-sans-medium: 'IBMPlexSans-Medium';
  --font-sans-semibold: 'IBMPlexSans-SemiBold';
  --font-mono: 'IBMPlexMono-Regular';
  --font-mono-semibold: 'IBMPlexMono-SemiBold';
}
