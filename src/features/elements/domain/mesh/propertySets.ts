import { z } from 'zod';
import { MAXIMUM_CHUNK_LENGTH, parameterValueSchema } from '#features/model/domain';
import type { Id, IfcEntity, ModelReader } from '#features/model/domain';

export interface PropertySet {
  readonly name: string;
  /**
   * `valueType` is the IFC type of the value, such as `IfcLengthMeasure`, or the class of a quantity,
   * in any letter case. Lengths are in mm, temperatures in °C, and other measures in SI units.
   */
  readonly properties: readonly (readonly [
    name: string,
    value: string | number | boolean,
    valueType?: string,
  ])[];
}

const MAXIMUM_TEXT_LENGTH = 10_000;

const lineSchema = z.tuple([
  z.string(),
  z.array(z.tuple([z.string(), parameterValueSchema, z.string().nullish()])),
]);

/** Returns one line of JSON, or several for a set that does not fit in a chunk. */
export function encodePropertySet({ name, properties }: PropertySet): string[] {
  const line = JSON.stringify([name, properties]);
  if (line.length <= MAXIMUM_CHUNK_LENGTH) {
    return [line];
  }
  if (properties.length <= 1) {
    return [JSON.stringify([name, properties], truncateText)];
  }
  const middle = Math.floor(properties.length / 2);
  return [properties.slice(0, middle), properties.slice(middle)].flatMap(half =>
    encodePropertySet({ name, properties: half }),
  );
}

function truncateText(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.slice(0, MAXIMUM_TEXT_LENGTH) : value;
}

/** Omits a set whose line is damaged. */
export function readPropertySets(model: ModelReader, { propertySets }: IfcEntity): PropertySet[] {
  return propertySets.flatMap(({ chunkId, lineIndices }) => {
    const lines = model.derive(splitChunkLines, chunkId);
    return lineIndices.flatMap(index => decodePropertySet(lines[index]) ?? []);
  });
}

function splitChunkLines(model: ModelReader, chunkId: Id): string[] {
  return model.getRecord('chunks', chunkId).data.split('\n');
}

/** Undefined if `line` is damaged. */
export function decodePropertySet(line: string): PropertySet | undefined {
  try {
    const [name, properties] = lineSchema.parse(JSON.parse(line));
    return {
      name,
      properties: properties.map(([key, value, type]) =>
        type ? [key, value, type] : [key, value],
      ),
    };
  } catch {
    return undefined;
  }
}
