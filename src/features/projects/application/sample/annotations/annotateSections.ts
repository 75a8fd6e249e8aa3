import { CHAIN_SPACING, resolveReferences } from '#features/annotations/domain';
import { getElementGeometry } from '#features/elements/domain';
import {
  listLevels,
  type AnnotationReference,
  type Element,
  type SectionView,
} from '#features/model/domain';
import { getSectionFrame, isSectionView } from '#features/views/domain';
import { getMaximumBy } from '#shared/domain/collections';
import { calculateBounds2, dot2, extrudeBounds, INFINITE_BOUNDS } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import {
  getHouseOutline,
  GROUND_ELEVATION,
  WALL_FACE_OFFSET,
  type SampleHouse,
} from '../SampleHouse';
import type { Coordinates } from '../StoreyBuilder';
import { ViewAnnotator } from './ViewAnnotator';

/** In view coordinates. */
interface HeightLayout {
  /** The first chain of heights, on the side that has no tree. */
  readonly chainX: number;
  /** Vertical lines through the openings or floors that the chain measures. */
  readonly strokeXs: readonly number[];
  readonly ridgeX: number;
  readonly groundX: number;
}

/** By the direction of the view's x axis: the south, east, north and west elevation. */
const ELEVATION_LAYOUTS: Record<string, HeightLayout> = {
  '1,0': { chainX: 13_500, strokeXs: [9600], ridgeX: 9600, groundX: -2200 },
  '0,1': { chainX: -3500, strokeXs: [1700, 2900], ridgeX: 4200, groundX: 9200 },
  '-1,0': { chainX: -13_300, strokeXs: [-9600], ridgeX: -9600, groundX: 1000 },
  '0,-1': { chainX: 3700, strokeXs: [-2900], ridgeX: -4200, groundX: -10_200 },
};
const SECTION_LAYOUT: HeightLayout = {
  chainX: 10_000,
  strokeXs: [4200],
  ridgeX: 4200,
  groundX: -4400,
};

const SECTION_ROOM_TAGS: readonly Coordinates[] = [
  [1100, 1400],
  [1950, 4350],
  [5200, 4700],
];

/** Above the ground, the label would cross the line of the lowest level. */
const GROUND_LABEL_OFFSET: Coordinates = [100, -550];

const STROKE_REACH = 20_000;

/** Above the upper floor's windows, and below the tops of its partitions. */
const STROKE_TOP = 5600;

export function* annotateSections(house: SampleHouse): Job<void> {
  const { editor } = house;
  for (const view of editor.model.listRecords('views').filter(isSectionView)) {
    const annotator = new ViewAnnotator(editor, view.id);
    if (view.kind === 'section') {
      yield* annotateSection(annotator, house);
    } else {
      yield* annotateElevation(annotator, view);
    }
  }
}

function* annotateSection(
  annotator: ViewAnnotator,
  { editor: { model }, typeNames }: SampleHouse,
): Job<void> {
  const [roof] = model
    .searchElements(INFINITE_BOUNDS, ['roof'])
    .filter(({ shape }) => shape === 'footprint');
  const walls = model.searchElements(INFINITE_BOUNDS, ['wall']);
  addHeights(annotator, SECTION_LAYOUT, model.searchElements(INFINITE_BOUNDS, ['floor']));
  yield;
  addWidths(
    annotator,
    annotator.listCrossedReferences([-STROKE_REACH, 2500], [STROKE_REACH, 2500], walls),
  );
  yield;
  const notes: [text: string, position: Coordinates, tip: Coordinates][] = [
    [model.getRecord('elementTypes', roof.typeId).name, [2400, 7900], [3300, 7190]],
    [typeNames.metalRoof, [-1900, 4000], [-1300, 2880]],
  ];
  notes.forEach(note => annotator.addNote(...note));
  SECTION_ROOM_TAGS.forEach(position => annotator.addRoomTag(position));
}

function* annotateElevation(annotator: ViewAnnotator, view: SectionView): Job<void> {
  const { model } = annotator.context;
  const { xAxis, zAxis } = getSectionFrame(view);
  const frontCorners = getHouseOutline(0)
    .sort((a, b) => dot2(b, zAxis) - dot2(a, zAxis))
    .slice(0, 2);
  const facadeBounds = extrudeBounds(calculateBounds2(frontCorners), 0, STROKE_TOP);
  const openings = model.searchElements(facadeBounds, ['door', 'window']);
  openings.forEach(({ id }) => annotator.addTag(id));
  yield;
  addHeights(annotator, ELEVATION_LAYOUTS[`${xAxis.x},${xAxis.y}`], [
    ...listLevels(model),
    ...openings,
  ]);
  yield;
  const faces = model
    .searchElements(facadeBounds, ['wall'])
    .flatMap(({ id }) => ['leftFace', 'rightFace'].map(feature => ({ elementId: id, feature })));
  const cornerXs = getHouseOutline(WALL_FACE_OFFSET).map(corner => dot2(corner, xAxis));
  addWidths(
    annotator,
    resolveReferences(annotator.context, faces).filter(({ curve }) =>
      cornerXs.includes(Math.round(curve.start.x)),
    ),
  );
}

/** Adds a chain through `records`, one for the storeys, and the elevations of ridge and ground. */
export function addHeights(
  annotator: ViewAnnotator,
  { chainX, strokeXs, ridgeX, groundX }: HeightLayout,
  records: readonly Pick<Element, 'id'>[],
): void {
  const { model, view } = annotator.context;
  const roofTops = model.searchElements(INFINITE_BOUNDS, ['roof']).map(({ id }) => ({
    elementId: id,
    feature: 'top',
    z: getElementGeometry(model, id).bounds.maxZ,
  }));
  const ridge = getMaximumBy(roofTops, top => top.z);
  const outerChainX = chainX + Math.sign(chainX - ridgeX) * CHAIN_SPACING * view.scale;
  annotator.addChain(
    strokeXs.flatMap(x =>
      annotator.listCrossedReferences([x, -STROKE_REACH], [x, STROKE_TOP], records),
    ),
    [chainX, 0],
  );
  annotator.addChain([...listDatumReferences(listLevels(model)), ridge], [outerChainX, 0]);
  annotator.addSpotElevation([ridgeX, ridge.z]);
  annotator.addSpotElevation([groundX, GROUND_ELEVATION], GROUND_LABEL_OFFSET);
}

/** Adds the chain of the grids below the ground line, and one of `references` below that. */
export function addWidths(annotator: ViewAnnotator, references: AnnotationReference[]): void {
  const { model, view } = annotator.context;
  const grids = resolveReferences(
    annotator.context,
    listDatumReferences(model.listRecords('grids')),
  );
  [grids, references].forEach((refs, index) =>
    annotator.addChain(refs, [0, GROUND_ELEVATION - (index + 1) * CHAIN_SPACING * view.scale]),
  );
}

function listDatumReferences(datums: readonly Pick<Element, 'id'>[]): AnnotationReference[] {
  return datums.map(({ id }) => ({ elementId: id, feature: 'line' }));
}
