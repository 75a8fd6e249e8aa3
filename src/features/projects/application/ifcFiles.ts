import type { Editor } from '#features/editor/application';
import {
  addReference,
  readIfcProject,
  readIfcReference,
  removePartialReference,
} from '#features/ifc/application';
import {
  parseProjectFile,
  serializeProjectFile,
  type Document,
  type Id,
  type IfcImportReport,
} from '#features/model/domain';
import type { FileConverter, FileEntry } from '#shared/application/ports';
import { scaleProgress } from '#shared/domain/job';
import { getUnitSystem } from '#shared/domain/units';
import { createStartingDocument, type StartingPoint } from './createStartingDocument';
import type { ProjectTaskContext } from './ProjectServices';

const IFC_EXTENSION_PATTERN = /\.ifc(zip)?$/i;

/** The share of the progress that the worker takes. Loading its result takes the rest. */
const CONVERSION_PROGRESS = 0.7;

/** The content of an IFC file as a project that has no file yet. */
export interface IfcProjectDraft {
  readonly name: string;
  readonly document: Document;
  readonly report: IfcImportReport;
}

export interface AddedReference {
  readonly importId: Id;
  readonly fileName: string;
  readonly report: IfcImportReport;
}

export function isIfcFileName(fileName: string): boolean {
  return IFC_EXTENSION_PATTERN.test(fileName);
}

/** Writes nothing. The template supplies the types, materials and views that IFC lacks. */
export async function readIfcAsProject(
  file: FileEntry,
  { units, translate }: Pick<StartingPoint, 'units' | 'translate'>,
  fileConverter: FileConverter,
  context: ProjectTaskContext,
): Promise<IfcProjectDraft> {
  const { fileStore, jobRunner, createId } = context;
  const name = file.name.replace(IFC_EXTENSION_PATTERN, '').trim() || file.name;
  const templateId = getUnitSystem(units);
  const bytes = await fileStore.readBytes(file.path);
  const template = await jobRunner.run(
    scaleProgress(createStartingDocument({ templateId, name, units, translate }, context), 0, 0),
  );
  const templateText = await jobRunner.run(
    scaleProgress(serializeProjectFile({ document: template, revisionId: createId() }), 0, 0),
  );
  const { projectText, report } = await readIfcProject(
    fileConverter,
    bytes,
    { templateText },
    jobRunner.getConversionOptions(CONVERSION_PROGRESS),
  );
  const { document } = await jobRunner.run(
    scaleProgress(parseProjectFile(projectText), CONVERSION_PROGRESS, 1),
  );
  return { name, document, report };
}

/** Adds `file` to the open project as a reference: all of it, or nothing if the task ends early. */
export async function addIfcReference(
  file: FileEntry,
  editor: Editor,
  fileConverter: FileConverter,
  { fileStore, jobRunner, createId }: ProjectTaskContext,
): Promise<AddedReference> {
  const project = editor.store.getState().document;
  const bytes = await fileStore.readBytes(file.path);
  // The worker needs neither of the two largest tables.
  const document = {
    ...project,
    chunks: project.chunks.clear(),
    elements: project.elements.clear(),
  };
  const projectText = await jobRunner.run(
    scaleProgress(serializeProjectFile({ document, revisionId: createId() }), 0, 0),
  );
  const parameters = { projectText, fileName: file.name };
  const { entries, report } = await readIfcReference(
    fileConverter,
    bytes,
    parameters,
    jobRunner.getConversionOptions(CONVERSION_PROGRESS),
  );
  try {
    await jobRunner.run(scaleProgress(addReference(editor, entries), CONVERSION_PROGRESS, 1));
    // The import record is the first entry, because the others depend on it.
    return { importId: entries[0].record.id, fileName: file.name, report };
  } catch (error) {
    removePartialReference(editor, entries);
    throw error;
  }
}
