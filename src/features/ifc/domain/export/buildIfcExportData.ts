import { getLatestPhaseId, listLevels, type ModelReader } from '#features/model/domain';
import { groupBy } from '#shared/domain/collections';
import { WORLD_FRAME } from '#shared/domain/geometry';
import { mapJobs, runInBatches, scaleProgress, type Job } from '#shared/domain/job';
import { describeContainer } from './describeContainer';
import { isExported, selectExportScope, type IfcExportScope } from './exportScope';
import type { IfcExportData } from './IfcExportData';
import { ProductCollector, type ExportedContent } from './ProductCollector';

/** The derived values of an element take about 25 kB, and stay cached until the project closes. */
const MAXIMUM_CACHED_ELEMENT_COUNT = 10_000;

export function* buildIfcExportData(
  source: ModelReader,
  scope: IfcExportScope,
): Job<IfcExportData> {
  const model = selectExportScope(source, scope);
  const content = yield* collectContent(model, scope);
  const { id, name, northAngle, location, originOffset, ifcSource } = model.getProject();
  const containers = ifcSource?.containers ?? [];
  const [project, site, building] = ['IfcProject', 'IfcSite', 'IfcBuilding'].map(ifcClass =>
    containers.find(({ className }) => className === ifcClass),
  );
  return {
    project: { ...describeContainer('project', name, project), id, northAngle, location },
    site: describeContainer('site', site?.name ?? name, site),
    building: describeContainer('building', building?.name ?? name, building),
    phaseName: scope.phaseId ? model.getRecord('phases', scope.phaseId).name : undefined,
    origin: originOffset ?? WORLD_FRAME.origin,
    storeys: listLevels(model).map(level => ({
      ...describeContainer(
        level.id,
        level.name,
        containers.find(({ levelId }) => levelId === level.id),
      ),
      elevation: level.elevation,
    })),
    grids: model.listRecords('grids'),
    materials: model.listRecords('materials'),
    ...content,
  };
}

/** Reads each level of a large model through a temporary cache, which is freed after that level. */
function* collectContent(model: ModelReader, scope: IfcExportScope): Job<ExportedContent> {
  const collector = new ProductCollector(scope.phaseId ?? getLatestPhaseId(model));
  const elements = model.listRecords('elements');
  const isLarge = elements.length > MAXIMUM_CACHED_ELEMENT_COUNT;
  const elementsByLevel = groupBy(elements, element => element.levelId);
  yield* mapJobs(Array.from(elementsByLevel.values()), levelElements => {
    const reader = isLarge ? model.createTemporaryReader() : model;
    return runInBatches(
      levelElements,
      element => {
        if (isExported(reader, element, scope)) {
          collector.addElement(reader, element);
        }
      },
      1,
    );
  });
  return yield* scaleProgress(collector.assembleContent(elements), 1, 1);
}
