import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useCallback, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, FloatingCard, Icon, ProgressBar, useIsCompactLayout } from '#shared/ui';
import { drawLiveOutline } from '../domain';
import type { CaptureProgress } from '../hooks/useCaptureProgress';
import { useItemGroups } from '../hooks/useItemGroups';
import { ScanFooter } from './ScanFooter';
import { ScanPicture } from './ScanPicture';

const OUTLINE_PADDING = 10;

const GUIDANCE_ICONS = {
  hint: { icon: ScanLine, tone: 'link' },
  warning: { icon: CircleAlert, tone: 'snap' },
  success: { icon: CircleCheck, tone: 'link' },
} as const;

interface CapturePanelProps {
  LiveView: ComponentType;
  progress: CaptureProgress;
  isCapturing: boolean;
  /** The buttons. */
  children: ReactNode;
}

/** The camera image, with guidance and the outline of what has been captured. */
export function CapturePanel({
  LiveView,
  progress: { plan, coverage, guidance },
  isCapturing,
  children,
}: CapturePanelProps): React.JSX.Element {
  const { t } = useTranslation('roomScan');
  const isCompact = useIsCompactLayout();
  const groups = useItemGroups(plan);
  const drawPlan = useCallback(
    (mmPerPoint: number) => drawLiveOutline(plan, coverage.openEnds, mmPerPoint),
    [plan, coverage],
  );
  return (
    <>
      <View className="mx-5 flex-1 overflow-hidden rounded-card bg-scrim">
        <View accessible role="img" aria-label={t('liveView')} className="flex-1">
          <LiveView />
        </View>
        <View className="absolute inset-x-3 top-3 items-center">
          <FloatingCard className="max-w-full flex-row items-center gap-3 px-4 py-3">
            <Icon {...GUIDANCE_ICONS[guidance.kind]} />
            <AppText aria-live="polite" variant="label" className="shrink">
              {t(`guidance.${guidance.name}`)}
            </AppText>
          </FloatingCard>
        </View>
        {plan.items.length > 0 && (
          <FloatingCard
            className={`absolute bottom-3 left-3 max-h-[55%] ${isCompact ? 'h-36 w-40' : 'h-56 w-64'}`}
          >
            <ScanPicture plan={plan} padding={OUTLINE_PADDING} drawPlan={drawPlan} />
          </FloatingCard>
        )}
      </View>
      <ScanFooter actions={children}>
        {isCapturing && (
          <View className="gap-1.5">
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <AppText variant="captionStrong">{t('coverage')}</AppText>
              <AppText variant="caption" tone="mutedForeground">
                {groups.map(group => group.title).join(' · ')}
              </AppText>
            </View>
            <ProgressBar label={t('coverage')} progress={coverage.closure} />
          </View>
        )}
      </ScanFooter>
    </>
  );
}
