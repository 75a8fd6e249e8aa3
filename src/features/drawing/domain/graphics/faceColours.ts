import { isPlanView } from '#features/views/domain';
import { formatHexColour, parseHexColour, type Colour } from '#shared/domain/display-list';
import { convertToWorldVector, dot3, normalize3 } from '#shared/domain/geometry';
import type { ViewFace } from '../projection/ViewFace';
import type { ViewSetup } from '../ViewSetup';
import { getCutWeight } from './getCutWeight';
import { findOverrideFill } from './overrideGraphics';

/** Towards the light, in the view's frame: over the viewer's left shoulder, by convention. */
const LIGHT_DIRECTION = normalize3({ x: -0.45, y: 0.5, z: 0.74 });
const AMBIENT_BRIGHTNESS = 0.68;

/** Floors are mixed with white, so that labels and symbols stay legible on them. */
const PLAN_COLOUR_STRENGTH = 0.4;

export function getCutColour(face: ViewFace, { view, materials }: ViewSetup): Colour {
  const overrideFill = findOverrideFill(face.owner.part.override);
  if (overrideFill) {
    return overrideFill;
  }
  if (view.detailLevel === 'coarse') {
    return getCutWeight(face, view.scale) === 'cut' ? 'ink' : 'paper';
  }
  const material = materials.get(face.owner.part.materialId);
  return material?.cutPattern === 'solid' ? 'ink' : (material?.cutColour ?? 'paper');
}

/** A surface that faces the viewer is neither darkened nor brightened by the light. */
export function getShadedColour(face: ViewFace, setup: ViewSetup): Colour {
  const { frame } = setup.projection;
  const cosine = dot3(
    face.source?.normal ?? frame.zAxis,
    convertToWorldVector(frame, LIGHT_DIRECTION),
  );
  const illumination = face.owner.part.isOpen ? Math.abs(cosine) : Math.max(0, cosine);
  return illuminateFace(face, illumination / LIGHT_DIRECTION.z, setup);
}

/** Returns a colour in the middle of those that the facets of a curved surface have. */
export function getFacetBaseColour(face: ViewFace, setup: ViewSetup): Colour {
  return illuminateFace(face, 0.5, setup);
}

function illuminateFace(
  { owner }: ViewFace,
  illumination: number,
  { view, materials }: ViewSetup,
): Colour {
  const colour =
    findOverrideFill(owner.part.override) ?? materials.get(owner.part.materialId)?.colour;
  if (!colour) {
    return 'paper';
  }
  const brightness = AMBIENT_BRIGHTNESS + (1 - AMBIENT_BRIGHTNESS) * illumination;
  const strength = isPlanView(view) ? PLAN_COLOUR_STRENGTH : 1;
  return formatHexColour(
    parseHexColour(colour).map(channel => 255 - strength * Math.max(0, 255 - channel * brightness)),
  );
}
