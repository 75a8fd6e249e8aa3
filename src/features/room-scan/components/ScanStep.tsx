import CameraOff from 'lucide-react-native/icons/camera-off';
import Check from 'lucide-react-native/icons/check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Editor } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import type { HostedDepthScanner } from '#shared/services';
import { Button, useErrorToast } from '#shared/ui';
import type { CaptureSession } from '../application';
import type { ScanOptions, ScanPlan } from '../domain';
import { useCaptureProgress } from '../hooks/useCaptureProgress';
import { CapturePanel } from './CapturePanel';
import { ReviewPanel } from './ReviewPanel';
import { ScanMessage } from './ScanMessage';

export interface ScanStepProps {
  session: CaptureSession;
  scanner: HostedDepthScanner;
  editor: Editor;
  /** The level that is offered first. */
  levelId: Id;
  onPlace: (plan: ScanPlan, options: ScanOptions) => void;
}

export function ScanStep({
  session,
  scanner,
  ...reviewProps
}: ScanStepProps): React.JSX.Element | null {
  const { t } = useTranslation('roomScan');
  const showError = useErrorToast();
  const { step, lastScan } = useStore(session.store);
  const progress = useCaptureProgress(step);
  const returnToStart = (): void => session.returnToStart();

  switch (step.name) {
    case 'requestingPermission':
      return null;
    case 'permissionDenied':
      return (
        <ScanMessage
          icon={CameraOff}
          title={t('permission.title')}
          description={t('permission.description')}
        >
          <Button
            variant="primary"
            label={t('permission.openSettings')}
            onPress={() => session.openSystemSettings().catch(showError)}
          />
        </ScanMessage>
      );
    case 'ready':
      return (
        <CapturePanel LiveView={scanner.LiveView} progress={progress} isCapturing={false}>
          {lastScan && (
            <Button label={t('lastScan')} onPress={() => session.reviewScan(lastScan)} />
          )}
          <Button
            variant="primary"
            icon={ScanLine}
            label={t('start')}
            onPress={() => session.startCapture()}
          />
        </CapturePanel>
      );
    case 'scanning':
    case 'finishing':
      return (
        <CapturePanel LiveView={scanner.LiveView} progress={progress} isCapturing>
          <Button
            variant="primary"
            icon={Check}
            label={t('common:actions.done')}
            isDisabled={step.name === 'finishing' || !progress.coverage.isSufficient}
            onPress={() => session.finishCapture().catch(showError)}
          />
        </CapturePanel>
      );
    case 'interrupted': {
      const { cause, result } = step;
      return (
        <ScanMessage
          icon={CirclePause}
          title={t('interruption.title')}
          description={t('interruption.description', { cause: t(`interruption.${cause}`) })}
        >
          <Button label={t('scanAgain')} onPress={returnToStart} />
          {result && (
            <Button
              variant="primary"
              label={t('usePartial')}
              onPress={() => session.reviewScan(result)}
            />
          )}
        </ScanMessage>
      );
    }
    case 'reviewing':
      return <ReviewPanel {...reviewProps} plan={progress.plan} onScanAgain={returnToStart} />;
  }
}
