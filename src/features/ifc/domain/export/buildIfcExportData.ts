import { getLatestPhaseId, listLevels, type ModelReader } from '#features/model/domain';
import { WORLD_FRAME } from '#shared/domain/geometry';
import { runInBatches, type Job } from '#shared/domain/job';
import { describeContainer } from './describeContainer';
import { isExported, selectExportScope, type IfcExportScope } from './exportScope';
import type { IfcExportData } from './IfcExportData';
import { ProductCollector } from './ProductCollector';

export function* buildIfcExportData(
  source: ModelReader,
  scope: IfcExportScope,
): Job<IfcExportData> {
  const model = selectExportScope(source, scope);
  const collector = new ProductCollector(model, scope.phaseId ?? getLatestPhaseId(model));
  yield* runInBatches(
    model.listRecords('elements'),
    element => {
      if (isExported(model, element, scope)) {
        collector.addElement(element);
      }
    },
    1,
  );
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
    types: Array.from(collector.types.values()),
    bodies: collector.bodies,
    products: collector.listProducts(),
    connections: collector.listConnections(),
    omittedIds: Array.from(collector.omittedIds),
  };
}
