import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Editor } from '#features/editor/application';
import { Button, Dialog, SegmentedControl } from '#shared/ui';
import { useLevelEditor } from '../hooks/useLevelEditor';
import { GridEditor } from './GridEditor';
import { LevelEditor, LevelEditorRow } from './LevelEditor';

interface DatumEditorDialogProps {
  editor: Editor;
  onClose: () => void;
}

/** The level and grid editor. Each edit is applied at once, as one undo step. */
export function DatumEditorDialog({ editor, onClose }: DatumEditorDialogProps): React.JSX.Element {
  const { t } = useTranslation('datums');
  const [tab, setTab] = useState<'levels' | 'grids'>('levels');
  const levelModel = useLevelEditor(editor);
  return (
    <Dialog
      isWide
      title={t('editor.title')}
      onClose={onClose}
      rows={{
        keys: tab === 'levels' ? levelModel.levelIds : [],
        renderRow: levelId => <LevelEditorRow row={levelModel.createLevelRow(levelId)} />,
      }}
      actions={<Button variant="primary" label={t('common:actions.done')} onPress={onClose} />}
    >
      <SegmentedControl
        label={t('editor.title')}
        choices={[
          { value: 'levels', label: t('level', { count: 2 }) },
          { value: 'grids', label: t('grid', { count: 2 }) },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'levels' ? (
        <LevelEditor model={levelModel} />
      ) : (
        <>
          <GridEditor editor={editor} direction="vertical" />
          <GridEditor editor={editor} direction="horizontal" />
        </>
      )}
    </Dialog>
  );
}
