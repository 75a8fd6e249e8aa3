import { LeaderPathType, type Leader, type MultiLeader } from '@node-projects/acad-ts';
import type { InsertShape, SourceShape } from '#features/underlays/domain/flatten';
import { scale3 } from '#shared/domain/geometry';
import { convertMultileader } from '../convertMultileader';
import { decodeEscapes } from '../decodeEscapes';

export function convertLeader({
  vertices,
  pathType,
  arrowHeadEnabled,
  style,
}: Leader): SourceShape {
  return {
    kind: 'leader',
    points: vertices,
    isSpline: pathType === LeaderPathType.Spline,
    arrowSize: arrowHeadEnabled ? style.arrowSize * (style.scaleFactor || 1) : 0,
  };
}

export function convertMultileaderEntity(entity: MultiLeader): SourceShape[] {
  const content = entity.contextData;
  return convertMultileader({
    branches: content.leaderRoots.map(root => ({
      lines: root.lines.map(line => line.points),
      landingStart: root.connectionPoint,
      landing: scale3(root.direction, root.landingDistance),
    })),
    pathType: entity.pathType,
    hasLanding: entity.enableDogleg,
    arrowSize: content.arrowheadSize,
    label: {
      kind: 'mtext',
      text: content.hasTextContents ? decodeEscapes(content.textLabel) : '',
      normal: content.textNormal,
      position: content.textLocation,
      direction: content.direction,
      height: content.textHeight,
      widthFactor: 1,
      wrapWidth: content.boundaryWidth,
      attachment: content.textAttachmentPoint,
      lineSpacing: content.lineSpacingFactor,
    },
    block: findContentBlock(entity),
    blockAttributeValues: entity.blockAttributes.map(({ text }) => decodeEscapes(text)),
  });
}

function findContentBlock({ contextData: content }: MultiLeader): InsertShape | undefined {
  if (!content.hasContentsBlock) {
    return undefined;
  }
  return {
    kind: 'insert',
    blockName: content.blockContent?.name ?? '',
    normal: content.blockContentNormal,
    position: content.blockContentLocation,
    scale: content.blockContentScale,
    rotation: content.blockContentRotation,
  };
}
