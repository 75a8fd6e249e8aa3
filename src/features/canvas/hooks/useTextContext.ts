import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextContext } from '#shared/domain/display-list';
import { createTextContext } from '#shared/domain/text';
import { useUnitFormat } from '#shared/ui';

/** Its identity changes only with the language or the project's units. */
export function useTextContext(): TextContext {
  const { t } = useTranslation();
  const format = useUnitFormat();
  return useMemo(() => createTextContext({ translate: t, format }), [t, format]);
}
