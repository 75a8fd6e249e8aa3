import { z } from 'zod';
import type { Category } from '../category';
import { railingSchema, rampSchema, stairSchema } from './circulationElements';
import { doorSchema, openingSchema, windowSchema } from './hostedElements';
import { meshElementSchema } from './meshElement';
import {
  componentSchema,
  propertyLineSchema,
  roomSchema,
  roomSeparatorSchema,
} from './planElements';
import {
  ceilingSchema,
  dormerSchema,
  floorSchema,
  roofSchema,
  roofWindowSchema,
} from './sketchElements';
import { beamSchema, columnSchema, footingSchema, rebarSchema } from './structuralElements';
import { curtainWallSchema, wallSchema } from './walls';

export const elementSchema = z.discriminatedUnion('category', [
  wallSchema,
  curtainWallSchema,
  doorSchema,
  windowSchema,
  openingSchema,
  floorSchema,
  ceilingSchema,
  roofSchema,
  dormerSchema,
  roofWindowSchema,
  stairSchema,
  rampSchema,
  railingSchema,
  columnSchema,
  beamSchema,
  footingSchema,
  rebarSchema,
  componentSchema,
  roomSchema,
  roomSeparatorSchema,
  propertyLineSchema,
  meshElementSchema,
]);
export type Element = z.infer<typeof elementSchema>;

export type ElementOf<C extends Category> = Extract<Element, { category: C }>;
