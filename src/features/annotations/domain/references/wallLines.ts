import { getWallLayout } from '#features/elements/domain';
import type {
  AnnotationReference,
  RecordReader,
  Reference,
  Wall,
  WallLine,
} from '#features/model/domain';
import { offsetCurve } from '#shared/domain/geometry';

/** The features on the left and on the right of a wall's base line. */
export const WALL_LINE_FEATURES: Record<WallLine, readonly string[]> = {
  finish: ['leftFace', 'rightFace'],
  structure: ['leftStructure', 'rightStructure'],
  centre: ['centreLine'],
};

/** A wall without a structural layer is structure throughout. */
export function getStructuralFaces(wall: Wall, records: RecordReader): Reference[] {
  const { curve, layers } = getWallLayout(wall, records);
  const structuralLayers = layers.filter(layer => layer.function === 'structure');
  const core = structuralLayers.length > 0 ? structuralLayers : layers;
  const offsets = [
    Math.max(...core.map(layer => layer.leftOffset)),
    Math.min(...core.map(layer => layer.rightOffset)),
  ];
  return offsets.map((offset, side) => ({
    feature: WALL_LINE_FEATURES.structure[side],
    kind: 'face',
    curve: offsetCurve(curve, offset),
  }));
}

/** Moves the references along walls to `wallLine`. A centre line becomes both faces. */
export function convertWallReferences(
  references: readonly AnnotationReference[],
  wallLine: WallLine,
  records: RecordReader,
): AnnotationReference[] {
  const converted = references.flatMap(({ elementId, feature }) => {
    const isWall = records.findRecord('elements', elementId)?.category === 'wall';
    const features = isWall ? convertFeature(feature, WALL_LINE_FEATURES[wallLine]) : [feature];
    return features.map(name => ({ elementId, feature: name }));
  });
  return converted.filter(
    (reference, index) => converted.findIndex(other => isSameReference(reference, other)) === index,
  );
}

function convertFeature(feature: string, targets: readonly string[]): readonly string[] {
  const sources = Object.values(WALL_LINE_FEATURES).find(features => features.includes(feature));
  if (!sources) {
    return [feature];
  }
  return sources.length === targets.length ? [targets[sources.indexOf(feature)]] : targets;
}

export function isSameReference(a: AnnotationReference, b: AnnotationReference): boolean {
  return a.elementId === b.elementId && a.feature === b.feature;
}

/** A reflection exchanges the sides of a base line. */
export function mirrorReference({ elementId, feature }: AnnotationReference): AnnotationReference {
  return {
    elementId,
    feature: feature.replace(/^(left|right)/, side => (side === 'left' ? 'right' : 'left')),
  };
}
