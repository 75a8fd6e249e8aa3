import type { EditableValue } from '../../domain';
import { applyTypedValue } from '../machines/applyTypedValue';
import type { RunningTool } from '../Tool';
import type { ToolHost } from '../ToolHost';

/** Adds a setting to the bar of `tool`, such as the count of an array. */
export function addBarValue(
  host: ToolHost,
  tool: RunningTool,
  getValue: () => Omit<EditableValue<void>, 'position'>,
): RunningTool {
  const getBarValue = (): EditableValue<void> => ({ ...getValue(), position: null });
  return {
    getPresentation: () => {
      const presentation = tool.getPresentation();
      return { ...presentation, values: [...(presentation.values ?? []), getBarValue()] };
    },
    sendEvent: event => {
      if (event.type === 'value' && event.key === getValue().key) {
        applyTypedValue(host, [getBarValue()], event);
      } else {
        tool.sendEvent(event);
      }
    },
  };
}
