/** Android selects a custom font by its family name alone, so each weight is a family. */
export const fontFamilies = {
  sans: 'IBMPlexSans-Regular',
  sansMedium: 'IBMPlexSans-Medium',
  sansSemibold: 'IBMPlexSans-SemiBold',
  mono: 'IBMPlexMono-Regular',
  monoSemibold: 'IBMPlexMono-SemiBold',
};

export const radii = { key: 6, control: 8, card: 12, panel: 16, sheet: 26 };

export const MIN_TARGET_SIZE = 44;
export const FADE_DURATION_MS = 150;
export const BACKDROP_OPACITY = 0.55;
export const POPOVER_SHADOW = '0 6px 20px rgba(0, 0, 0, 0.22)';
export const SHEET_SPRING = { damping: 35, mass: 1.2, stiffness: 300, overshootClamping: true };
