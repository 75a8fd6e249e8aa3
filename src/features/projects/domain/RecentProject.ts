import { z } from 'zod';
import { dateTimeSchema } from '#features/model/domain';

export const recentProjectSchema = z.object({
  path: z.string(),
  fileName: z.string(),
  name: z.string(),
  modifiedAt: dateTimeSchema,
  /** Null for a file that was picked alone, since that grants no access to its directory. */
  directory: z.string().nullable(),
  thumbnailPath: z.string().nullable(),
  /** The `modifiedAt` of the revision that the thumbnail shows. */
  thumbnailModifiedAt: dateTimeSchema.nullable(),
});
export type RecentProject = z.infer<typeof recentProjectSchema>;
