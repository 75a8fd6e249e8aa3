import Merge from 'lucide-react-native/icons/merge';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommandRunner } from '#features/editor';
import { listPhaseChoices } from '#features/elements/domain';
import { listPhases } from '#features/model/domain';
import { AppText, Button, Dialog, FieldRow, RowMenu, Select, type MenuItem } from '#shared/ui';
import { createPhase, mergePhase, swapPhases, updateView } from '../../application';
import { useEditedModel } from '../../hooks/useEditedModel';
import { OrderButtons } from '../fields/OrderButtons';
import { RecordNameField } from '../fields/RecordNameField';
import type { ViewDialogProps } from '../ViewDialogProps';

export function PhasesDialog({ editor, viewId, onClose }: ViewDialogProps): React.JSX.Element {
  const { t } = useTranslation('phases');
  const model = useEditedModel(editor);
  const { runCommand } = useCommandRunner(editor);
  const phases = listPhases(model);

  function listMergeItems(index: number): MenuItem[] {
    return phases
      .filter((_phase, otherIndex) => Math.abs(otherIndex - index) === 1)
      .map(({ id, name }) => ({
        label: t('phases.merge', { name }),
        icon: Merge,
        isDestructive: true,
        onPress: () => runCommand(mergePhase({ phaseId: phases[index].id, targetId: id })),
      }));
  }

  return (
    <Dialog
      title={t('phase', { count: 2 })}
      onClose={onClose}
      actions={
        <>
          <Button
            label={t('phases.add')}
            icon={Plus}
            onPress={() =>
              runCommand(createPhase(t('phases.defaultName', { number: phases.length + 1 })))
            }
          />
          <Button label={t('common:actions.done')} variant="primary" onPress={onClose} />
        </>
      }
    >
      <FieldRow variant="dialog" label={t('phases.ofView')}>
        <Select
          label={t('phases.ofView')}
          choices={listPhaseChoices(model)}
          value={model.getRecord('views', viewId).phaseId}
          onChange={phaseId => runCommand(updateView(viewId, { phaseId }))}
        />
      </FieldRow>
      <AppText tone="mutedForeground">{t('phases.description')}</AppText>
      <View className="gap-2">
        {phases.map((phase, index) => (
          <View key={phase.id} className="flex-row">
            <View className="flex-1">
              <RecordNameField editor={editor} record={phase} />
            </View>
            <OrderButtons
              name={phase.name}
              index={index}
              count={phases.length}
              onSwap={otherIndex => runCommand(swapPhases(phase.id, phases[otherIndex].id))}
            />
            {phases.length > 1 && <RowMenu rowName={phase.name} items={listMergeItems(index)} />}
          </View>
        ))}
      </View>
    </Dialog>
  );
}
