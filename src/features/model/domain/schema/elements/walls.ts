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

/** A skewed end is at most as long as a mitre. */
const endSkewSchema = z.number().min(-10).max(10);

export const MAXIMUM_PROFILE_PLANE_COUNT = 32;

const slopeSchema = z.number().min(-100).max(100);

/** x runs along the base line from its start, and y to the left of the wall's centre line. */
const profilePlanesSchema = z
  .array(
    z.object({ gradient: z.object({ x: slopeSchema, y: slopeSchema }), originZ: lengthSchema }),
  )
  .max(MAXIMUM_PROFILE_PLANE_COUNT);

const wallProfileSchema = z.object({
  /**
   * From each `start` to the next, the top is the lowest of `planes`, whose z is measured from
   * `topConstraint`. The first and last segments continue beyond the wall's ends.
   */
  topSegments: z
    .array(
      z.object({
        start: lengthSchema,
        planes: profilePlanesSchema.min(1),
        /** True if the top is the highest of `planes` instead. */
        isValley: z.boolean().optional(),
      }),
    )
    .min(1)
    .max(MAXIMUM_PROFILE_PLANE_COUNT),
  /** The wall is above all of them. z is measured from its base. */
  basePlanes: profilePlanesSchema,
});
export type WallProfile = z.infer<typeof wallProfileSchema>;

export const wallSchema = typedElementSchema.extend({
  category: z.literal('wall'),
  ...baseLineFields,
  ...verticalExtentFields,
  /** Roofs and floors. Where one is above the wall, its underside replaces `topConstraint`. */
  attachedTopIds: z.array(idSchema).optional(),
  /** True if `attachedTopIds` only cut the wall, which stays at or below `topConstraint`. */
  isHeightLimited: z.boolean().optional(),
  /** The sloped top or base of an imported wall, where no roof gives it that shape. */
  profile: wallProfileSchema.optional(),
  /** The exterior, which has the type's first layer, is left of the base line unless flipped. */
  flip: z.boolean(),
  locationLine: locationLineSchema,
  isRoomBounding: z.boolean(),
  /** For the start and the end. */
  joinTypes: z.tuple([joinTypeSchema, joinTypeSchema]),
  /**
   * For the start and the end of an imported wall, while that end is not joined: how far the left
   * face extends beyond the right one, as a ratio of the thickness.
   */
  endSkews: z.tuple([endSkewSchema, endSkewSchema]).optional(),
  /** True for an imported wall that overlaps others in its file. They take no volume from it. */
  shouldKeepOverlaps: z.boolean().optional(),
  /** True for an imported wall that columns and the openings of other walls do not cut. */
  shouldIgnoreOtherVoids: z.boolean().optional(),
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
