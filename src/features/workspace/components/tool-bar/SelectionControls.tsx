import { ScrollView } from 'react-native';
import { IconButton } from '#shared/ui';
import { useSelectionActions } from '../../hooks/useSelectionActions';
import { TOOL_ICONS } from '../icons/toolIcons';
import { ToolModeControl } from './ToolControls';

export function SelectionControls(): React.JSX.Element {
  const actions = useSelectionActions();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <ToolModeControl />
      {actions.map(action => (
        <IconButton
          key={action.id}
          label={action.label}
          icon={TOOL_ICONS[action.id]}
          onPress={action.activate}
        />
      ))}
    </ScrollView>
  );
}
