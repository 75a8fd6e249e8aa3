import isEqual from 'fast-deep-equal';
import type { CameraView, ModelRecord, RecordChange, TableName } from '#features/model/domain';

/** Tells whether two views differ only in settings that no element's mesh depends on. */
export function hasSameMeshSettings(a: CameraView, b: CameraView): boolean {
  const { id, kind, name, camera, aspectRatio, isFramingAutomatic, sun, shouldShowLevels } = b;
  return isEqual(
    { ...a, id, kind, name, camera, aspectRatio, isFramingAutomatic, sun, shouldShowLevels },
    b,
  );
}

export function isTextureMappingChanged({ table, before, after }: RecordChange): boolean {
  if (!before || !after) {
    return false;
  }
  return table === 'textures' || !isEqual(listMappingValues(before), listMappingValues(after));
}

function listMappingValues(record: ModelRecord): unknown[] {
  return 'textureId' in record
    ? [record.textureId, record.textureScale, record.textureRotation]
    : [];
}

/** Tells whether a change in `table` can restyle elements whose records and solids stay the same. */
export function isAppearanceTable(table: TableName, view: CameraView): boolean {
  const isReadByFilters = table === 'filters' || table === 'elementTypes';
  return (
    table === 'phases' ||
    table === 'designOptions' ||
    (isReadByFilters && view.filterIds.length > 0)
  );
}
