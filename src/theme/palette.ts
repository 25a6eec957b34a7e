const darkPalette = {
  background: '#151313',
  card: '#1c1b1a',
  popover: '#282726',
  subtle: '#343331',
  border: '#393836',
  foreground: '#cdccc3',
  muted: '#9c9a92',
  primary: '#d97d2f',
  onPrimary: '#151313',
  accent: '#e08d3f',
  error: '#f07a6a',
  warning: '#e5b13a',
  warningSquiggle: '#e5b13a',
  success: '#81af6c',
  info: '#5aa9d9',
  keyword: '#5aa9d9',
  type: '#d4ab55',
  method: '#d29470',
  string: '#81af6c',
  number: '#b5a3e6',
  annotation: '#e47da8',
  comment: '#8d8b84',
  cyan: '#5fb8b0',
  scrim: '#000000',
};

export type Palette = typeof darkPalette;
export type PaletteColor = keyof Palette;
export type ColorScheme = 'light' | 'dark';

const lightPalette: Palette = {
  background: '#f8f7f3',
  card: '#fdfcf9',
  popover: '#fdfcf9',
  subtle: '#e8e5dd',
  border: '#d4cfc4',
  foreground: '#3d3833',
  muted: '#68635b',
  primary: '#d97d2f',
  onPrimary: '#151313',
  accent: '#a4540f',
  error: '#b53a2b',
  warning: '#8f6400',
  warningSquiggle: '#d99a06',
  success: '#467025',
  info: '#2b66a0',
  keyword: '#2b66a0',
  type: '#80640f',
  method: '#a4540f',
  string: '#257064',
  number: '#7251ad',
  annotation: '#a02f6f',
  comment: '#706b63',
  cyan: '#257064',
  scrim: '#151313',
};

export const palettes: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };

/** Returns the `#rrggbb` value `color` with an opacity of `alpha`, from 0 to 1. */
export function applyAlpha(color: string, alpha: number): string {
  return (
    color +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
