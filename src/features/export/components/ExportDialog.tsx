import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Editor } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import { Button, Dialog, ProgressBar } from '#shared/ui';
import { useExportDialog, type ExportDialogModel } from '../hooks/useExportDialog';
import { ExportPreview } from './ExportPreview';
import { ExportScopeFields } from './ExportScopeFields';
import { ExportSettingsFields } from './ExportSettingsFields';
import { IfcScopeFields } from './IfcScopeFields';
import { IfcSummary } from './IfcSummary';

function ExportActions({ model }: { model: ExportDialogModel }): React.JSX.Element {
  const { t } = useTranslation('fileExport');
  if (model.exportProgress !== undefined) {
    return (
      <>
        <View className="flex-1 justify-center pr-2">
          <ProgressBar label={t('writing')} progress={model.exportProgress} />
        </View>
        <Button label={t('common:actions.cancel')} onPress={model.cancelExport} />
      </>
    );
  }
  return (
    <>
      <Button
        icon={Download}
        label={t('common:actions.save')}
        isDisabled={!model.canExport}
        onPress={() => model.exportFile('saveFile')}
      />
      <Button
        variant="primary"
        icon={Share}
        label={t('share')}
        isDisabled={!model.canExport}
        onPress={() => model.exportFile('shareFile')}
      />
    </>
  );
}

interface ExportDialogProps {
  editor: Editor;
  /** The open view, schedule or sheet. */
  viewId: Id;
  onClose: () => void;
}

export function ExportDialog({ editor, viewId, onClose }: ExportDialogProps): React.JSX.Element {
  const { t } = useTranslation('fileExport');
  const model = useExportDialog(editor, viewId, onClose);
  const isIfc = model.format === 'ifc';
  const actions =
    model.preview.status === 'drawing' && model.exportProgress === undefined ? (
      <Button label={t('common:actions.cancel')} onPress={onClose} />
    ) : (
      <ExportActions model={model} />
    );
  return (
    <Dialog isWide title={t('title')} actions={actions} onClose={onClose}>
      <View className="gap-5 sm:flex-row">
        <View className="sm:flex-1">
          {isIfc ? <IfcSummary counts={model.ifc.counts} /> : <ExportPreview model={model} />}
        </View>
        <View className="gap-4 sm:flex-1">
          <ExportSettingsFields model={model} />
          {isIfc ? <IfcScopeFields ifc={model.ifc} /> : <ExportScopeFields scope={model.scope} />}
        </View>
      </View>
    </Dialog>
  );
}
