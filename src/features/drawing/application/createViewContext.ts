import type { ViewContext } from '#features/views/domain';
import { convertToModelPoint } from '../domain/picking/convertToModelPoint';
import type { ElementSource } from '../domain/picking/ElementSource';
import { getElementOutline, getGraphicsOutline } from '../domain/picking/getRecordOutline';
import { pickRecords } from '../domain/picking/pickRecords';
import { pickRecordsInBounds } from '../domain/picking/pickRecordsInBounds';
import { selectSnapCandidates } from '../domain/snapping/SnapEntry';
import type { LiveView } from './LiveView';

/** An underlay can be snapped to, but not picked. */
export function createViewContext(liveView: LiveView): ViewContext {
  const getSource = (): ElementSource => liveView.getLayers()[0];
  return {
    getView: () => liveView.getView(),
    getFrame: () => getSource().setup.projection.frame,
    convertToModelPoint: point => convertToModelPoint(getSource(), point),
    pickRecords: (point, toleranceMm) =>
      pickRecords(getSource(), liveView.getDatums().graphics, point, toleranceMm),
    pickRecordsInBounds: (bounds, mode) =>
      pickRecordsInBounds(getSource(), liveView.getDatums().graphics, bounds, mode),
    getSnapCandidates: bounds => {
      const entryLists = liveView.getLayers().flatMap(layer => layer.listSnapEntries(bounds));
      return selectSnapCandidates([...entryLists, liveView.getDatums().snapEntries], bounds);
    },
    getRecordOutline: recordId => {
      const source = getSource();
      return source.model.findRecord('elements', recordId)
        ? getElementOutline(source.getViewElement(recordId))
        : getGraphicsOutline(liveView.getDatums().graphics, recordId);
    },
  };
}
