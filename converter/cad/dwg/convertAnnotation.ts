import {
  AttributeBase,
  AttributeDefinition,
  Dimension,
  Leader,
  MText,
  MultiLeader,
  TextEntity,
  type Entity,
} from '@node-projects/acad-ts';
import type { MtextShape, SourceShape, TextShape } from '#features/underlays/domain/flatten';
import { decodeEscapes } from '../decodeEscapes';
import { hasFlag } from '../hasFlag';
import { ATTRIBUTE_FLAGS, createGraphicsInsert, TEXT_FLAGS } from '../sharedShapes';
import { convertLeader, convertMultileaderEntity } from './convertLeaders';

export interface EntityContext {
  readonly isInBlock: boolean;
}

export function convertAnnotation(
  entity: Entity,
  { isInBlock }: EntityContext,
): SourceShape | SourceShape[] | undefined {
  if (entity instanceof AttributeDefinition && !isInBlock) {
    return convertText(entity, entity.tag);
  }
  if (entity instanceof AttributeBase) {
    return convertAttribute(entity);
  }
  if (entity instanceof TextEntity) {
    return convertText(entity, entity.value);
  }
  if (entity instanceof MText) {
    return convertMtext(entity);
  }
  if (entity instanceof Dimension) {
    return createGraphicsInsert(entity.block?.name ?? '', entity.insertionPoint);
  }
  if (entity instanceof Leader) {
    return convertLeader(entity);
  }
  return entity instanceof MultiLeader ? convertMultileaderEntity(entity) : undefined;
}

function convertAttribute(attribute: AttributeBase): SourceShape[] {
  const { flags, mText, value } = attribute;
  const isTemplate =
    attribute instanceof AttributeDefinition && !hasFlag(flags, ATTRIBUTE_FLAGS.constant);
  if (isTemplate || hasFlag(flags, ATTRIBUTE_FLAGS.invisible)) {
    return [];
  }
  return [mText?.value ? convertMtext(mText) : convertText(attribute, value)];
}

function convertText(entity: TextEntity, text: string): TextShape {
  return {
    kind: 'text',
    text: decodeEscapes(text),
    normal: entity.normal,
    position: entity.insertPoint,
    alignmentPoint: entity.alignmentPoint,
    height: entity.height,
    widthFactor: entity.widthFactor,
    rotation: entity.rotation,
    horizontalAlignment: entity.horizontalAlignment,
    verticalAlignment: entity.verticalAlignment,
    isBackward: hasFlag(entity.mirror, TEXT_FLAGS.backward),
    isUpsideDown: hasFlag(entity.mirror, TEXT_FLAGS.upsideDown),
  };
}

function convertMtext(entity: MText): MtextShape {
  return {
    kind: 'mtext',
    text: decodeEscapes(entity.value),
    normal: entity.normal,
    position: entity.insertPoint,
    direction: entity.alignmentPoint,
    height: entity.height,
    widthFactor: entity.style.width,
    wrapWidth: entity.rectangleWidth,
    attachment: entity.attachmentPoint,
    lineSpacing: entity.lineSpacing,
  };
}
