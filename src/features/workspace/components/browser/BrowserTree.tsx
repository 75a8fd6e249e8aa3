import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, SectionList } from 'react-native';
import { listLevelsByOrder } from '#features/datums/domain';
import type { Level, View } from '#features/model/domain';
import { AppText, Icon } from '#shared/ui';
import { useViewGroups } from '../../hooks/useViewGroups';
import { useWorkspace } from '../../hooks/WorkspaceContext';
import { LevelRow } from './LevelRow';
import { ViewRow } from './ViewRow';

/** The count that selects the plural form of a heading in each of the app's languages. */
const PLURAL_COUNT = 2;

export function BrowserTree(): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const { editor } = useWorkspace();
  const [isCollapsedByKey, setIsCollapsedByKey] = useState<Record<string, boolean>>({});
  const groups = [
    ...useViewGroups().map(({ kind, views }) => ({ key: `viewKinds.${kind}`, records: views })),
    { key: 'datums:level', records: listLevelsByOrder(editor.model) },
  ];

  return (
    <SectionList<View | Level, { key: string }>
      sections={groups.map(({ key, records }) => ({
        key,
        data: isCollapsedByKey[key] ? [] : records,
      }))}
      initialNumToRender={30}
      stickySectionHeadersEnabled={false}
      renderItem={({ item }) =>
        'kind' in item ? <ViewRow view={item} /> : <LevelRow level={item} />
      }
      renderSectionHeader={({ section: { key } }) => (
        <Pressable
          role="button"
          aria-expanded={!isCollapsedByKey[key]}
          onPress={() =>
            setIsCollapsedByKey({ ...isCollapsedByKey, [key]: !isCollapsedByKey[key] })
          }
          className="min-h-11 flex-row items-center justify-between px-3 active:opacity-60"
        >
          <AppText variant="overline" tone="mutedForeground">
            {t(key, { count: PLURAL_COUNT })}
          </AppText>
          <Icon
            icon={isCollapsedByKey[key] ? ChevronRight : ChevronDown}
            tone="mutedForeground"
            size={18}
          />
        </Pressable>
      )}
    />
  );
}
