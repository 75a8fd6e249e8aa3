import { readIfcProject, readIfcReference, type IfcResult } from '#features/ifc/application';
import {
  parseProjectFile,
  serializeProjectFile,
  type Document,
  type IfcImportReport,
} from '#features/model/domain';
import type { FileConverter, FileEntry } from '#shared/application/ports';
import { createStartingDocument, type StartingPoint } from './createStartingDocument';
import type { ProjectTaskContext } from './ProjectServices';

const IFC_EXTENSION_PATTERN = /\.ifc(zip)?$/i;

/** The content of an IFC file as a project that has no file yet. */
export interface IfcProjectDraft {
  readonly name: string;
  readonly document: Document;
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
  const templateId = units === 'ft-in' ? 'imperial' : 'metric';
  const bytes = await fileStore.readBytes(file.path);
  const template = await jobRunner.run(
    createStartingDocument({ templateId, name, units, translate }, context),
  );
  const templateText = await jobRunner.run(
    serializeProjectFile({ document: template, revisionId: createId() }),
  );
  const { projectText, report } = await readIfcProject(
    fileConverter,
    bytes,
    { templateText },
    jobRunner.getConversionOptions(),
  );
  const { document } = await jobRunner.run(parseProjectFile(projectText));
  return { name, document, report };
}

/** Returns the records that add `file` to `project` as a reference. */
export async function readIfcAsReference(
  file: FileEntry,
  project: Document,
  fileConverter: FileConverter,
  { fileStore, jobRunner, createId }: ProjectTaskContext,
): Promise<IfcResult<'readIfcReference'>> {
  const bytes = await fileStore.readBytes(file.path);
  // The worker needs neither of the two largest tables.
  const document = {
    ...project,
    chunks: project.chunks.clear(),
    elements: project.elements.clear(),
  };
  const projectText = await jobRunner.run(
    serializeProjectFile({ document, revisionId: createId() }),
  );
  const parameters = { projectText, fileName: file.name };
  return readIfcReference(fileConverter, bytes, parameters, jobRunner.getConversionOptions());
}
