import { z } from 'zod';
import { idSchema, lengthSchema } from '../values';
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
});
export type Wall = z.infer<typeof wallSchema>;

const gridEditsSchema = z.object({
  addedOffsets: z.array(lengthSchema),
  removedIndices: z.array(z.int()),
});

export const curtainWallSchema = elementBaseSchema.extend({
  category: z.literal('curtainWall'),
  ...baseLineFields,
  ...verticalExtentFields,
  gridU: lengthSchema,
  gridV: lengthSchema,
  gridEditsU: gridEditsSchema,
  gridEditsV: gridEditsSchema,
  panelTypeId: idSchema,
  mullionTypeId: idSchema,
  panelOverrides: z.array(
    z.object({
      columnIndex: z.int(),
      rowIndex: z.int(),
      kind: z.enum(['glass', 'solid', 'door', 'empty']),
    }),
  ),
});
