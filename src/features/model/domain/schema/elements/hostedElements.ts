import { z } from 'zod';
import { idSchema, lengthSchema } from '../values';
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

const fillingSchema = typedElementSchema.extend({
  ...hostedFields,
  /** The hinge is at the jamb nearer the start of the host's base line unless flipped. */
  isHandFlipped: z.boolean(),
  /** The leaf opens to the left of the host's base line unless flipped. */
  isFacingFlipped: z.boolean(),
  mark: z.string(),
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

export const openingSchema = elementBaseSchema.extend({
  category: z.literal('opening'),
  ...hostedFields,
  /** Absent for an opening through the whole thickness. */
  recess: recessSchema.optional(),
});
export type Opening = z.infer<typeof openingSchema>;

export type HostedElement = Door | Window | Opening;
