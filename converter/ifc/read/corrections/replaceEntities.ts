import { Handle, type IfcLineObject } from 'web-ifc';
import { parseLines } from '../parseLines';
import type { StepEntity, StepFile } from '../StepFile';

interface ReplacementOptions {
  /** The classes to replace. */
  readonly typeCodes: readonly number[];
  /** The classes that can refer to them. */
  readonly referrerTypeCodes: readonly number[];
  /** Returns undefined to keep `entity`. */
  readonly createReplacement: (entity: StepEntity) => IfcLineObject | undefined;
}

/** web-ifc cannot change the class of a line, so this adds a line and redirects the references. */
export function replaceEntities(
  file: StepFile,
  { typeCodes, referrerTypeCodes, createReplacement }: ReplacementOptions,
): void {
  const newIdsById = new Map<number, number>();
  for (const entity of typeCodes.flatMap(typeCode => file.listEntities(typeCode))) {
    const replacement = createReplacement(entity);
    if (replacement) {
      file.writeLine(replacement);
      newIdsById.set(entity.id, replacement.expressID);
    }
  }
  if (newIdsById.size === 0) {
    return;
  }

  const referrerIds = referrerTypeCodes.flatMap(typeCode => file.listIds(typeCode));
  for (const line of parseLines(file.api, file.modelId, referrerIds)) {
    const references = Object.values(line)
      .flat()
      .filter(attribute => attribute instanceof Handle);
    for (const reference of references) {
      const newId = newIdsById.get(reference.value);
      if (newId !== undefined) {
        reference.value = newId;
        file.writeLine(line);
      }
    }
  }
}
