import { IFCCENTERLINEPROFILEDEF } from 'web-ifc';
import { offsetPath, scale2, type Point2 } from '#shared/domain/geometry';
import type { StepFile } from '../StepFile';
import { createArbitraryProfile, PROFILE_REFERRER_TYPE_CODES } from './convertParametricProfiles';
import { CurveTessellator } from './CurveTessellator';
import { replaceEntities } from './replaceEntities';

/** web-ifc lacks the centre line profile, which describes folded sheet and cold-formed sections. */
export function convertCentreLineProfiles(file: StepFile): void {
  const tessellator = new CurveTessellator(file);
  const { lengthFactor } = tessellator.units;
  replaceEntities(file, {
    typeCodes: [IFCCENTERLINEPROFILEDEF],
    referrerTypeCodes: PROFILE_REFERRER_TYPE_CODES,
    createReplacement: profile => {
      const centreLine = tessellator.listPoints(profile.findEntity('Curve'));
      const offset = ((profile.findNumber('Thickness') ?? 0) * lengthFactor) / 2;
      if (centreLine.length < 2 || offset <= 0) {
        return undefined;
      }
      const outline = [
        ...offsetPolyline(centreLine, -offset),
        ...offsetPolyline(centreLine, offset).reverse(),
      ];
      return createArbitraryProfile(outline.map(point => scale2(point, 1 / lengthFactor)));
    },
  });
}

function offsetPolyline(points: readonly Point2[], leftOffset: number): Point2[] {
  const edges = points.slice(1).map((end, index) => ({ start: points[index], end }));
  const parallels = offsetPath(edges, leftOffset);
  return [parallels[0].start, ...parallels.map(({ end }) => end)];
}
