import { z } from 'zod';
import { createModelError } from '../modelErrors';
import { projectSchema, type Project } from '../schema';
import { createProjectFileError } from './fileErrors';
import { parseJsonLine } from './jsonLines';

/**
 * Version 2 adds only optional fields, so the records of version 1 need no conversion. The number
 * keeps an older app, which would drop those fields when it saves, from opening the file.
 */
const SCHEMA_VERSION = 3;

const FORMAT_PATTERN = /^\{.*"format"\s*:\s*"lintel"/;
const REVISION_ID_PATTERN = /"revisionId"\s*:\s*"([\w-]+)"/;

/** The fields that every version of the format has. */
const versionSchema = z.object({ format: z.literal('lintel'), schemaVersion: z.int() });

const headerSchema = versionSchema.extend({
  schemaVersion: z.int().min(1).max(SCHEMA_VERSION),
  revisionId: z.string().regex(/^[\w-]+$/),
  project: projectSchema,
});

interface FileHeader {
  readonly revisionId: string;
  readonly project: Project;
}

export function serializeHeader(header: FileHeader): string {
  return JSON.stringify(
    z.encode(headerSchema, { format: 'lintel', schemaVersion: SCHEMA_VERSION, ...header }),
  );
}

export function parseHeader(line: string): FileHeader {
  if (!FORMAT_PATTERN.test(line)) {
    throw createProjectFileError('notAProject', 'the first line has no format "lintel"');
  }
  const fields = parseJsonLine(line);
  const version = versionSchema.safeParse(fields);
  if (version.success && version.data.schemaVersion > SCHEMA_VERSION) {
    throw createModelError(
      'newerVersion',
      `schemaVersion must be at most ${SCHEMA_VERSION}, received ${version.data.schemaVersion}`,
    );
  }
  const header = headerSchema.safeParse(fields);
  if (!header.success) {
    throw createProjectFileError('damagedFile', `invalid header: ${z.prettifyError(header.error)}`);
  }
  return header.data;
}

/** `filePrefix` is the start of a file, and can end in the middle of the header. */
export function findRevisionId(filePrefix: string): string | undefined {
  return REVISION_ID_PATTERN.exec(filePrefix)?.[1];
}
