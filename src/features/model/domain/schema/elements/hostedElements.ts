import { z } from 'zod';
import { idSchema, lengthSchema, unitShapeSchema } from '../values';
import { elementBaseSchema, typedElementSchema } from './elementBase';

const hostedFields = {
  hostWallId: idSchema,
  /** The distance along the host's base line from its start to the centre of the opening. */
  offsetAlong: lengthSchema,
  /** Measured from the host's level. */
  sillHeight: lengthSchema,
  /** `width` and `height` are the rough opening. */
  width: lengthSchema,
  height: lengthSchema,
};

/** `offset` is measured from the rough opening's edge at `anchor`, towards the latch or upwards. */
const revealEdgeSchema = z.object({ anchor: z.enum(['start', 'end']), offset: lengthSchema });
export type RevealEdge = z.infer<typeof revealEdgeSchema>;

/** A recess that belongs to a door or window, and so moves, flips and is resized with it. */
const revealSchema = z.object({
  /** True in the face that the leaf opens to. */
  isInFacingSide: z.boolean(),
  /** The depth divided by the host's thickness, so that the reveal fits any host. */
  depthRatio: z.number().gt(0).lt(1),
  /** The opening starts at its hinge jamb. */
  horizontalEdges: z.tuple([revealEdgeSchema, revealEdgeSchema]),
  /** The opening starts at its sill. */
  verticalEdges: z.tuple([revealEdgeSchema, revealEdgeSchema]),
  /** The GlobalId of the opening element that it was imported from. */
  guid: z.string().optional(),
});
export type Reveal = z.infer<typeof revealSchema>;

const fillingSchema = typedElementSchema.extend({
  ...hostedFields,
  /** The hinge is at the jamb nearer the start of the host's base line unless flipped. */
  isHandFlipped: z.boolean(),
  /** The leaf opens to the left of the host's base line unless flipped. */
  isFacingFlipped: z.boolean(),
  mark: z.string(),
  reveals: z.array(revealSchema).optional(),
});

export const doorSchema = fillingSchema.extend({ category: z.literal('door') });
export type Door = z.infer<typeof doorSchema>;

export const windowSchema = fillingSchema.extend({ category: z.literal('window') });
export type Window = z.infer<typeof windowSchema>;

const recessSchema = z.object({
  /** The face of the host that is cut, seen along its base line. */
  side: z.enum(['left', 'right']),
  depth: lengthSchema,
});
export type Recess = z.infer<typeof recessSchema>;

/** The points of an imported shape are stretched to the opening, with x along the host's base line. */
const openingShapeSchema = z.union([z.enum(['round', 'arched']), unitShapeSchema]);
export type OpeningShape = z.infer<typeof openingShapeSchema>;

export const openingSchema = elementBaseSchema.extend({
  category: z.literal('opening'),
  ...hostedFields,
  /** Absent for an opening through the whole thickness. */
  recess: recessSchema.optional(),
  /** Absent for a rectangle. */
  shape: openingShapeSchema.optional(),
});
export type Opening = z.infer<typeof openingSchema>;

export type HostedElement = Door | Window | Opening;
