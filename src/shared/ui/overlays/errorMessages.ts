import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { RuleError } from '#shared/domain/errors';
import { translateError } from '#shared/i18n';
import { useUnitFormat } from '../quantities';
import { showToast } from './toasts';

export function useErrorTranslator(): (error: unknown) => string {
  const { t } = useTranslation();
  const format = useUnitFormat();
  return useCallback(error => translateError(error, t, format), [t, format]);
}

export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorTranslator();
  return useCallback(
    error => {
      if (!(error instanceof RuleError)) {
        console.error(error);
      }
      showToast(getErrorMessage(error), 'error');
    },
    [getErrorMessage],
  );
}
