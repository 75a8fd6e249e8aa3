import type { Editor } from '#features/editor/application';
import { listLevels, type Id, type Wall } from '#features/model/domain';
import type { Translate } from '#shared/domain/display-list';
import { expandBounds2, getBoundsCorners, type Point2 } from '#shared/domain/geometry';
import { StoreyBuilder } from './StoreyBuilder';

/** The centre lines of the exterior walls and of the two walls of the hall. */
export const HOUSE_WIDTH = 12_000;
export const HOUSE_DEPTH = 8400;
export const HALL_WEST_X = 4800;
export const HALL_EAST_X = 7200;

/** The axes of the openings and dormers in the two long facades. */
export const WEST_BAY_X = 2400;
export const MIDDLE_BAY_X = 6000;
export const EAST_BAY_X = 9600;

/** From the centre line of an exterior wall to its faces. */
export const WALL_FACE_OFFSET = 180;
export const GROUND_ELEVATION = -300;

/** The translation key of each type's name, and the size that follows it. */
const TYPE_NAME_PARTS = {
  exteriorWall: ['templates:constructions.brickCavityWall'],
  bearingWall: ['templates:constructions.blockPartition'],
  partition: ['templates:constructions.metalStudPartition'],
  groundSlab: ['templates:constructions.groundSlab'],
  tiledFloor: ['templates:constructions.tiledFloor'],
  oakFloor: ['templates:constructions.oakFloor'],
  ceiling: ['templates:constructions.plasterboardCeiling'],
  gridCeiling: ['templates:constructions.acousticCeiling'],
  metalRoof: ['templates:constructions.metalRoof'],
  door: ['templates:families.singleDoor', '900 × 2100'],
  narrowDoor: ['templates:families.singleDoor', '800 × 2100'],
  entranceDoor: ['templates:families.singleDoor', '1000 × 2100'],
  doubleDoor: ['templates:families.doubleDoor', '1800 × 2100'],
  terraceDoor: ['templates:families.doubleGlazedDoor', '1800 × 2400'],
  wideWindow: ['templates:families.doubleCasementWindow', '1800 × 1500'],
  tallWindow: ['templates:families.casementWindow', '900 × 1500'],
  smallWindow: ['templates:families.casementWindow', '600 × 1200'],
  post: ['templates:families.timberPost', '140 × 140'],
  beam: ['templates:families.timberBeam', '120 × 240'],
  handrail: ['stairs:types.postRailing'],
  glassRailing: ['stairs:types.glassRailing'],
};

/** What each step of the sample house builds with. */
export interface SampleHouse {
  readonly editor: Editor;
  readonly translate: Translate;
  readonly groundFloor: StoreyBuilder;
  readonly upperFloor: StoreyBuilder;
  readonly typeNames: Record<keyof typeof TYPE_NAME_PARTS, string>;
}

/** `editor` must hold a new project from the metric template, in the language of `translate`. */
export function createSampleHouse(editor: Editor, translate: Translate): SampleHouse {
  const [groundFloor, upperFloor] = listLevels(editor.model).map(
    level => new StoreyBuilder(editor, level.id),
  );
  const entries = Object.entries(TYPE_NAME_PARTS).map(([role, [key, ...size]]) => [
    role,
    [translate(key), ...size].join(' '),
  ]);
  return { editor, translate, groundFloor, upperFloor, typeNames: Object.fromEntries(entries) };
}

/** Returns the rectangle that is `offset` outside the centre lines of the exterior walls. */
export function getHouseOutline(offset: number): Point2[] {
  return getBoundsCorners(
    expandBounds2({ minX: 0, minY: 0, maxX: HOUSE_WIDTH, maxY: HOUSE_DEPTH }, offset),
  );
}

/** Each wall runs east or north, so that the offset of an opening is its x or y. */
export function addExteriorWalls(
  storey: StoreyBuilder,
  typeName: string,
  fields: Partial<Wall>,
): Record<'west' | 'north' | 'east' | 'south', Id> {
  const flipped = { ...fields, flip: true };
  return {
    west: storey.addWall(typeName, [0, 0], [0, HOUSE_DEPTH], fields),
    north: storey.addWall(typeName, [0, HOUSE_DEPTH], [HOUSE_WIDTH, HOUSE_DEPTH], fields),
    east: storey.addWall(typeName, [HOUSE_WIDTH, 0], [HOUSE_WIDTH, HOUSE_DEPTH], flipped),
    south: storey.addWall(typeName, [0, 0], [HOUSE_WIDTH, 0], flipped),
  };
}

/** The side of the wall's base line that a door opens to, and the jamb that has its hinge. */
export const SWINGS = {
  leftFromStart: { isFacingFlipped: false, isHandFlipped: false },
  leftFromEnd: { isFacingFlipped: false, isHandFlipped: true },
  rightFromStart: { isFacingFlipped: true, isHandFlipped: false },
  rightFromEnd: { isFacingFlipped: true, isHandFlipped: true },
};
