import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommandRunner } from '#features/editor';
import type { Editor } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import { AppText, Button, Card } from '#shared/ui';
import { findReferenceShift, shiftReference } from '../application';

/** Offers to move a reference whose coordinates put it far from the project. */
export function DistantReferenceCard({
  editor,
  importId,
}: {
  editor: Editor;
  importId: Id;
}): React.ReactNode {
  const { t } = useTranslation('ifcFiles');
  const { runCommand } = useCommandRunner(editor);
  const [isMoved, setIsMoved] = useState(false);
  const shift = findReferenceShift(editor.model, importId);
  if (!shift) {
    return isMoved && <AppText role="status">{t('references.moved')}</AppText>;
  }
  return (
    <Card className="gap-3 p-4">
      <AppText>{t('references.distant')}</AppText>
      <Button
        icon={LocateFixed}
        label={t('references.move')}
        onPress={() => runCommand(shiftReference(importId, shift), () => setIsMoved(true))}
      />
    </Card>
  );
}
