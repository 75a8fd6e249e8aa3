import { useProperties } from '../../hooks/useProperties';
import { WarningList } from '../properties/WarningList';

/** The warnings of the selection, or of the element that the tool is about to create. */
export function CanvasWarnings(): React.JSX.Element {
  const { subject, subjectKey } = useProperties();
  return <WarningList key={subjectKey} subject={subject} />;
}
