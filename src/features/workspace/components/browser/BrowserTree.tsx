import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, SectionList, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { listLevelsByOrder } from '#features/datums/domain';
import {
  isUnderlay,
  type Level,
  type RecordOf,
  type View as ViewRecord,
} from '#features/model/domain';
import { groupBy } from '#shared/domain/collections';
import { AppText, Icon, IconButton } from '#shared/ui';
import { usePageGroups, type Page } from '../../hooks/usePageGroups';
import { useViewGroups } from '../../hooks/useViewGroups';
import { useWorkspace } from '../../hooks/WorkspaceContext';
import type { PageKind } from '../pages/PageKind';
import { ImportRow } from './ImportRow';
import { LevelRow } from './LevelRow';
import { PageRow } from './PageRow';
import { ViewRow } from './ViewRow';

type BrowserItem = ViewRecord | Page | Level | RecordOf<'imports'>;

/** The count that selects the plural form of a heading in each of the app's languages. */
const PLURAL_COUNT = 2;
const MINIMUM_ROW_HEIGHT = 44;

export function BrowserTree(): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const { editor, store } = useWorkspace();
  const { height } = useWindowDimensions();
  const [isCollapsedByKey, setIsCollapsedByKey] = useState<Record<string, boolean>>({});
  const imports = Array.from(useStore(editor.store, state => state.document.imports).values());
  const groups = [
    ...useViewGroups().map(({ kind, views }) => ({ key: `viewKinds.${kind}`, data: views })),
    ...usePageGroups().map(({ pageKind, pages }) => ({
      key: pageKind.labelKey,
      data: pages,
      pageKind,
    })),
    { key: 'datums:level', data: listLevelsByOrder(editor.model) },
    ...Array.from(
      groupBy(imports, record => (isUnderlay(record) ? 'underlays:name' : 'meshes:reference.name')),
      ([key, data]) => ({ key, data }),
    ),
  ];

  return (
    <SectionList<BrowserItem, { key: string; pageKind?: PageKind }>
      sections={groups.map(group => (isCollapsedByKey[group.key] ? { ...group, data: [] } : group))}
      initialNumToRender={Math.ceil(height / MINIMUM_ROW_HEIGHT)}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      renderItem={renderRow}
      renderSectionHeader={({ section: { key, pageKind } }) => (
        <View className="flex-row">
          <Pressable
            role="button"
            aria-expanded={!isCollapsedByKey[key]}
            onPress={() =>
              setIsCollapsedByKey({ ...isCollapsedByKey, [key]: !isCollapsedByKey[key] })
            }
            className="min-h-11 flex-1 flex-row items-center gap-1.5 px-3 active:opacity-60"
          >
            <AppText variant="overline" tone="mutedForeground">
              {t(key, { count: PLURAL_COUNT })}
            </AppText>
            <Icon
              icon={isCollapsedByKey[key] ? ChevronRight : ChevronDown}
              tone="mutedForeground"
              size={16}
            />
          </Pressable>
          {pageKind && (
            <IconButton
              label={t(pageKind.addLabelKey)}
              icon={Plus}
              tone="link"
              onPress={() =>
                store.setState({ dialog: { type: 'createPage', table: pageKind.table } })
              }
            />
          )}
        </View>
      )}
    />
  );
}

function renderRow({ item }: { item: BrowserItem }): React.JSX.Element {
  if ('pageKind' in item) {
    return <PageRow page={item} />;
  }
  if ('fileName' in item) {
    return <ImportRow record={item} />;
  }
  return 'kind' in item ? <ViewRow view={item} /> : <LevelRow level={item} />;
}
