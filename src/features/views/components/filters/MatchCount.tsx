import { useTranslation } from 'react-i18next';
import type { Editor } from '#features/editor/application';
import type { Id, Filter } from '#features/model/domain';
import { AppText } from '#shared/ui';
import { useMatchCount } from '../../hooks/useMatchCount';

interface MatchCountProps {
  editor: Editor;
  viewId: Id;
  filter: Filter;
}

export function MatchCount({ editor, viewId, filter }: MatchCountProps): React.JSX.Element {
  const { t } = useTranslation('phases');
  const count = useMatchCount(editor, viewId, filter);
  return (
    <AppText aria-live="polite" variant="captionStrong" tone="mutedForeground">
      {count === undefined ? '…' : t('filters.matchCount', { count })}
    </AppText>
  );
}
