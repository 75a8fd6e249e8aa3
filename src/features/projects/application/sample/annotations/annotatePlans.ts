import { CHAIN_SPACING, placeFacadeChains } from '#features/annotations/domain';
import { getBaseLineCurve } from '#features/elements/domain';
import { getElement, getLevelElevation } from '#features/model/domain';
import type { Element, HostedElement, ModelReader, PlanView } from '#features/model/domain';
import { isPlanView } from '#features/views/domain';
import {
  add2,
  addScaled2,
  calculateBounds2,
  dot2,
  extrudeBounds,
  getCurvePoint,
  INFINITE_BOUNDS,
  subtract2,
} from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { HOUSE_DEPTH, HOUSE_WIDTH, type SampleHouse } from '../SampleHouse';
import { createPoint, type Coordinates } from '../StoreyBuilder';
import { ViewAnnotator } from './ViewAnnotator';

interface Side {
  readonly wallPoint: Coordinates;
  readonly outwards: Coordinates;
  /** From the wall's centre line to the first chain. */
  readonly offset: number;
  /** From there to the tags of its openings, which clear the eaves. */
  readonly tagOffset: number;
  /** A line through the rooms behind the facade. */
  readonly stroke: readonly [Coordinates, Coordinates];
  readonly hasGridBubbles?: boolean;
}

/** The chains of the south side clear the terrace. */
const SIDES: readonly Side[] = [
  {
    wallPoint: [1000, HOUSE_DEPTH],
    outwards: [0, 1],
    offset: 1600,
    tagOffset: 900,
    stroke: [
      [-500, 6000],
      [12_500, 6000],
    ],
    hasGridBubbles: true,
  },
  {
    wallPoint: [0, 1000],
    outwards: [-1, 0],
    offset: 1600,
    tagOffset: 900,
    stroke: [
      [1000, -500],
      [1000, 8900],
    ],
    hasGridBubbles: true,
  },
  {
    wallPoint: [1000, 0],
    outwards: [0, -1],
    offset: 3700,
    tagOffset: 765,
    stroke: [
      [-500, 2000],
      [12_500, 2000],
    ],
  },
  {
    wallPoint: [HOUSE_WIDTH, 1000],
    outwards: [1, 0],
    offset: 1800,
    tagOffset: 900,
    stroke: [
      [11_000, -500],
      [11_000, 8900],
    ],
  },
];

const CHAINS_PER_SIDE = 3;

/** The walls under the eaves are lower than the cut of a plan. */
const WALL_PROBE_HEIGHT = 100;

/** A plan that is cut higher looks down on the roof. */
const MAXIMUM_STOREY_CUT = 3000;

type StoreyLayout = Record<'roomTags' | 'spotElevations', readonly Coordinates[]>;

/** The positions are clear of furniture and door swings. */
const GROUND_FLOOR: StoreyLayout = {
  roomTags: [
    [2500, 2900],
    [2400, 7000],
    [5600, 4200],
    [9800, 1900],
    [8480, 3950],
    [11_100, 4190],
    [9800, 6800],
  ],
  spotElevations: [
    [5300, 1600],
    [5300, -1800],
  ],
};
const UPPER_FLOOR: StoreyLayout = {
  roomTags: [
    [2000, 3400],
    [1280, 7300],
    [3400, 6200],
    [5620, 1350],
    [5600, 4200],
    [9800, 2700],
    [10_400, 5400],
  ],
  spotElevations: [[5200, 3400]],
};
const CEILING_SPOT_OFFSET = { x: -480, y: 560 };

export function* annotatePlans({ editor, groundFloor }: SampleHouse): Job<void> {
  const { model } = editor;
  const plans = model
    .listRecords('views')
    .filter(isPlanView)
    .filter(plan => plan.viewRange.cut < MAXIMUM_STOREY_CUT)
    .filter(plan => plan.kind === 'plan' || plan.levelId === groundFloor.levelId);
  for (const plan of plans) {
    const annotator = new ViewAnnotator(editor, plan.id);
    const isGroundFloor = plan.levelId === groundFloor.levelId;
    const elements = model
      .searchElements(INFINITE_BOUNDS, ['wall', 'room', 'door', 'window'])
      .filter(({ levelId }) => levelId === plan.levelId);
    for (const side of SIDES.filter(
      ({ hasGridBubbles }) => hasGridBubbles || plan.kind === 'plan',
    )) {
      dimensionSide(annotator, plan, side, elements);
      yield;
    }
    if (plan.kind === 'plan') {
      yield* tagStorey(annotator, elements, isGroundFloor ? GROUND_FLOOR : UPPER_FLOOR);
    } else {
      elements
        .flatMap(element =>
          element.category === 'room' ? add2(element.point, CEILING_SPOT_OFFSET) : [],
        )
        .forEach(({ x, y }) => annotator.addSpotElevation([x, y]));
    }
  }
}

function* tagStorey(
  annotator: ViewAnnotator,
  elements: readonly Element[],
  { roomTags, spotElevations }: StoreyLayout,
): Job<void> {
  for (const element of elements) {
    if ('hostWallId' in element) {
      annotator.addTag(element.id, findExteriorTagPosition(element, annotator.context.model));
      yield;
    }
  }
  roomTags.forEach(position => annotator.addRoomTag(position));
  spotElevations.forEach(point => annotator.addSpotElevation(point));
}

/** Adds the chains of a facade. One across the walls replaces the grids', or fills a free row. */
function dimensionSide(
  annotator: ViewAnnotator,
  plan: PlanView,
  side: Side,
  elements: readonly Element[],
): void {
  const { model } = annotator.context;
  const [wallPoint, outwards] = [side.wallPoint, side.outwards].map(createPoint);
  const z = getLevelElevation(model, plan.levelId) + WALL_PROBE_HEIGHT;
  const [wall] = model.searchElements(extrudeBounds(calculateBounds2([wallPoint]), z, z), ['wall']);
  const position = addScaled2(wallPoint, outwards, side.offset);
  const chains = placeFacadeChains(
    annotator.context,
    annotator.createDraft('dimension'),
    wall,
    position,
  ).map(({ refs }) => refs);
  const wallChain = annotator.listCrossedReferences(...side.stroke, elements);
  if (!side.hasGridBubbles) {
    chains[chains.length - 2] = wallChain;
  } else if (chains.length < CHAINS_PER_SIDE) {
    chains.unshift(wallChain);
  }
  chains.forEach((refs, index) => {
    const { x, y } = addScaled2(position, outwards, index * CHAIN_SPACING * plan.scale);
    annotator.addChain(refs, [x, y]);
  });
}

function findExteriorTagPosition(
  element: HostedElement,
  model: ModelReader,
): Coordinates | undefined {
  const centre = getCurvePoint(
    getBaseLineCurve(getElement(model, 'wall', element.hostWallId)),
    element.offsetAlong,
  );
  const side = SIDES.find(
    ({ wallPoint, outwards }) =>
      dot2(subtract2(centre, createPoint(wallPoint)), createPoint(outwards)) === 0,
  );
  const position = side && addScaled2(centre, createPoint(side.outwards), side.tagOffset);
  return position && [position.x, position.y];
}
