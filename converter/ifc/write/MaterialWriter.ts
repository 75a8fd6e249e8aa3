import type { ExportedItem, ExportedProduct, ExportedType } from '#features/ifc/domain';
import type { Id, LayerFunction, Material } from '#features/model/domain';
import { parseHexColour } from '#shared/domain/display-list';
import { removeCopyNumber } from '#shared/domain/naming';
import type { EntityWriter, Reference } from './EntityWriter';
import { createEnum, createLabel, createReal } from './stepValues';

const LAYER_CATEGORIES: Record<LayerFunction, string> = {
  structure: 'LoadBearing',
  insulation: 'Insulation',
  membrane: 'Membrane',
  finish: 'Finish',
};

/** An imported material loses the number that made its name unique, unless the user has renamed it. */
function getExportedName({ name, ifcName }: Material): string {
  return removeCopyNumber(name) === ifcName ? ifcName : name;
}

/** Writes each material, style and layer set once, on first use. */
export class MaterialWriter {
  private readonly materialsById: Record<Id, Material>;
  private readonly styles: Record<Id, Reference> = {};
  private readonly definitions: Record<Id, Reference> = {};
  private readonly layerSets: Record<string, Reference> = {};

  constructor(
    private readonly writer: EntityWriter,
    private readonly context: Reference,
    materials: readonly Material[],
  ) {
    this.materialsById = Object.fromEntries(materials.map(material => [material.id, material]));
  }

  getStyle(materialId: Id): Reference {
    return (this.styles[materialId] ??= this.writeStyle(this.materialsById[materialId]));
  }

  findLayerSet({ key, name, layers }: ExportedType): Reference | undefined {
    if (!layers) {
      return undefined;
    }
    return (this.layerSets[key] ??= this.writer.writeEntity('IfcMaterialLayerSet', {
      LayerSetName: createLabel(name),
      MaterialLayers: layers.map(layer =>
        this.writer.writeEntity('IfcMaterialLayer', {
          Material: this.getMaterial(layer.materialId),
          LayerThickness: createReal(layer.thickness),
          Category: createLabel(LAYER_CATEGORIES[layer.function]),
        }),
      ),
    }));
  }

  /** Returns the product's layers, or else the materials of `body`. IFC allows a space neither. */
  findProductMaterial(
    { ifcClass, layerUsage, sourceLayers }: ExportedProduct,
    type: ExportedType | undefined,
    body: readonly ExportedItem[],
  ): Reference | undefined {
    if (ifcClass === 'IfcSpace') {
      return undefined;
    }
    if (sourceLayers) {
      return this.writeSourceLayerSet(sourceLayers);
    }
    const layerSet = type && this.findLayerSet(type);
    if (!layerSet || !layerUsage) {
      return layerSet ?? this.findBodyMaterial(body);
    }
    return this.writer.writeEntity('IfcMaterialLayerSetUsage', {
      ForLayerSet: layerSet,
      LayerSetDirection: createEnum(layerUsage.direction),
      DirectionSense: createEnum(layerUsage.sense),
      OffsetFromReferenceLine: createReal(layerUsage.offset),
    });
  }

  writeAssociation(key: string, object: Reference, material: Reference | undefined): void {
    if (material) {
      const attributes = { RelatedObjects: [object], RelatingMaterial: material };
      this.writer.writeRoot('IfcRelAssociatesMaterial', { key: `${key}/material` }, attributes);
    }
  }

  private writeSourceLayerSet(layers: NonNullable<ExportedProduct['sourceLayers']>): Reference {
    const { writer } = this;
    const key = JSON.stringify(layers);
    return (this.layerSets[key] ??= writer.writeEntity('IfcMaterialLayerSet', {
      MaterialLayers: layers.map(({ materialName, thickness }) =>
        writer.writeEntity('IfcMaterialLayer', {
          Material: materialName
            ? writer.writeShared('IfcMaterial', { Name: createLabel(materialName) })
            : undefined,
          LayerThickness: createReal(Math.abs(thickness)),
        }),
      ),
    }));
  }

  private findBodyMaterial(body: readonly ExportedItem[]): Reference | undefined {
    const materialIds = [...new Set(body.flatMap(item => item.materialId ?? []))];
    if (materialIds.length <= 1) {
      return materialIds.map(id => this.getMaterial(id))[0];
    }
    return this.writer.writeEntity('IfcMaterialConstituentSet', {
      MaterialConstituents: materialIds.map(id =>
        this.writer.writeEntity('IfcMaterialConstituent', {
          Name: createLabel(this.materialsById[id].name),
          Material: this.getMaterial(id),
        }),
      ),
    });
  }

  private getMaterial(materialId: Id): Reference {
    return (this.definitions[materialId] ??= this.writeMaterial(this.materialsById[materialId]));
  }

  private writeMaterial(material: Material): Reference {
    const { writer } = this;
    const reference = writer.writeEntity('IfcMaterial', {
      Name: createLabel(getExportedName(material)),
      Category: createLabel(material.class),
    });
    const representation = writer.writeEntity('IfcStyledRepresentation', {
      ContextOfItems: this.context,
      Items: [writer.writeEntity('IfcStyledItem', { Styles: [this.getStyle(material.id)] })],
    });
    writer.writeEntity('IfcMaterialDefinitionRepresentation', {
      Representations: [representation],
      RepresentedMaterial: reference,
    });
    return reference;
  }

  private writeStyle({ name, colour, opacity }: Material): Reference {
    const { writer } = this;
    const [Red, Green, Blue] = parseHexColour(colour).map(channel => createReal(channel / 255));
    const shading = writer.writeEntity('IfcSurfaceStyleShading', {
      SurfaceColour: writer.writeEntity('IfcColourRgb', { Red, Green, Blue }),
      Transparency: createReal(1 - opacity),
    });
    return writer.writeEntity('IfcSurfaceStyle', {
      Name: createLabel(name),
      Side: createEnum('BOTH'),
      Styles: [shading],
    });
  }
}
