import isEqual from 'fast-deep-equal';
import type { Id, Material, PlanView, RecordReader, View } from '#features/model/domain';
import { isPlanView } from '#features/views/domain';
import type { TextContext } from '#shared/domain/display-list';
import { createProjection, type Projection } from './projection/Projection';
import { findOpaqueGroundElevation } from './realistic/findOpaqueGroundElevation';
import { listViewTextures, type ViewTexture } from './realistic/surfaces/viewTextures';

/** Everything, apart from the elements, that their drawing depends on. */
export interface ViewSetup {
  readonly view: View;
  readonly projection: Projection;
  readonly materials: ReadonlyMap<Id, Material>;
  /** By material id. Empty unless the style is realistic. */
  readonly textures: ReadonlyMap<Id, ViewTexture>;
  /** Defined if the ground hides what lies below it. */
  readonly groundElevation: number | undefined;
  readonly text: TextContext;
  /** True for the plan of another level that is drawn in grey under a plan. */
  readonly isUnderlay: boolean;
  /** Present if the drawing is divided into layers. */
  readonly getLayer?: (elementId: Id) => string;
}

export function createViewSetup(records: RecordReader, view: View, text: TextContext): ViewSetup {
  return {
    view,
    projection: createProjection(view, records),
    materials: new Map(records.listRecords('materials').map(material => [material.id, material])),
    textures: listViewTextures(records, view),
    groundElevation: findOpaqueGroundElevation(records, view),
    text,
    isUnderlay: false,
  };
}

/** Returns the setup of `view`, followed by that of its underlay if it has one. */
export function listViewSetups(records: RecordReader, view: View, text: TextContext): ViewSetup[] {
  const setup = createViewSetup(records, view, text);
  if (!isPlanView(view) || view.underlayLevelId === null) {
    return [setup];
  }
  const underlayView: PlanView = { ...view, levelId: view.underlayLevelId, detailLevel: 'coarse' };
  return [setup, { ...createViewSetup(records, underlayView, text), isUnderlay: true }];
}

export function isSunlit({ view, isUnderlay }: ViewSetup): boolean {
  return view.style === 'realistic' && !isUnderlay;
}

/** Tells whether elements look the same with both setups, before sunlight is added. */
export function isSameSetup(a: ViewSetup, b: ViewSetup): boolean {
  return isEqual(listComparedValues(a), listComparedValues(b));
}

function listComparedValues({
  view,
  projection,
  materials,
  textures,
  groundElevation,
  isUnderlay,
}: ViewSetup): unknown[] {
  const settings = { ...view, name: '', groundLine: [], underlayLevelId: null, sun: null };
  return [
    settings,
    projection,
    Array.from(materials.values()),
    Array.from(textures.values()),
    groundElevation,
    isUnderlay,
  ];
}
