import { z } from 'zod';
import { encodeLength } from '../schema';

type Fields = Record<string, unknown>;
type Encoder = (value: unknown) => unknown;

const encodersBySchema = new Map<z.core.$ZodType, Encoder | undefined>();

/**
 * Returns `value` with each length of `schema` as a decimal string. Unlike `z.encode`, which cannot
 * be compiled, it checks nothing and visits only the fields that lead to a length.
 */
export function encodeLengths(schema: z.core.$ZodType, value: unknown): unknown {
  return applyEncoder(findEncoder(schema), value);
}

function applyEncoder(encode: Encoder | undefined, value: unknown): unknown {
  return encode && value !== undefined && value !== null ? encode(value) : value;
}

/** Undefined if `schema` has no length. */
function findEncoder(schema: z.core.$ZodType): Encoder | undefined {
  if (!encodersBySchema.has(schema)) {
    encodersBySchema.set(schema, createEncoder(schema));
  }
  return encodersBySchema.get(schema);
}

/** A length inside another kind of schema stays a number, so parsing the result fails. */
function createEncoder(schema: z.core.$ZodType): Encoder | undefined {
  if (schema instanceof z.ZodCodec) {
    return value => (typeof value === 'number' ? encodeLength(value) : NaN);
  }
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable) {
    return findEncoder(schema.unwrap());
  }
  if (schema instanceof z.ZodObject) {
    return createObjectEncoder(schema);
  }
  if (schema instanceof z.ZodArray) {
    const encode = findEncoder(schema.element);
    return encode && createListEncoder(() => encode);
  }
  if (schema instanceof z.ZodTuple) {
    const encoders = schema.def.items.map(findEncoder);
    return createListEncoder(index => encoders[index]);
  }
  if (schema instanceof z.ZodDiscriminatedUnion) {
    return value => {
      const discriminant = (value as Fields)[schema.def.discriminator];
      const option = z.getDiscriminatedOption(schema, discriminant as never);
      return option ? encodeLengths(option, value) : value;
    };
  }
  return undefined;
}

function createListEncoder(findItemEncoder: (index: number) => Encoder | undefined): Encoder {
  return value =>
    Array.isArray(value)
      ? value.map((item, index) => applyEncoder(findItemEncoder(index), item))
      : value;
}

function createObjectEncoder({ shape }: z.ZodObject): Encoder | undefined {
  const fieldEncoders = Object.keys(shape)
    .map(name => ({ name, encode: findEncoder(shape[name]) }))
    .filter(({ encode }) => encode);
  if (fieldEncoders.length === 0) {
    return undefined;
  }
  return value => {
    const fields = { ...(value as Fields) };
    for (const { name, encode } of fieldEncoders) {
      if (name in fields) {
        fields[name] = applyEncoder(encode, fields[name]);
      }
    }
    return fields;
  };
}
