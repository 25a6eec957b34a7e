import { z } from 'zod';

export const FONT_SIZE_RANGE = { min: 10, max: 24 };
export const HEAP_MB_RANGE = { min: 64, max: 512 };

export const settingsSchema = z.object({
  theme: z.enum(['light', 'dark', 'system']),
  fontSize: z.int().min(FONT_SIZE_RANGE.min).max(FONT_SIZE_RANGE.max),
  tabWidth: z.literal([2, 4, 8]),
  locale: z.enum(['en', 'es-419']),
  heapMb: z.int().min(HEAP_MB_RANGE.min).max(HEAP_MB_RANGE.max),
  adFree: z.boolean(),
  keyboardType: z.enum(['code', 'standard']),
  wordWrap: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** `deviceLanguageTag` is a BCP 47 tag, such as `es-MX`. */
export function createDefaultSettings(deviceLanguageTag: string): Settings {
  return {
    theme: 'system',
    fontSize: 14,
    tabWidth: 4,
    locale: deviceLanguageTag.split('-')[0] === 'es' ? 'es-419' : 'en',
    heapMb: 128,
    adFree: false,
    keyboardType: 'code',
    wordWrap: false,
  };
}
