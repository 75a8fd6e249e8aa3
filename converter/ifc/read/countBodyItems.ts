import { sumBy } from '#shared/domain/collections';
import { isBodyRepresentation, listRepresentations } from './representations';
import type { StepEntity } from './StepFile';

/** web-ifc makes at least one mesh for a valid item of these classes. */
const MESHED_CLASS_PATTERN = /Solid|Brep|FaceSet|SurfaceModel|Boolean/;

/** Returns the least number of parts that `product` has, if all of its body can be read. */
export function countBodyItems(product: StepEntity): number {
  const counts = listRepresentations(product).filter(isBodyRepresentation).map(countItems);
  return counts.length > 0 ? Math.min(...counts) : 0;
}

function countItems(representation: StepEntity | undefined): number {
  return sumBy(representation?.listEntities('Items') ?? [], item => {
    const className = item.getClassName();
    return className === 'IfcMappedItem'
      ? countItems(item.findEntity('MappingSource')?.findEntity('MappedRepresentation'))
      : Number(MESHED_CLASS_PATTERN.test(className));
  });
}
