import { IFCMATERIALDEFINITIONREPRESENTATION } from 'web-ifc';
import type { SourceProduct } from '#features/ifc/domain';
import { findMaximumBy } from '#shared/domain/collections';
import { formatHexColour, type HexColour } from '#shared/domain/display-list';
import { clamp } from '#shared/domain/geometry';
import type { StepEntity, StepFile } from './StepFile';

type MaterialFields = Pick<
  SourceProduct,
  'materialName' | 'layers' | 'isLayerSenseNegative' | 'layerOffset'
>;

/** The attributes that lead from a material association towards its first IfcMaterial. */
const MATERIAL_PATH = [
  'ForProfileSet',
  'MaterialProfiles',
  'MaterialConstituents',
  'Materials',
  'Material',
];

/** `channels` are red, green and blue from 0 to 1. */
export function formatColour(channels: readonly number[]): HexColour {
  return formatHexColour(channels.map(channel => clamp(channel, 0, 1) * 255));
}

/** Returns the surface colours by the id of their IfcMaterial. */
export function readMaterialColours(file: StepFile): Map<number, HexColour> {
  const colours = new Map<number, HexColour>();
  for (const definition of file.listEntities(IFCMATERIALDEFINITIONREPRESENTATION)) {
    const material = definition.findEntity('RepresentedMaterial');
    const [colour] = definition
      .listEntities('Representations')
      .flatMap(representation => representation.listEntities('Items'))
      .flatMap(listSurfaceColours);
    if (material && colour) {
      const channels = ['Red', 'Green', 'Blue'].map(name => colour.findNumber(name) ?? 0);
      colours.set(material.id, formatColour(channels));
    }
  }
  return colours;
}

function listSurfaceColours(style: StepEntity): StepEntity[] {
  return style
    .listEntities('SurfaceColour')
    .concat(style.listEntities('Styles').flatMap(listSurfaceColours));
}

export function readMaterialFields(
  association: StepEntity | undefined,
  colours: ReadonlyMap<number, HexColour>,
  unitFactor: number,
): MaterialFields {
  const layerSet = association?.findEntity('ForLayerSet') ?? association;
  const layers = (layerSet?.listEntities('MaterialLayers') ?? []).map(layer => {
    const material = layer.findEntity('Material');
    return {
      materialName: material?.getText('Name') ?? layer.getText('Name'),
      category: layer.getText('Category'),
      colour: material && colours.get(material.id),
      thickness: (layer.findNumber('LayerThickness') ?? 0) * unitFactor,
    };
  });
  const firstMaterial = MATERIAL_PATH.reduce(
    (entity, name) => entity?.findEntity(name) ?? entity,
    association,
  );
  return {
    // A mesh has one material, and its thickest layer gives the most telling cut pattern.
    materialName:
      findMaximumBy(layers, layer => layer.thickness)?.materialName ??
      firstMaterial?.getText('Name') ??
      '',
    layers,
    isLayerSenseNegative: association?.getText('DirectionSense') !== 'POSITIVE',
    layerOffset: (association?.findNumber('OffsetFromReferenceLine') ?? 0) * unitFactor,
  };
}
