import { z } from 'zod';
import { idSchema, point2Schema } from './values';

export const titleBlockSchema = z.object({
  id: idSchema,
  layout: z.enum(['corner', 'compact', 'strip']),
});
export type TitleBlock = z.infer<typeof titleBlockSchema>;

const placementSchema = z.object({
  /** A view or a schedule. It identifies the placement within its sheet. */
  viewId: idSchema,
  /** Where the origin of the view's coordinates lies, in paper mm from the bottom left corner. */
  origin: point2Schema,
  /** The denominator: 100 for 1:100. A schedule has 1. */
  scale: z.int().positive(),
  hasTitle: z.boolean(),
  hasScaleBar: z.boolean(),
  hasNorthArrow: z.boolean(),
  hasPhaseLegend: z.boolean().optional(),
});
export type SheetPlacement = z.infer<typeof placementSchema>;

export const SHEET_TITLE_FIELDS = [
  'documentType',
  'status',
  'revision',
  'date',
  'creator',
  'approver',
] as const;

export const sheetSchema = z.object({
  id: idSchema,
  number: z.string(),
  name: z.string(),
  size: z.enum(['A0', 'A1', 'A2', 'A3', 'A4', 'ARCH A', 'ARCH B', 'ARCH C', 'ARCH D', 'ARCH E']),
  orientation: z.enum(['landscape', 'portrait']),
  titleBlockId: idSchema,
  titleFields: z.partialRecord(z.enum(SHEET_TITLE_FIELDS), z.string()),
  placements: z.array(placementSchema),
});
export type Sheet = z.infer<typeof sheetSchema>;
