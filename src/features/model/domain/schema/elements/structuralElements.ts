import { z } from 'zod';
import { angleSchema, idSchema, lengthSchema, lineSchema, point2Schema } from '../values';
import { topConstraintSchema, typedElementSchema, verticalExtentFields } from './elementBase';

const memberSchema = typedElementSchema.extend({
  /** True for an imported member that overlaps a floor in its file, which takes no volume from it. */
  shouldKeepOverlaps: z.boolean().optional(),
});

export const columnSchema = memberSchema.extend({
  category: z.literal('column'),
  point: point2Schema,
  rotation: angleSchema,
  ...verticalExtentFields,
  isRoomBounding: z.boolean(),
});
export type Column = z.infer<typeof columnSchema>;

/** A beam belongs to the storey that it spans overhead. */
export const beamSchema = memberSchema.extend({
  category: z.literal('beam'),
  baseLine: lineSchema,
  height: verticalExtentFields.height,
  topConstraint: topConstraintSchema,
  /** From the constrained top to the top of the beam at each end. */
  startOffset: lengthSchema,
  endOffset: lengthSchema,
});
export type Beam = z.infer<typeof beamSchema>;

/** A pad under a column, or a strip under a wall. */
export const footingSchema = typedElementSchema.extend({
  category: z.literal('footing'),
  hostId: idSchema,
  /** The height of the pedestal or stem wall between the footing and the base of its host. */
  stemHeight: lengthSchema,
  /** From the centre of the host, in its axes. A strip uses only y, which is to the left. */
  eccentricity: point2Schema,
});
export type Footing = z.infer<typeof footingSchema>;

/** A set of equal bars. Their diameter is that of the type. */
export const rebarSchema = typedElementSchema.extend({
  category: z.literal('rebar'),
  hostId: idSchema,
  shape: z.enum(['straight', 'stirrup', 'mat']),
  cover: lengthSchema,
  /** Selects `count` or `spacing`. A spacing is a maximum between the centres of bars. */
  distribution: z.enum(['spacing', 'count']),
  count: z.int().min(1),
  spacing: lengthSchema,
  /** The bottom of a wall is its interior face, and the top its exterior face. */
  faces: z.enum(['both', 'bottom', 'top']),
  /** Turns straight bars by 90° in a floor, wall or footing. */
  isCrosswise: z.boolean(),
});
export type Rebar = z.infer<typeof rebarSchema>;
