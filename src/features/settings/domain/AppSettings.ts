import { z } from 'zod';
import { LENGTH_UNITS } from '#shared/domain/units';
import { LANGUAGES } from '#shared/i18n';

export const SNAP_KINDS = [
  'endpoint',
  'midpoint',
  'intersection',
  'perpendicular',
  'nearest',
  'extension',
  'alignment',
  'datum',
  'angleStep',
  'lengthStep',
] as const;
export type SnapKind = (typeof SNAP_KINDS)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const appSettingsSchema = z.object({
  language: z.enum(LANGUAGES),
  /** The default for new projects. */
  units: z.enum(LENGTH_UNITS),
  theme: z.enum(THEME_PREFERENCES),
  snapping: z.boolean(),
  disabledSnapKinds: z.array(z.enum(SNAP_KINDS)),
  stylusOnly: z.boolean(),
  /** The first stylus contact turns `stylusOnly` on; this records that it has happened. */
  hasDetectedStylus: z.boolean(),
  isDrawingHintDismissed: z.boolean(),
});
export type AppSettings = z.infer<typeof appSettingsSchema>;
