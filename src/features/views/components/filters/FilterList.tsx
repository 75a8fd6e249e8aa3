import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useCommandRunner } from '#features/editor';
import type { Editor } from '#features/editor/application';
import type { Command, Id } from '#features/model/domain';
import { AppText, Button, Icon, IconButton, Menu } from '#shared/ui';
import { createFilter } from '../../application';
import { FILTER_COLOURS } from '../../domain';
import { OrderButtons } from '../fields/OrderButtons';
import { MatchCount } from './MatchCount';
import { ViewFilterDialog } from './ViewFilterDialog';

interface FilterListProps {
  editor: Editor;
  viewId: Id;
  filterIds: readonly Id[];
  /** Returns the command that stores the list in its view or template. */
  createUpdate: (filterIds: Id[]) => Command;
}

export function FilterList({
  editor,
  viewId,
  filterIds,
  createUpdate,
}: FilterListProps): React.JSX.Element {
  const { t } = useTranslation('phases');
  const { model } = editor;
  const { runCommand } = useCommandRunner(editor);
  const [editedId, setEditedId] = useState<Id>();
  const editedFilter = editedId === undefined ? undefined : model.findRecord('filters', editedId);
  const unusedFilters = model.listRecords('filters').filter(({ id }) => !filterIds.includes(id));

  function addNewFilter(): void {
    const colours = Object.values(FILTER_COLOURS);
    const colour = colours[filterIds.length % colours.length];
    runCommand(transaction => {
      const id = createFilter({ name: t('filters.new'), colour })(transaction);
      createUpdate([...filterIds, id])(transaction);
      return id;
    }, setEditedId);
  }

  function swapFilters(index: number, otherIndex: number): void {
    const ids = [...filterIds];
    [ids[index], ids[otherIndex]] = [ids[otherIndex], ids[index]];
    runCommand(createUpdate(ids));
  }

  return (
    <View className="gap-2">
      <AppText variant="caption" tone="mutedForeground">
        {t('filters.description')}
      </AppText>
      {filterIds.map((id, index) => {
        const filter = model.getRecord('filters', id);
        const { name, overrides } = filter;
        return (
          <View
            key={id}
            className="flex-row items-center rounded-control border border-border bg-background"
          >
            <Pressable
              role="button"
              aria-label={name}
              onPress={() => setEditedId(id)}
              className="min-h-11 flex-1 flex-row items-center gap-3 py-2 pl-3 active:opacity-60"
            >
              {overrides.hidden ? (
                <Icon icon={EyeOff} tone="mutedForeground" size={20} />
              ) : (
                <View
                  className="h-5 w-5 rounded-full"
                  style={{ backgroundColor: overrides.colour ?? undefined }}
                />
              )}
              <View className="flex-1">
                <AppText variant="label" numberOfLines={1}>
                  {name}
                </AppText>
                <MatchCount editor={editor} viewId={viewId} filter={filter} />
              </View>
            </Pressable>
            <OrderButtons
              name={name}
              index={index}
              count={filterIds.length}
              onSwap={otherIndex => swapFilters(index, otherIndex)}
            />
            <IconButton
              label={t('filters.remove', { name })}
              icon={X}
              tone="mutedForeground"
              onPress={() => runCommand(createUpdate(filterIds.filter(otherId => otherId !== id)))}
            />
          </View>
        );
      })}
      <View className="self-start">
        <Menu
          items={[
            { label: t('filters.new'), icon: Plus, onPress: addNewFilter },
            ...unusedFilters.map(({ id, name }) => ({
              label: name,
              onPress: () => runCommand(createUpdate([...filterIds, id])),
            })),
          ]}
          renderTrigger={openMenu => (
            <Button
              label={t('filters.add')}
              icon={Plus}
              onPress={unusedFilters.length > 0 ? openMenu : addNewFilter}
            />
          )}
        />
      </View>
      {editedFilter && (
        <ViewFilterDialog
          editor={editor}
          viewId={viewId}
          filter={editedFilter}
          onClose={() => setEditedId(undefined)}
        />
      )}
    </View>
  );
}
