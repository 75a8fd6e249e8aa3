import { dormerSchema, getTotalThickness } from '#features/model/domain';
import type { Dormer, Handle, ParameterDescriptor } from '#features/model/domain';
import { expandBounds3, isPlanFrame, offsetPlane, WORLD_FRAME } from '#shared/domain/geometry';
import type { ElementDefinition } from '../ElementDefinition';
import {
  COMMENTS_PARAMETER,
  createLengthFieldParameter,
  PINNED_PARAMETER,
  MARK_PARAMETER,
  FIRE_RATING_PARAMETER,
} from '../parameters';
import { getSiteHandles } from '../roof/hosting/getSiteHandles';
import {
  createPartTypeParameter,
  ROOF_HOSTED_BEHAVIOUR,
} from '../roof/hosting/roofHostedBehaviour';
import { getBoundsIfValid } from '../roof/getBoundsIfValid';
import { getFaceBounds } from '../roof/RoofFace';
import { buildDormerRoof } from './buildDormerRoof';
import { buildDormerWalls } from './buildDormerWalls';
import { DEFAULT_DORMER_SLOPES } from './createDormerDraft';
import { getDormerLayout } from './getDormerLayout';

const DORMER_PARAMETERS: readonly ParameterDescriptor<Dormer>[] = [
  {
    key: 'dormerShape',
    labelKey: 'roofs:parameters.form',
    group: 'constraints',
    kind: 'choice',
    isToolOption: true,
    listChoices: () =>
      dormerSchema.shape.shape.options.map(value => ({ value, labelKey: `roofs:forms.${value}` })),
    getValue: dormer => dormer.shape,
    setValue: (draft, value) => {
      const shape = value as Dormer['shape'];
      if ((shape === 'shed') !== (draft.shape === 'shed')) {
        draft.slope = DEFAULT_DORMER_SLOPES[shape];
      }
      draft.shape = shape;
    },
  },
  createPartTypeParameter('wall'),
  createPartTypeParameter('window'),
  PINNED_PARAMETER,
  createLengthFieldParameter('width', 'dimensions'),
  createLengthFieldParameter('height', 'dimensions'),
  {
    ...createLengthFieldParameter('slope', 'dimensions'),
    key: 'roofSlope',
    labelKey: 'roofs:parameters.slope',
    kind: 'angle',
  },
  createLengthFieldParameter('overhang', 'dimensions'),
  MARK_PARAMETER,
  FIRE_RATING_PARAMETER,
  COMMENTS_PARAMETER,
];

function getHeightHandle(dormer: Dormer, eaveElevation: number): Handle<Dormer> {
  return {
    key: 'height',
    kind: 'edge',
    position: { ...dormer.point, z: eaveElevation },
    direction: WORLD_FRAME.zAxis,
    moveTo: (draft, position) => {
      draft.height = dormer.height + position.z - eaveElevation;
    },
  };
}

export const dormerDefinition: ElementDefinition<Dormer> = {
  ...ROOF_HOSTED_BEHAVIOUR,
  labelKey: 'elements:categories.dormer',
  parameters: DORMER_PARAMETERS,
  getBounds: (dormer, records) =>
    getBoundsIfValid(() => {
      const { site, ring, faces } = getDormerLayout(dormer, records);
      const thickness = getTotalThickness(site.type);
      const topFaces = faces.map(face => ({ ...face, plane: offsetPlane(face.plane, thickness) }));
      const opening = { region: [ring], plane: site.face.plane };
      const bounds = getFaceBounds([opening, ...topFaces]);
      return expandBounds3(bounds, dormer.overhang);
    }),
  buildSolids: (dormer, { model }) => {
    const layout = getDormerLayout(dormer, model);
    return [...buildDormerRoof(dormer, layout), ...buildDormerWalls(dormer, layout, model)];
  },
  getHandles: (dormer, model, viewFrame) => {
    const { site, eaveElevation } = getDormerLayout(dormer, model);
    const handles = getSiteHandles(dormer, site, viewFrame);
    return isPlanFrame(viewFrame) ? handles : [...handles, getHeightHandle(dormer, eaveElevation)];
  },
};
