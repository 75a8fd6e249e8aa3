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
]);
export type Category = z.infer<typeof categorySchema>;
