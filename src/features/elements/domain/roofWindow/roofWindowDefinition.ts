import { getFamilyType } from '#features/model/domain';
import type { Handle, RecordReader, RoofWindow } from '#features/model/domain';
import {
  calculateBounds3,
  convertToWorldPoint,
  expandBounds2,
  expandBounds3,
  getCurveTangent,
  getLeftNormal,
  getSlopeFactor,
  isPlanFrame,
  projectOntoCurve,
} from '#shared/domain/geometry';
import type { ElementDefinition, ElementSolid } from '../ElementDefinition';
import { extrudeFillingParts } from '../filling/extrudeFillingParts';
import { createFillingShape, createGlassParts, type FillingPart } from '../filling/FillingPart';
import { readFillingType } from '../filling/readFillingType';
import {
  COMMENTS_PARAMETER,
  createLengthFieldParameter,
  PINNED_PARAMETER,
  MARK_PARAMETER,
  FIRE_RATING_PARAMETER,
} from '../parameters';
import { getBoundsIfValid } from '../roof/getBoundsIfValid';
import { getSiteHandles } from '../roof/hosting/getSiteHandles';
import {
  createPartTypeParameter,
  ROOF_HOSTED_BEHAVIOUR,
} from '../roof/hosting/roofHostedBehaviour';
import { getRoofWindowLayout, type RoofWindowLayout } from './getRoofWindowLayout';

/** Heights above the top of the roof. */
const KERB_HEIGHT_MM = 80;
const SASH_HEIGHT_MM = 60;

/** The frame also lines the opening through the whole roof. */
function buildRoofWindowSolids(window: RoofWindow, records: RecordReader): ElementSolid[] {
  const { frame, outline, roofThickness } = getRoofWindowLayout(window, records);
  const { frameWidth } = createFillingShape(readFillingType(records, window.windowTypeId), {
    ...window,
    wallThickness: roofThickness,
  });
  const light = expandBounds2(outline, -frameWidth);
  const lining: FillingPart = {
    role: 'frame',
    slot: 'frame',
    outline,
    holes: [light],
    minZ: -roofThickness,
    maxZ: KERB_HEIGHT_MM,
  };
  const sash: FillingPart = {
    role: 'leaf',
    slot: 'frame',
    outline: light,
    holes: [expandBounds2(light, -frameWidth)],
    minZ: 0,
    maxZ: SASH_HEIGHT_MM,
  };
  const parts = [lining, sash, ...createGlassParts(sash)];
  return extrudeFillingParts(parts, frame, getFamilyType(records, window.windowTypeId));
}

/** Moves the upper edge in plan. The lower edge stays. */
function getHeadHandle(
  { height }: RoofWindow,
  { site, frame }: RoofWindowLayout,
): Handle<RoofWindow> {
  return {
    key: 'head',
    kind: 'edge',
    position: convertToWorldPoint(frame, { x: 0, y: height / 2, z: 0 }),
    direction: { ...getLeftNormal(getCurveTangent(site.axis, 0)), z: 0 },
    moveTo: (draft, position) => {
      const { leftOffset } = projectOntoCurve(site.axis, position);
      const growth = leftOffset * getSlopeFactor(site.topPlane) - height / 2;
      const { x, y } = convertToWorldPoint(frame, { x: 0, y: growth / 2, z: 0 });
      draft.height = height + growth;
      draft.point = { x, y };
    },
  };
}

export const roofWindowDefinition: ElementDefinition<RoofWindow> = {
  ...ROOF_HOSTED_BEHAVIOUR,
  labelKey: 'elements:categories.roofWindow',
  parameters: [
    createPartTypeParameter('window'),
    PINNED_PARAMETER,
    createLengthFieldParameter('width', 'dimensions'),
    createLengthFieldParameter('height', 'dimensions'),
    MARK_PARAMETER,
    FIRE_RATING_PARAMETER,
    COMMENTS_PARAMETER,
  ],
  getBounds: (window, records) =>
    getBoundsIfValid(() => {
      const { ring, roofThickness } = getRoofWindowLayout(window, records);
      return expandBounds3(calculateBounds3(ring), roofThickness + KERB_HEIGHT_MM);
    }),
  buildSolids: (window, { model }) => buildRoofWindowSolids(window, model),
  getHandles: (window, model, viewFrame) => {
    const layout = getRoofWindowLayout(window, model);
    const handles = getSiteHandles(window, layout.site, viewFrame);
    return isPlanFrame(viewFrame) ? [...handles, getHeadHandle(window, layout)] : handles;
  },
};
