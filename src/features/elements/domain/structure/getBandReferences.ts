import type { Reference } from '#features/model/domain';
import { offsetCurve, type Curve } from '#shared/domain/geometry';

/** Returns the base line and the two faces of an element that is centred on `curve`. */
export function getBandReferences(curve: Curve, width: number): Reference[] {
  return [
    { feature: 'baseLine', kind: 'baseLine', curve },
    { feature: 'leftFace', kind: 'face', curve: offsetCurve(curve, width / 2) },
    { feature: 'rightFace', kind: 'face', curve: offsetCurve(curve, -width / 2) },
  ];
}
