import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RuleError } from '#shared/domain/errors';
import { translateError } from '#shared/i18n';
import { AppText, Icon, useUnitFormat } from '#shared/ui';

/** More would cover the canvas when many elements are selected. */
const MAXIMUM_MESSAGE_COUNT = 3;

export function WarningList({ warnings }: { warnings: readonly RuleError[] }): React.JSX.Element[] {
  const { t } = useTranslation();
  const format = useUnitFormat();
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
