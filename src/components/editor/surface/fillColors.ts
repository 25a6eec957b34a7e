import { applyAlpha, type Palette } from '@/theme/palette';

const FILLS = {
  currentLine: ['foreground', 0.06],
  bracket: ['foreground', 0.18],
  match: ['warningSquiggle', 0.22],
  selection: ['primary', 0.3],
} as const;

export function getFillColor(kind: keyof typeof FILLS, palette: Palette): string {
  const [color, alpha] = FILLS[kind];
  return applyAlpha(palette[color], alpha);
}
