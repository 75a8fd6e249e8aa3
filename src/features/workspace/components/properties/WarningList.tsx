import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { translateError } from '#shared/i18n';
import { AppText, Icon, useUnitFormat } from '#shared/ui';
import type { PropertiesSubject } from '../../hooks/useProperties';
import { useWarnings } from '../../hooks/useSubjectValues';

/** More would cover the canvas when many elements are selected. */
const MAXIMUM_MESSAGE_COUNT = 3;

export function WarningList({ subject }: { subject: PropertiesSubject }): React.JSX.Element[] {
  const { t } = useTranslation();
  const format = useUnitFormat();
  const warnings = useWarnings(subject);
  const messages = Array.from(new Set(warnings.map(warning => translateError(warning, t, format))));
  return messages.slice(0, MAXIMUM_MESSAGE_COUNT).map(message => (
    <View
      key={message}
      accessible
      role="alert"
      pointerEvents="none"
      className="max-w-full flex-row items-center gap-2 rounded-control border border-snap bg-card px-3 py-2"
    >
      <Icon icon={TriangleAlert} tone="snap" />
      <AppText variant="label" className="shrink">
        {message}
      </AppText>
    </View>
  ));
}
