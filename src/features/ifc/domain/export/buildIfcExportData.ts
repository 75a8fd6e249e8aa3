import { getLatestPhaseId, listLevels, type ModelReader } from '#features/model/domain';
import { WORLD_FRAME } from '#shared/domain/geometry';
import { runInBatches, type Job } from '#shared/domain/job';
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
  const { id, name, northAngle, location, originOffset } = model.getProject();
  return {
    project: { id, name, northAngle, location },
    phaseName: scope.phaseId ? model.getRecord('phases', scope.phaseId).name : undefined,
    origin: originOffset ?? WORLD_FRAME.origin,
    storeys: listLevels(model).map(level => ({
      key: level.id,
      name: level.name,
      elevation: level.elevation,
    })),
    grids: model.listRecords('grids'),
    materials: model.listRecords('materials'),
    types: Array.from(collector.types.values()),
    bodies: collector.bodies,
    products: collector.products,
    connections: Array.from(collector.connections.values()),
  };
}
