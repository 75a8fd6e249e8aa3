import type { Id, ModelReader, RecordReader, Walkway } from '#features/model/domain';
import { JOIN_TOLERANCE_MM, weldRegions, type Bounds3, type Region } from '#shared/domain/geometry';
import { readCirculationType } from '../circulation/circulationFamilies';
import { getVerticalExtent } from '../verticalExtent';
import { getWalkwayLayout } from './getWalkwayLayout';
import { selectPartsAbove } from './selectPartsAbove';
import type { WalkwayLayout } from './WalkwayLayout';
import { getFootprint } from './walkwayOutline';

/** A slab whose top is no higher above the base, such as a finish, is the floor that it stands on. */
const MAXIMUM_FINISH_HEIGHT_MM = 150;

export function getWalkway(records: RecordReader, id: Id): Walkway {
  const element = records.getRecord('elements', id);
  if (element.category !== 'stair' && element.category !== 'ramp') {
    throw new TypeError(
      `element "${id}" has category "${element.category}", expected "stair" or "ramp"`,
    );
  }
  return element;
}

export function isPassingThrough(
  walkway: Walkway,
  { minZ, maxZ }: Pick<Bounds3, 'minZ' | 'maxZ'>,
  records: RecordReader,
): boolean {
  const { baseElevation, topElevation } = getVerticalExtent(walkway, records);
  return maxZ > baseElevation + MAXIMUM_FINISH_HEIGHT_MM && minZ < topElevation + JOIN_TOLERANCE_MM;
}

/** Returns the areas that stairs and ramps cut out of a floor or ceiling with the given bounds. */
export function listWalkwayOpenings(model: ModelReader, slabBounds: Bounds3): Region[] {
  return model
    .searchElements(slabBounds, ['stair', 'ramp'])
    .filter(walkway => walkway.hasOpening && isPassingThrough(walkway, slabBounds, model))
    .flatMap(walkway => {
      if (walkway.headroom === undefined) {
        return model.derive(buildWholeOpening, walkway.id);
      }
      const { nosing = 0 } = readCirculationType(model, walkway.typeId).lengths;
      const highestClearElevation = slabBounds.minZ - walkway.headroom;
      return buildOpening(
        selectPartsAbove(getWalkwayLayout(walkway, model), highestClearElevation, nosing),
      );
    });
}

function buildWholeOpening(model: ModelReader, id: Id): Region[] {
  return buildOpening(getWalkwayLayout(getWalkway(model, id), model));
}

/** The opening includes the eye of a spiral, and a well that is narrower than a flight. */
function buildOpening(layout: WalkwayLayout): Region[] {
  const footprint = getFootprint(layout);
  return weldRegions([...footprint, ...weldRegions(footprint, layout.width / 2)]).map(
    ([outerRing]) => [outerRing],
  );
}
