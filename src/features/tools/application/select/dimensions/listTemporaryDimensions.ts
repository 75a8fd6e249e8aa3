import type { Element, Id } from '#features/model/domain';
import { isPlanFrame } from '#shared/domain/geometry';
import type { DimensionContext, TemporaryDimension } from '../../../domain';
import { createHeightDimension } from './createHeightDimension';
import { createLengthDimension } from './createLengthDimension';
import { listLegDimensions } from './listLegDimensions';
import { listLevelDimensions } from './listLevelDimensions';
import { listOpeningDimensions } from './listOpeningDimensions';
import {
  listColumnDimensions,
  listComponentDimensions,
  listDatumNeighbourDimensions,
  listWallNeighbourDimensions,
} from './neighbourDimensions';

/** Reads only `context`, so it also works on the model of a transaction preview. */
export function listTemporaryDimensions(context: DimensionContext, id: Id): TemporaryDimension[] {
  const entry = context.model.locateRecord(id);
  switch (entry?.table) {
    case 'elements':
      return listElementDimensions(context, entry.record);
    case 'levels':
      return isPlanFrame(context.frame) ? [] : listLevelDimensions(context, entry.record);
    case 'grids':
    case 'referencePlanes':
      return isPlanFrame(context.frame) ? listDatumNeighbourDimensions(context, entry.record) : [];
    default:
      return [];
  }
}

function listElementDimensions(context: DimensionContext, element: Element): TemporaryDimension[] {
  const isPlan = isPlanFrame(context.frame);
  switch (element.category) {
    case 'wall':
      return isPlan
        ? [
            createLengthDimension(context, element),
            ...listWallNeighbourDimensions(context, element),
          ]
        : [createHeightDimension(context, element)];
    case 'stair':
    case 'ramp':
    case 'railing':
      return isPlan ? listLegDimensions(context, element) : [];
    case 'door':
    case 'window':
    case 'opening':
      return listOpeningDimensions(context, element);
    case 'column':
      return isPlan ? listColumnDimensions(context, element) : [];
    case 'component':
      return isPlan ? listComponentDimensions(context, element) : [];
    case 'curtainWall':
    case 'beam':
    case 'roomSeparator':
    case 'propertyLine':
      return isPlan ? [createLengthDimension(context, element)] : [];
    default:
      return [];
  }
}
