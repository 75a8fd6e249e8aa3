import { View } from 'react-native';
import { StylePicker } from '#features/annotations';
import { ANNOTATION_STYLE_PARAMETER } from '#features/annotations/domain';
import { TypePicker } from '#features/families';
import { UnderlayGraphics } from '#features/underlays';
import { isUnderlayShown } from '#features/underlays/domain';
import { getActiveViewId, openLibrary } from '../../application';
import type { PropertiesViewModel } from '../../hooks/useProperties';
import { useWorkspace, useWorkspaceState } from '../../hooks/WorkspaceContext';
import { IfcProperties } from './IfcProperties';
import { ParameterGroups } from './ParameterGroups';
import { UnderlayActions } from './UnderlayActions';
import { ViewUnderlays } from './ViewUnderlays';
import { WarningList } from './WarningList';

export function PropertiesForm({
  properties,
}: {
  properties: PropertiesViewModel;
}): React.JSX.Element {
  const { editor, store } = useWorkspace();
  const view = editor.model.getRecord('views', useWorkspaceState(getActiveViewId));
  const { underlay } = properties;
  return (
    <View key={properties.subjectKey} className="gap-5">
      {properties.type && (
        <TypePicker
          editor={editor}
          {...properties.type}
          onChange={properties.setType}
          onOpenLibrary={typeId => openLibrary(store, typeId)}
        />
      )}
      {properties.annotationStyle && (
        <StylePicker
          editor={editor}
          {...properties.annotationStyle}
          onChange={styleId => properties.setValue(ANNOTATION_STYLE_PARAMETER.key, styleId)}
        />
      )}
      {underlay && isUnderlayShown(underlay, view) && <UnderlayActions underlay={underlay} />}
      {properties.subjectKey === view.id && <ViewUnderlays view={view} />}
      <WarningList subject={properties.subject} />
      <ParameterGroups properties={properties} />
      {underlay && <UnderlayGraphics editor={editor} underlay={underlay} view={view} />}
      {properties.singleEntry && <IfcProperties entry={properties.singleEntry} />}
    </View>
  );
}
