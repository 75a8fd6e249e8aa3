import { z } from 'zod';

const coordinatesSchema = z.tuple([z.number(), z.number()]);

/** `[x, y]` in view coordinates. */
export type Coordinates = z.infer<typeof coordinatesSchema>;

const driverStepSchema = z.union([
  /** Characters typed one by one: a shortcut or a value. */
  z.strictObject({ keySequence: z.string() }),
  /** A named key, such as `Enter`, `Tab` or `Escape`. */
  z.strictObject({ key: z.string() }),
  /** The name of a type for the tool of its category. */
  z.strictObject({ elementType: z.string() }),
  z.strictObject({ hover: coordinatesSchema }),
  z.strictObject({ tap: coordinatesSchema }),
  z.strictObject({ drag: z.array(coordinatesSchema).min(2) }),
  /** The name of the view to open. */
  z.strictObject({ view: z.string() }),
]);
export type DriverStep = z.infer<typeof driverStepSchema>;

export const driverStepsSchema = z.array(driverStepSchema);
