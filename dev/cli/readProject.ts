import { parse } from 'node:path';
import { describeImportReport, readIfcProject, type ReportLine } from '#features/ifc/application';
import { loadProjectFile, type Model, type IfcImportReport } from '#features/model/domain';
import { isIfcFileName } from '#features/projects/application';
import { RECORD_DEFINITIONS } from '#features/projects/domain';
import { isCadFileName } from '#features/underlays/application';
import { completeJob } from '#shared/domain/job';
import { inProcessFileConverter } from '../../converter/inProcessFileConverter';
import { createMetricEditor } from '../samples/createMetricEditor';
import { createEnglishText } from './englishText';
import { placeCadFile } from './placeCadFile';
import { placeScanFile } from './placeScanFile';
import { readInputFile, serializeDocument } from './projectFiles';

interface InputProject {
  readonly model: Model;
  /** The import report, in English. */
  readonly reportLines: readonly string[];
}

/** Reads a .lintel, .dxf, .dwg, .ifc, .ifczip or RoomPlan .json file. */
export async function readProject(path: string): Promise<InputProject> {
  const bytes = readInputFile(path);
  const isScan = parse(path).ext.toLowerCase() === '.json';
  if (isScan || isCadFileName(path)) {
    const editor = createMetricEditor(parse(path).name);
    const reportLines = isScan
      ? placeScanFile(editor, bytes)
      : await placeCadFile(editor, bytes, parse(path).base);
    return {
      model: loadProjectText(serializeDocument(editor.store.getState().document)),
      reportLines,
    };
  }
  if (!isIfcFileName(path)) {
    return { model: loadProjectText(bytes.toString()), reportLines: [] };
  }
  const template = createMetricEditor(parse(path).name).store.getState().document;
  const { projectText, report } = await readIfcProject(inProcessFileConverter, bytes, {
    templateText: serializeDocument(template),
  });
  return { model: loadProjectText(projectText), reportLines: listReportLines(report) };
}

function listReportLines(report: IfcImportReport): string[] {
  const { text, format } = createEnglishText('mm');
  const { notes, sections } = describeImportReport(report, text.translate, format);
  const groupLines = sections.flatMap(({ title, groups }) =>
    groups.map(({ lines, reason = '' }) =>
      `${title}: ${lines.map(formatReportLine).join(', ')}. ${reason}`.trim(),
    ),
  );
  return [...notes, ...groupLines];
}

function loadProjectText(text: string): Model {
  return completeJob(loadProjectFile(text, RECORD_DEFINITIONS)).model;
}

function formatReportLine({ label, classNames, count }: ReportLine): string {
  return classNames ? `${label} (${count}: ${classNames})` : `${label} (${count})`;
}
