import { z } from 'zod';

export const categorySchema = z.enum([
  'wall',
  'curtainWall',
  'door',
  'window',
  'opening',
  'floor',
  'ceiling',
  'roof',
  'dormer',
  'roofWindow',
  'stair',
  'ramp',
  'railing',
  'column',
  'beam',
  'footing',
  'rebar',
  'component',
  'room',
  'roomSeparator',
  'propertyLine',
  'mesh',
  // The parts of a curtain wall have types, but are not elements.
  'curtainPanel',
  'mullion',
]);
export type Category = z.infer<typeof categorySchema>;
