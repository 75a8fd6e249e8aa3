import { z } from 'zod';
import { idSchema, lengthSchema, parametersSchema } from '../values';
import {
  baseLineFields,
  elementBaseSchema,
  typedElementSchema,
  verticalExtentFields,
} from './elementBase';

export const locationLineSchema = z.enum(['center', 'finishExt', 'finishInt']);
export const joinTypeSchema = z.enum(['automatic', 'mitre', 'butt', 'none']);

export const wallSchema = typedElementSchema.extend({
  category: z.literal('wall'),
  ...baseLineFields,
  ...verticalExtentFields,
  /** Roofs and floors. Where one is above the wall, its underside replaces `topConstraint`. */
  attachedTopIds: z.array(idSchema).optional(),
  /** The exterior, which has the type's first layer, is left of the base line unless flipped. */
  flip: z.boolean(),
  locationLine: locationLineSchema,
  isRoomBounding: z.boolean(),
  /** For the start and the end. */
  joinTypes: z.tuple([joinTypeSchema, joinTypeSchema]),
  /** True for an imported wall that overlaps others in its file. They take no volume from it. */
  shouldKeepOverlaps: z.boolean().optional(),
  /** What a scanned wall got for lack of a second face. A scan of that face replaces it. */
  assumedThickness: lengthSchema.optional(),
});
export type Wall = z.infer<typeof wallSchema>;

/** Offsets are measured from the start of the base line, or up from the base. */
const gridEditsSchema = z.object({
  addedOffsets: z.array(lengthSchema),
  /** Each removes the regular line that is closest to it. */
  removedOffsets: z.array(lengthSchema),
});

export const curtainWallSchema = elementBaseSchema.extend({
  category: z.literal('curtainWall'),
  ...baseLineFields,
  ...verticalExtentFields,
  /** Doors open to the left of the base line unless flipped. */
  flip: z.boolean(),
  isRoomBounding: z.boolean(),
  /** The maximum width and height of a cell of the regular grid. */
  gridU: lengthSchema,
  gridV: lengthSchema,
  gridEdits: z.object({ u: gridEditsSchema, v: gridEditsSchema }),
  panelTypeId: idSchema,
  mullionTypeId: idSchema,
  borderMullionTypeId: idSchema,
  /** Each applies to the cell that contains its offsets, so it survives edits of the grid. */
  panelOverrides: z.array(
    z.object({
      u: lengthSchema,
      v: lengthSchema,
      panelTypeId: idSchema,
      params: parametersSchema.optional(),
    }),
  ),
});
export type CurtainWall = z.infer<typeof curtainWallSchema>;
