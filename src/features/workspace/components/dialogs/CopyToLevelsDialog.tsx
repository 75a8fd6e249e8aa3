import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommandRunner } from '#features/editor';
import { copyToLevels } from '#features/editor/application';
import { listLevels, type Id } from '#features/model/domain';
import { toggleIds } from '#features/tools/domain';
import { formatLengthWithSymbol } from '#shared/domain/units';
import { AppText, Button, Dialog, showToast, SwitchRow, useUnitFormat } from '#shared/ui';
import { useWorkspace } from '../../hooks/WorkspaceContext';

interface CopyToLevelsDialogProps {
  ids: readonly Id[];
  onClose: () => void;
}

export function CopyToLevelsDialog({ ids, onClose }: CopyToLevelsDialogProps): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const { editor } = useWorkspace();
  const { commitField } = useCommandRunner(editor);
  const format = useUnitFormat();
  const [levelIds, setLevelIds] = useState<readonly Id[]>([]);
  const [errorMessage, setErrorMessage] = useState<string>();
  const confirmationRef = useRef<string>(undefined);

  // An earlier toast would go to the dialog's own host, and disappear with it.
  useEffect(
    () => () => {
      if (confirmationRef.current) {
        showToast(confirmationRef.current);
      }
    },
    [],
  );

  const levels = listLevels(editor.model);
  const elementLevelIds = new Set(ids.map(id => editor.model.findRecord('elements', id)?.levelId));
  const sourceLevel = levels.find(level => elementLevelIds.has(level.id));
  const targetLevels = levels.filter(level => level !== sourceLevel).reverse();

  function copyElements(): void {
    const chosenIds = levels.map(level => level.id).filter(id => levelIds.includes(id));
    const message = commitField(copyToLevels(ids, chosenIds), () => {
      confirmationRef.current = t('selectionBar.copiedToLevels', { count: chosenIds.length });
      onClose();
    });
    setErrorMessage(message);
  }

  function renderRow(id: Id): React.JSX.Element {
    const { name, elevation } = editor.model.getRecord('levels', id);
    return (
      <SwitchRow
        label={name}
        description={formatLengthWithSymbol(elevation, format)}
        isOn={levelIds.includes(id)}
        onChange={() => setLevelIds(toggleIds(levelIds, [id]))}
      />
    );
  }

  return (
    <Dialog
      title={t('tools:names.copyToLevels')}
      onClose={onClose}
      rows={{ keys: targetLevels.map(level => level.id), renderRow }}
      actions={
        <>
          {errorMessage !== undefined && (
            <AppText role="alert" tone="error" className="w-full">
              {errorMessage}
            </AppText>
          )}
          <Button
            label={t('tools:names.selectAll')}
            onPress={() => setLevelIds(targetLevels.map(level => level.id))}
          />
          <Button
            variant="primary"
            label={t('tools:names.copy')}
            isDisabled={levelIds.length === 0}
            onPress={copyElements}
          />
        </>
      }
    >
      {targetLevels.length === 0 && (
        <AppText tone="mutedForeground">{t('selectionBar.noOtherLevels')}</AppText>
      )}
    </Dialog>
  );
}
