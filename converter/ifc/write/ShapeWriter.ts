import type { ExportedItem, ExportedProduct } from '#features/ifc/domain';
import { WORLD_FRAME } from '#shared/domain/geometry';
import type { EntityWriter, Reference } from './EntityWriter';
import type { MaterialWriter } from './MaterialWriter';
import { createLabel } from './stepValues';
import { writeCurve, writeExtrusion, writeFaceSet, writeFrame, writePoint } from './writeGeometry';
import type { Contexts } from './writeSpatialStructure';

export class ShapeWriter {
  /** By type key, and then by body index. */
  private readonly maps: Record<string, Record<number, Reference>> = {};

  constructor(
    private readonly writer: EntityWriter,
    private readonly contexts: Contexts,
    private readonly materials: MaterialWriter,
  ) {}

  listTypeMaps(typeKey: string): Reference[] | undefined {
    return this.maps[typeKey] && Object.values(this.maps[typeKey]);
  }

  writeProductShape(
    product: ExportedProduct,
    body: readonly ExportedItem[],
  ): Reference | undefined {
    const { writer } = this;
    const representations: Reference[] = [];
    if (product.axis) {
      const curve = writeCurve(writer, product.axis);
      representations.push(this.writeRepresentation('Axis', 'Curve2D', [curve]));
    }
    if (body.length > 0) {
      representations.push(
        product.isMapped ? this.writeMappedBody(product, body) : this.writeBody(body),
      );
    }
    return representations.length > 0
      ? writer.writeEntity('IfcProductDefinitionShape', { Representations: representations })
      : undefined;
  }

  writeRepresentation(identifier: keyof Contexts, type: string, items: Reference[]): Reference {
    return this.writer.writeEntity('IfcShapeRepresentation', {
      ContextOfItems: this.contexts[identifier],
      RepresentationIdentifier: createLabel(identifier),
      RepresentationType: createLabel(type),
      Items: items,
    });
  }

  private writeBody(body: readonly ExportedItem[]): Reference {
    const { writer, materials } = this;
    const items = body.map(item => {
      const Item =
        item.kind === 'extrusion' ? writeExtrusion(writer, item) : writeFaceSet(writer, item);
      if (item.materialId) {
        writer.writeEntity('IfcStyledItem', {
          Item,
          Styles: [materials.getStyle(item.materialId)],
        });
      }
      return Item;
    });
    const type = body[0].kind === 'extrusion' ? 'SweptSolid' : 'Tessellation';
    return this.writeRepresentation('Body', type, items);
  }

  private writeMappedBody(
    { typeKey = '', bodyIndex }: ExportedProduct,
    body: readonly ExportedItem[],
  ): Reference {
    const { writer } = this;
    const typeMaps = (this.maps[typeKey] ??= {});
    typeMaps[bodyIndex] ??= writer.writeEntity('IfcRepresentationMap', {
      MappingOrigin: writeFrame(writer, WORLD_FRAME),
      MappedRepresentation: this.writeBody(body),
    });
    const item = writer.writeEntity('IfcMappedItem', {
      MappingSource: typeMaps[bodyIndex],
      MappingTarget: writer.writeShared('IfcCartesianTransformationOperator3D', {
        LocalOrigin: writePoint(writer, WORLD_FRAME.origin),
      }),
    });
    return this.writeRepresentation('Body', 'MappedRepresentation', [item]);
  }
}
