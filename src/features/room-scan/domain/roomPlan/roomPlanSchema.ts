import { z } from 'zod';
import { convertToRadians } from '#shared/domain/geometry';

/** RoomPlan's range is about 15 m for a room and 50 m for a structure. */
const MAXIMUM_COORDINATE_M = 500;
const MAXIMUM_SIZE_M = 100;
const UNIT_LENGTH_TOLERANCE = 0.05;

const coordinateSchema = z.number().min(-MAXIMUM_COORDINATE_M).max(MAXIMUM_COORDINATE_M);
const pointSchema = z.array(coordinateSchema).length(3);
const storySchema = z.number().int().default(0);

/** Swift encodes the case `high` of an enum as `{"high": {}}`. Some apps export only the name. */
const enumCaseSchema = z.union([
  z.string(),
  z.record(z.string(), z.unknown()).transform(value => Object.keys(value)[0] ?? ''),
]);

function hasUnitAxes(matrix: readonly number[]): boolean {
  return [0, 4, 8].every(
    index => Math.abs(Math.hypot(...matrix.slice(index, index + 3)) - 1) < UNIT_LENGTH_TOLERANCE,
  );
}

const columnsSchema = z.array(z.array(coordinateSchema).length(4)).length(4);
const transformSchema = z
  .union([z.array(coordinateSchema).length(16), columnsSchema.transform(columns => columns.flat())])
  .refine(hasUnitAxes);

/** Radians, or a Foundation `Measurement`, whose base unit is the degree. */
const angleSchema = z.union([
  z.number(),
  z
    .object({
      value: z.number(),
      unit: z.object({ converter: z.object({ coefficient: z.number() }) }),
    })
    .transform(({ value, unit }) => convertToRadians(value * unit.converter.coefficient))
    .pipe(z.number()),
]);

const curveSchema = z.object({
  center: z.array(coordinateSchema).length(2).optional(),
  radius: z.number().positive().max(MAXIMUM_COORDINATE_M),
  startAngle: angleSchema,
  endAngle: angleSchema,
});

/** Version 1, of iOS 16, has no parents, stories, attributes or polygon corners. */
const itemSchema = z.object({
  identifier: z.string().optional(),
  parentIdentifier: z.string().nullish(),
  category: enumCaseSchema.optional(),
  attributes: z.record(z.string(), z.unknown()).catch({}),
  confidence: enumCaseSchema.pipe(z.enum(['low', 'medium', 'high'])).catch('low'),
  dimensions: z.array(z.number().min(0).max(MAXIMUM_SIZE_M)).length(3),
  transform: transformSchema,
  story: storySchema,
  polygonCorners: z.array(pointSchema).nullish(),
  curve: curveSchema.nullish(),
});
export type RoomPlanItem = z.infer<typeof itemSchema>;

const itemsSchema = z.array(itemSchema).default([]);

const roomSchema = z.object({
  walls: itemsSchema,
  doors: itemsSchema,
  windows: itemsSchema,
  openings: itemsSchema,
  floors: itemsSchema,
  objects: itemsSchema,
  sections: z
    .array(z.object({ label: enumCaseSchema, center: pointSchema, story: storySchema }))
    .default([]),
});
export type RoomPlanRoom = z.infer<typeof roomSchema>;

/** A `CapturedRoom`, or a `CapturedStructure`, which also lists the rooms that it merges. */
export const roomPlanSchema = roomSchema.extend({ rooms: z.array(roomSchema).default([]) });
