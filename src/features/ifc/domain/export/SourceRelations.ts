import { getElementDefinition } from '#features/elements/domain';
import type { Element, IfcData, IfcProduct, RecordReader } from '#features/model/domain';
import { groupBy } from '#shared/domain/collections';
import { expandBounds3, hasBoundsOverlap3, mergeBounds3 } from '#shared/domain/geometry';
import type { Bounds3 } from '#shared/domain/geometry';
import type { ExportedProduct } from './IfcExportData';

/** A sliding door or a skylight can be mounted on the face of its host. */
const MAXIMUM_HOST_DISTANCE_MM = 200;

interface SourceNode extends Pick<IfcData, 'parentGuid' | 'openingGuid'> {
  readonly bounds: Bounds3;
}

export function getAssemblyKey({ guid }: IfcProduct): string {
  return `assembly/${guid}`;
}

/** Restores the aggregations and fillings of a source file between the products that are exported. */
export class SourceRelations {
  private readonly nodesByKey = new Map<string | undefined, SourceNode>();

  addElement(records: RecordReader, element: Element, ifc: IfcData): void {
    const bounds = getElementDefinition(element.category).getBounds(element, records);
    this.nodesByKey.set(element.id, {
      bounds,
      parentGuid: ifc.parentGuid,
      // An editable door or window is related to its opening by its wall.
      openingGuid: element.category === 'mesh' ? ifc.openingGuid : undefined,
    });
    for (const assembly of ifc.assemblies ?? []) {
      const key = getAssemblyKey(assembly);
      this.nodesByKey.set(key, {
        bounds: mergeBounds3(bounds, this.nodesByKey.get(key)?.bounds ?? bounds),
        parentGuid: assembly.parentGuid,
      });
    }
  }

  linkProducts(products: readonly ExportedProduct[]): ExportedProduct[] {
    const parentKeys = this.findParentKeys(products);
    const fillingsByOpeningGuid = groupBy(
      products,
      ({ key }) => this.nodesByKey.get(key)?.openingGuid,
    );
    return products.map(product => {
      const { key, globalId, voidedKey, fillingKeys = [] } = product;
      if (!globalId) {
        return product;
      }
      const meshKeys = (fillingsByOpeningGuid.get(globalId) ?? [])
        .map(filling => filling.key)
        .filter(fillingKey => this.isAtHost(fillingKey, voidedKey));
      return {
        ...product,
        parentKey: parentKeys.get(key),
        fillingKeys: fillingKeys.concat(meshKeys),
      };
    });
  }

  /** Omits a relation that would close a cycle. */
  private findParentKeys(products: readonly ExportedProduct[]): Map<string, string> {
    const keysByGuid = new Map(products.map(({ globalId, key }) => [globalId, key]));
    const parentKeys = new Map<string, string>();
    for (const { key } of products) {
      const parentGuid = this.nodesByKey.get(key)?.parentGuid;
      const parentKey = parentGuid && keysByGuid.get(parentGuid);
      let ancestorKey = parentKey;
      while (ancestorKey && ancestorKey !== key) {
        ancestorKey = parentKeys.get(ancestorKey);
      }
      if (parentKey && ancestorKey !== key) {
        parentKeys.set(key, parentKey);
      }
    }
    return parentKeys;
  }

  /** False after one of the two has been moved away from the other. */
  private isAtHost(fillingKey: string, hostKey: string | undefined): boolean {
    const filling = this.nodesByKey.get(fillingKey);
    const host = this.nodesByKey.get(hostKey);
    if (!filling || !host) {
      return false;
    }
    return hasBoundsOverlap3(filling.bounds, expandBounds3(host.bounds, MAXIMUM_HOST_DISTANCE_MM));
  }
}
