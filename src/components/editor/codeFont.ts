import type { TextStyle } from 'react-native';
import { fontFamilies } from '@/theme/tokens';

/** Every character advances by the same width, and a row is exactly its line height. */
export const codeFont: TextStyle = {
  fontFamily: fontFamilies.mono,
  includeFontPadding: false,
};
