import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StylePicker } from '#features/annotations';
import { ANNOTATION_STYLE_PARAMETER } from '#features/annotations/domain';
import { TypePicker } from '#features/families';
import { PARAMETER_GROUPS } from '#features/model/domain';
import { UnderlayGraphics } from '#features/underlays';
import { isUnderlayShown } from '#features/underlays/domain';
import { groupBy } from '#shared/domain/collections';
import { SectionLabel } from '#shared/ui';
import { getActiveViewId, openLibrary } from '../../application';
import type { PropertiesViewModel } from '../../hooks/useProperties';
import { useWorkspace, useWorkspaceState } from '../../hooks/WorkspaceContext';
import { IfcProperties } from './IfcProperties';
import { ParameterField } from './ParameterField';
import { UnderlayActions } from './UnderlayActions';
import { ViewUnderlays } from './ViewUnderlays';
import { WarningList } from './WarningList';

export function PropertiesForm({
  properties,
}: {
  properties: PropertiesViewModel;
}): React.JSX.Element {
  const { t } = useTranslation('model');
  const { editor, store } = useWorkspace();
  const view = editor.model.getRecord('views', useWorkspaceState(getActiveViewId));
  const { underlay } = properties;
  const rows = properties
    .listRows()
    .filter(row => row.parameter.key !== ANNOTATION_STYLE_PARAMETER.key);
  const rowsByGroup = groupBy(rows, row => row.parameter.group);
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
      <WarningList warnings={properties.warnings} />
      {PARAMETER_GROUPS.filter(group => rowsByGroup.has(group)).map(group => (
        <View key={group} className="gap-1">
          <View className="pb-1">
            <SectionLabel>{t(`parameterGroups.${group}`)}</SectionLabel>
          </View>
          {rowsByGroup.get(group)?.map(row => (
            <ParameterField
              key={row.parameter.key}
              row={row}
              onCommit={value => properties.setValue(row.parameter.key, value)}
            />
          ))}
        </View>
      ))}
      {underlay && <UnderlayGraphics editor={editor} underlay={underlay} view={view} />}
      {properties.singleEntry && <IfcProperties entry={properties.singleEntry} />}
    </View>
  );
}
