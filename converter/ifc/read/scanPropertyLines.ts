import { decodeChunks } from './decodeChunks';

/** A whole entity on a line of its own. */
const LINE_PATTERN =
  /\n#(\d+) ?= ?(IFC(?:PROPERTY|QUANTITY|ELEMENTQUANTITY|RELDEFINESBYPROPERTIES)\w*)\(([^\n]*)\);(?=\r?\n)/g;

/** The last attributes of a relationship with one related object. */
const ASSIGNMENT_PATTERN = /,\(#(\d+)\),#(\d+)$/;

const SET_CLASS_NAMES = ['IFCPROPERTYSET', 'IFCELEMENTQUANTITY'];

/** An entity that is in neither map has to be parsed. */
export interface PropertyLines {
  /** For each property or set: the first one with the same text, apart from the GlobalId. */
  readonly firstEqualIds: ReadonlyMap<number, number>;
  /** By the id of each IfcRelDefinesByProperties that gives one set to one object. */
  readonly assignments: ReadonlyMap<number, { objectId: number; setId: number }>;
}

/**
 * web-ifc takes about 10 µs to pass an entity to JavaScript. Most entities that an import needs
 * repeat another property, or only join two ids, and their text shows that in a tenth of the time.
 */
export function scanPropertyLines(bytes: Uint8Array): PropertyLines {
  const firstEqualIds = new Map<number, number>();
  const assignments = new Map<number, { objectId: number; setId: number }>();
  const idsByContent = new Map<string, number>();
  for (const text of decodeChunks(bytes)) {
    for (const [, idText, className, attributes] of text.matchAll(LINE_PATTERN)) {
      const id = Number(idText);
      if (firstEqualIds.has(id) || assignments.has(id)) {
        // One of the two lines may be inside a comment.
        return { firstEqualIds: new Map(), assignments: new Map() };
      }
      const assignment =
        className === 'IFCRELDEFINESBYPROPERTIES' && ASSIGNMENT_PATTERN.exec(attributes);
      if (assignment) {
        assignments.set(id, { objectId: Number(assignment[1]), setId: Number(assignment[2]) });
      } else {
        const content = getContent(className, attributes);
        const firstId = idsByContent.get(content) ?? id;
        idsByContent.set(content, firstId);
        firstEqualIds.set(id, firstId);
      }
    }
  }
  return { firstEqualIds, assignments };
}

function getContent(className: string, attributes: string): string {
  const hasGlobalId = SET_CLASS_NAMES.includes(className);
  return className + (hasGlobalId ? attributes.slice(attributes.indexOf(',')) : attributes);
}
