import type { Id } from '#features/model/domain';
import { findUnderlay, getUnderlayOutline } from '#features/underlays/domain';
import { isElementDimmed, type ViewContext, type ViewGraphic } from '#features/views/domain';
import type { Bounds2 } from '#shared/domain/geometry';
import { convertToModelPoint } from '../domain/picking/convertToModelPoint';
import { getBoundsAround, type ElementSource } from '../domain/picking/ElementSource';
import { getElementOutline, getGraphicsOutline } from '../domain/picking/getRecordOutline';
import { pickRecords } from '../domain/picking/pickRecords';
import { pickRecordsInBounds } from '../domain/picking/pickRecordsInBounds';
import { createSnapEntry, selectSnapCandidates } from '../domain/snapping/SnapEntry';
import type { LiveView } from './LiveView';

/** The plan of another level, shown as an underlay, can be snapped to, but not picked. */
export function createViewContext(liveView: LiveView): ViewContext {
  const getSource = (): ElementSource => liveView.getLayers()[0];
  const listGraphics = (bounds: Bounds2): ViewGraphic[] => [
    ...liveView.getDatums().graphics,
    ...liveView.getAnnotations().searchGraphics(bounds),
  ];
  const isSelectable = (id: Id): boolean => {
    const element = getSource().model.findRecord('elements', id);
    return !element || !isElementDimmed(liveView.getView(), element);
  };

  return {
    getView: () => liveView.getView(),
    getFrame: () => getSource().setup.projection.frame,
    convertToModelPoint: point => convertToModelPoint(getSource(), point),
    pickRecords: (point, toleranceMm) =>
      pickRecords(
        getSource(),
        listGraphics(getBoundsAround(point, toleranceMm)),
        point,
        toleranceMm,
      ).filter(isSelectable),
    pickRecordsInBounds: (bounds, mode) =>
      pickRecordsInBounds(getSource(), listGraphics(bounds), bounds, mode).filter(isSelectable),
    getSnapCandidates: bounds => {
      const entryLists = liveView.getLayers().flatMap(layer => layer.listSnapEntries(bounds));
      const detailEntries = liveView
        .getAnnotations()
        .searchGraphics(bounds)
        .flatMap(graphic => graphic.snapCandidates.map(createSnapEntry));
      return selectSnapCandidates(
        [...entryLists, detailEntries, liveView.getDatums().snapEntries],
        bounds,
      );
    },
    getRecordOutline: recordId => {
      const source = getSource();
      const underlay = findUnderlay(source.model, recordId);
      if (underlay) {
        return getUnderlayOutline(underlay, liveView.getView());
      }
      return source.model.findRecord('elements', recordId)
        ? getElementOutline(source.getViewElement(recordId))
        : getGraphicsOutline(
            [...liveView.getDatums().graphics, ...liveView.getAnnotations().getGraphics(recordId)],
            recordId,
          );
    },
  };
}
