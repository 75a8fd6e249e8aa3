import Box from 'lucide-react-native/icons/box';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import TriangleAlert from 'lucide-react-native/icons/triangle-exclamation-point';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Badge, Card, Icon, SectionLabel, useUnitFormat } from '#shared/ui';
import { describeImportReport, type ReportLine, type ReportSection } from '../application';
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
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <Icon icon={icon} tone={tone} />
        <AppText variant="strong" className="flex-1">
          {title}
        </AppText>
        <Badge label={String(count)} variant={badgeVariant} />
      </View>
      {groups.map(({ reason, lines }) => (
        <View key={reason ?? outcome} className="gap-1.5 border-t border-border pt-3">
          {reason !== undefined && (
            <AppText variant="captionStrong" tone="mutedForeground">
              {reason}
            </AppText>
          )}
          {lines.map(line => (
            <CountRow key={line.label + line.classNames} {...line} />
          ))}
        </View>
      ))}
    </Card>
  );
}

function CountRow({ label, classNames, count }: ReportLine): React.JSX.Element {
  return (
    <View accessible className="flex-row gap-3">
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <AppText className="max-w-full">{label}</AppText>
        <AppText variant="caption" tone="mutedForeground" className="max-w-full">
          {classNames}
        </AppText>
      </View>
      <AppText variant="label">{count}</AppText>
    </View>
  );
}
