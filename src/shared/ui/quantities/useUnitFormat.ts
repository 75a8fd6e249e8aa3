import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { LengthUnit, UnitFormat } from '#shared/domain/units';
import { NUMBER_SEPARATORS, selectLanguage } from '#shared/i18n';

/** The units of the open project. */
export const LengthUnitContext = createContext<LengthUnit>('mm');

export function useUnitFormat(): UnitFormat {
  const units = useContext(LengthUnitContext);
  const { language } = useTranslation().i18n;
  return useMemo(
    () => ({ units, ...NUMBER_SEPARATORS[selectLanguage([language])] }),
    [units, language],
  );
}
