import Box from 'lucide-react-native/icons/box';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import TriangleAlert from 'lucide-react-native/icons/triangle-exclamation-point';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Badge, Card, Icon, SectionLabel, useUnitFormat } from '#shared/ui';
import { describeImportReport, type ReportSection } from '../application';
import type { IfcImportReport } from '#features/model/domain';

const OUTCOME_STYLES = {
  editable: { icon: PencilRuler, tone: 'link', badgeVariant: 'accent' },
  mesh: { icon: Box, tone: 'mutedForeground', badgeVariant: 'neutral' },
  unread: { icon: TriangleAlert, tone: 'error', badgeVariant: 'error' },
} as const;

export function ImportReport({ report }: { report: IfcImportReport }): React.JSX.Element {
  const { t } = useTranslation('ifcFiles');
  const { sections, notes } = describeImportReport(report, t, useUnitFormat());
  return (
    <View className="gap-2">
      <SectionLabel>{t('report.title')}</SectionLabel>
      {notes.map(note => (
        <AppText key={note} tone="mutedForeground">
          {note}
        </AppText>
      ))}
      {sections.map(section => (
        <OutcomeCard key={section.outcome} {...section} />
      ))}
    </View>
  );
}

function OutcomeCard({ outcome, title, count, groups }: ReportSection): React.JSX.Element {
  const { icon, tone, badgeVariant } = OUTCOME_STYLES[outcome];
  return (
    <Card className="flex-row gap-3 p-4">
      <Icon icon={icon} tone={tone} />
      <View className="flex-1 gap-2">
        <View className="flex-row gap-3">
          <AppText variant="strong" className="flex-1">
            {title}
          </AppText>
          <Badge label={String(count)} variant={badgeVariant} />
        </View>
        {groups.map(({ reason, classCounts }) => (
          <View key={reason ?? outcome} className="gap-0.5">
            <AppText>{classCounts}</AppText>
            {reason !== undefined && (
              <AppText variant="caption" tone="mutedForeground">
                {reason}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}
