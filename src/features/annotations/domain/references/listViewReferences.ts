import { getElementDefinition } from '#features/elements/domain';
import type { Element, Id, ModelReader, Reference } from '#features/model/domain';
import { isPlanView } from '#features/views/domain';
import { getPathCurves } from '#shared/domain/geometry';
import type { Curve, PathVertex } from '#shared/domain/geometry';
import type { AnnotationContext } from '../AnnotationContext';
import { findShownElement } from './findShownElement';
import { listSectionReferences, projectPlanReferences } from './listSectionReferences';
import { getStructuralFaces } from './wallLines';

/** A datum crosses the whole of a section. */
const DATUM_EXTENT_MM = 1_000_000;

/** Returns the lines of a record that an annotation can refer to, in view coordinates. */
export function listViewReferences(context: AnnotationContext, recordId: Id): Reference[] {
  const { model, view } = context;
  const entry = model.locateRecord(recordId);
  switch (entry?.table) {
    case 'elements': {
      if (!findShownElement(context, recordId)) {
        return [];
      }
      const references = listPlanReferences(entry.record, model);
      return isPlanView(view)
        ? references
        : listSectionReferences(model, view, entry.record, references);
    }
    case 'grids':
    case 'referencePlanes': {
      const references = [
        createDatumReference({ start: entry.record.start, end: entry.record.end }),
      ];
      return isPlanView(view)
        ? references
        : projectPlanReferences(references, view, {
            minZ: -DATUM_EXTENT_MM,
            maxZ: DATUM_EXTENT_MM,
          });
    }
    case 'levels': {
      const [start, end] = [-DATUM_EXTENT_MM, DATUM_EXTENT_MM].map(x => ({
        x,
        y: entry.record.elevation,
      }));
      return isPlanView(view) ? [] : [createDatumReference({ start, end })];
    }
    case 'annotations':
      return entry.record.kind === 'detailLine' && entry.record.viewId === view.id
        ? [createDetailLineReference(entry.record.geometry)]
        : [];
    default:
      return [];
  }
}

function listPlanReferences(element: Element, model: ModelReader): Reference[] {
  const references = getElementDefinition(element.category).getReferences?.(element, model) ?? [];
  return element.category === 'wall'
    ? [...references, ...getStructuralFaces(element, model)]
    : references;
}

function createDatumReference(curve: Curve): Reference {
  return { feature: 'line', kind: 'datum', curve };
}

function createDetailLineReference(geometry: readonly PathVertex[]): Reference {
  return { feature: 'baseLine', kind: 'baseLine', curve: getPathCurves(geometry)[0] };
}
