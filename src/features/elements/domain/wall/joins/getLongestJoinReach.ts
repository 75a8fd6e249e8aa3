import { getTotalThickness, type ModelReader } from '#features/model/domain';
import { MITRE_LIMIT_IN_HALF_THICKNESSES } from './cutCorner';

/** Also covers columns, curtain walls and arcs, in a project that has only thin walls. */
const MINIMUM_REACH_MM = 1500;

function calculateLongestJoinReach(model: ModelReader): number {
  const reaches = model
    .listRecords('elementTypes')
    .flatMap(type => (type.kind === 'layered' && type.category === 'wall' ? type : []))
    .map(type => (MITRE_LIMIT_IN_HALF_THICKNESSES * getTotalThickness(type)) / 2);
  return Math.max(MINIMUM_REACH_MM, ...reaches);
}

/** Cached. How far the tip of an acute join can lie beyond the indexed bounds of its wall. */
export function getLongestJoinReach(model: ModelReader): number {
  return model.derive(calculateLongestJoinReach, 'wall');
}
