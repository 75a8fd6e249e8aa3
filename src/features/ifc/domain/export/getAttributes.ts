import { getRepresentedCategory } from '#features/elements/domain';
import type { Element } from '#features/model/domain';
import { getImportedAttributes } from './describeImportedEntity';
import type { ExportedProduct } from './IfcExportData';

type Attributes = ExportedProduct['attributes'];

export function getElementMark(element: Element): string {
  return 'mark' in element ? element.mark : String(element.params.mark ?? '');
}

/** Undefined unless `element` is a room or the mesh of one. */
export function findRoomLabels(element: Element): { name: string; number: string } | undefined {
  if (element.category === 'room') {
    return element;
  }
  const { name = '', number = '' } = element.params;
  return getRepresentedCategory(element) === 'room'
    ? { name: String(name), number: String(number) }
    : undefined;
}

/** `Tag` is that of the source file, by which its author finds the element, or else the mark. */
export function getAttributes(element: Element): Attributes {
  const imported = getImportedAttributes(element.ifc);
  return {
    ...imported,
    ...getOverallSize(element),
    Tag: imported.Tag || getElementMark(element),
    LongName: findRoomLabels(element)?.name ?? '',
  };
}

function getOverallSize(element: Element): Attributes {
  switch (element.category) {
    case 'door':
    case 'window':
    case 'roofWindow':
      return { OverallWidth: element.width, OverallHeight: element.height };
    case 'mesh': {
      const OverallWidth = Number(element.params.width);
      const OverallHeight = Number(element.params.height);
      return OverallWidth > 0 && OverallHeight > 0 ? { OverallWidth, OverallHeight } : {};
    }
    default:
      return {};
  }
}
