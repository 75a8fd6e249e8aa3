import type { Category, Element, ElementOf } from '#features/model/domain';
import { ceilingDefinition } from './ceiling/ceilingDefinition';
import { componentDefinition } from './component/componentDefinition';
import { curtainWallDefinition } from './curtainWall/curtainWallDefinition';
import { doorDefinition } from './door/doorDefinition';
import { dormerDefinition } from './dormer/dormerDefinition';
import type { ElementDefinition } from './ElementDefinition';
import { floorDefinition } from './floor/floorDefinition';
import { meshDefinition } from './mesh/meshDefinition';
import { openingDefinition } from './opening/openingDefinition';
import { addPhasing } from './phasing/addPhasing';
import { propertyLineDefinition } from './propertyLine/propertyLineDefinition';
import { railingDefinition } from './railing/railingDefinition';
import { rampDefinition } from './ramp/rampDefinition';
import { roofDefinition } from './roof/roofDefinition';
import { roofWindowDefinition } from './roofWindow/roofWindowDefinition';
import { roomDefinition } from './room/roomDefinition';
import { roomSeparatorDefinition } from './roomSeparator/roomSeparatorDefinition';
import { beamDefinition } from './structure/beam/beamDefinition';
import { columnDefinition } from './structure/column/columnDefinition';
import { footingDefinition } from './structure/footing/footingDefinition';
import { rebarDefinition } from './structure/rebar/rebarDefinition';
import { stairDefinition } from './stair/stairDefinition';
import { wallDefinition } from './wall/wallDefinition';
import { windowDefinition } from './window/windowDefinition';

type DefinitionsByCategory = {
  readonly [C in Element['category']]: ElementDefinition<ElementOf<C>>;
};

const CATEGORY_DEFINITIONS: DefinitionsByCategory = {
  wall: wallDefinition,
  door: doorDefinition,
  window: windowDefinition,
  opening: openingDefinition,
  floor: floorDefinition,
  ceiling: ceilingDefinition,
  roof: roofDefinition,
  dormer: dormerDefinition,
  roofWindow: roofWindowDefinition,
  curtainWall: curtainWallDefinition,
  column: columnDefinition,
  beam: beamDefinition,
  footing: footingDefinition,
  rebar: rebarDefinition,
  stair: stairDefinition,
  ramp: rampDefinition,
  railing: railingDefinition,
  component: componentDefinition,
  room: roomDefinition,
  roomSeparator: roomSeparatorDefinition,
  propertyLine: propertyLineDefinition,
  mesh: meshDefinition,
};

export const ELEMENT_DEFINITIONS: Readonly<Record<string, ElementDefinition<Element>>> =
  Object.fromEntries(
    Object.entries(CATEGORY_DEFINITIONS).map(([category, definition]) => [
      category,
      addPhasing(definition as ElementDefinition<Element>),
    ]),
  );

/** The categories that the user chooses from. A mesh counts as the one that it represents. */
export const ELEMENT_CATEGORIES = Object.keys(CATEGORY_DEFINITIONS).filter(
  category => category !== 'mesh',
) as readonly Category[];

/** Throws for a category that has types but no elements, such as "mullion". */
export function getElementDefinition(category: Category): ElementDefinition<Element> {
  const definition = ELEMENT_DEFINITIONS[category];
  if (!definition) {
    throw new Error(`category "${category}" has no definition`);
  }
  return definition;
}
