import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import FileUp from 'lucide-react-native/icons/file-up';
import ImageIcon from 'lucide-react-native/icons/image';
import { useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TaskProgressDialog, useUnderlaySource } from '#features/projects';
import {
  CadImportFields,
  ImportPreview,
  useDrawingUnit,
  type CadImport,
} from '#features/underlays';
import {
  insertCadUnderlay,
  insertPhotoUnderlay,
  type PlanPhoto,
} from '#features/underlays/application';
import { formatImageUri } from '#shared/domain/display-list';
import {
  AppText,
  Button,
  Dialog,
  DialogActions,
  EmptyState,
  FieldRow,
  Select,
  useUnitFormat,
} from '#shared/ui';
import { useUnderlayPlacement, type UnderlayPlacement } from '../../hooks/useUnderlayPlacement';
import { useWorkspace } from '../../hooks/WorkspaceContext';

interface StepProps {
  onClose: () => void;
}

export function ImportUnderlayDialog({ onClose }: StepProps): React.JSX.Element {
  const { t } = useTranslation('underlays');
  const { cadImport, photo, taskProgress, pickDrawing, pickPhoto } = useUnderlaySource();
  if (cadImport) {
    return <DrawingStep cadImport={cadImport} onClose={onClose} />;
  }
  if (photo) {
    return <PhotoStep photo={photo} onClose={onClose} />;
  }
  return (
    <Dialog title={t('import.title')} onClose={onClose}>
      <EmptyState
        icon={DraftingCompass}
        title={t('import.heading')}
        description={t('import.description')}
        actions={
          <View className="gap-2">
            <Button
              variant="primary"
              label={t('import.chooseDrawing')}
              icon={FileUp}
              onPress={pickDrawing}
            />
            <Button label={t('import.choosePhoto')} icon={ImageIcon} onPress={pickPhoto} />
          </View>
        }
      />
      {taskProgress && <TaskProgressDialog {...taskProgress} />}
    </Dialog>
  );
}

function DrawingStep({
  cadImport,
  onClose,
}: StepProps & { cadImport: CadImport }): React.JSX.Element {
  const { drawing, fileName } = cadImport;
  const placement = useUnderlayPlacement();
  const unit = useDrawingUnit(cadImport, useUnitFormat().units);
  const target = { fileName, levelId: placement.levelId, mmPerUnit: unit.mmPerUnit };
  return (
    <ConfirmationDialog
      title={fileName}
      onSubmit={() => placement.placeUnderlay(insertCadUnderlay(drawing, target))}
      onClose={onClose}
    >
      <CadImportFields cadImport={cadImport} unit={unit}>
        <LevelField {...placement} />
      </CadImportFields>
    </ConfirmationDialog>
  );
}

function PhotoStep({ photo, onClose }: StepProps & { photo: PlanPhoto }): React.JSX.Element {
  const { t } = useTranslation('underlays');
  const { tools } = useWorkspace();
  const placement = useUnderlayPlacement();
  const uri = useMemo(() => formatImageUri(photo.base64Chunks.join('')), [photo]);
  const target = { fileName: t('import.photoName'), levelId: placement.levelId };

  function placePhoto(): void {
    placement.placeUnderlay(insertPhotoUnderlay(photo, target), () => {
      tools.activateTool('calibrate');
    });
  }

  return (
    <ConfirmationDialog title={target.fileName} onSubmit={placePhoto} onClose={onClose}>
      <ImportPreview uri={uri} />
      <LevelField {...placement} />
      <AppText tone="mutedForeground">{t('import.photoNote')}</AppText>
    </ConfirmationDialog>
  );
}

function ConfirmationDialog({
  title,
  onSubmit,
  onClose,
  children,
}: PropsWithChildren<StepProps & { title: string; onSubmit: () => void }>): React.JSX.Element {
  const { t } = useTranslation('underlays');
  return (
    <Dialog
      isWide
      title={title}
      onClose={onClose}
      actions={<DialogActions label={t('import.submit')} onPress={onSubmit} onCancel={onClose} />}
    >
      {children}
    </Dialog>
  );
}

function LevelField({ levelId, levelChoices, setLevelId }: UnderlayPlacement): React.JSX.Element {
  const { t } = useTranslation('elements');
  const label = t('parameters.level');
  return (
    <FieldRow variant="stacked" label={label}>
      <Select label={label} choices={levelChoices} value={levelId} onChange={setLevelId} />
    </FieldRow>
  );
}
