import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLongestSide, roundToStep, type Bounds2 } from '#shared/domain/geometry';
import {
  formatLengthWithSymbol,
  formatNumber,
  MM_PER_INCH,
  MM_PER_METRE,
  type UnitFormat,
} from '#shared/domain/units';
import { useUnitFormat, type Choice } from '#shared/ui';
import { classifyDrawingSize, DRAWING_UNITS, findLikelyUnit, hasDoors } from '../domain';
import type { CadImport } from '../infrastructure/prepareCadImport';

export interface DrawingUnitViewModel {
  readonly mmPerUnit: number;
  /** The description of each is the drawing's size in that unit. */
  readonly choices: readonly (Choice<number> & { description: string })[];
  readonly sizeText: string;
  /** Present if the size is implausible for a building, or if the unit is only a guess. */
  readonly warning: string | undefined;
  readonly suggestedMmPerUnit: number | undefined;
  setMmPerUnit(mmPerUnit: number): void;
}

/** `units` are those of the project that gets the drawing. */
export function useDrawingUnit(
  { drawing: { mainBounds, mmPerUnit: statedMmPerUnit }, swingRadii }: CadImport,
  units: UnitFormat['units'],
): DrawingUnitViewModel {
  const { t } = useTranslation('underlays');
  const format = { ...useUnitFormat(), units };
  const likelyUnit = findLikelyUnit(mainBounds, swingRadii, units);
  const [mmPerUnit, setMmPerUnit] = useState(statedMmPerUnit ?? likelyUnit?.mmPerUnit ?? 1);
  const formatSize = (value: number): string => formatDrawingSize(mainBounds, value, format);

  const isStatedUnitListed = DRAWING_UNITS.some(unit => unit.mmPerUnit === statedMmPerUnit);
  const otherUnits =
    statedMmPerUnit && !isStatedUnitListed ? [{ name: 'stated', mmPerUnit: statedMmPerUnit }] : [];

  function findWarningName(): 'tooSmall' | 'tooLarge' | 'wrongDoors' | 'noUnit' | undefined {
    const sizeClass = classifyDrawingSize(mainBounds, mmPerUnit);
    if (sizeClass !== 'plausible') {
      return sizeClass;
    }
    if (
      likelyUnit &&
      hasDoors(swingRadii, likelyUnit.mmPerUnit) &&
      !hasDoors(swingRadii, mmPerUnit)
    ) {
      return 'wrongDoors';
    }
    return statedMmPerUnit === null ? 'noUnit' : undefined;
  }

  const warningName = findWarningName();
  const suggestedUnit = warningName && warningName !== 'noUnit' ? likelyUnit : undefined;
  const sentences = [
    warningName && t(`import.${warningName}`),
    suggestedUnit &&
      t('import.suggestion', {
        unit: t(`units.${suggestedUnit.name}`),
        size: formatSize(suggestedUnit.mmPerUnit),
      }),
  ];

  return {
    mmPerUnit,
    choices: [...otherUnits, ...DRAWING_UNITS].map(unit => ({
      value: unit.mmPerUnit,
      label: t(`units.${unit.name}`),
      description: formatSize(unit.mmPerUnit),
    })),
    sizeText: formatSize(mmPerUnit),
    warning: sentences.filter(Boolean).join(' ') || undefined,
    suggestedMmPerUnit: suggestedUnit?.mmPerUnit,
    setMmPerUnit,
  };
}

/** Rounds to whole inches or to centimetres, unless the drawing is smaller than a metre. */
function formatDrawingSize(bounds: Bounds2, mmPerUnit: number, format: UnitFormat): string {
  const isImperial = format.units === 'ft-in';
  const isSmall = getLongestSide(bounds) * mmPerUnit < MM_PER_METRE;

  function formatSide(length: number): string {
    if (isImperial) {
      return formatLengthWithSymbol(isSmall ? length : roundToStep(length, MM_PER_INCH), format);
    }
    return isSmall
      ? formatLengthWithSymbol(length, { ...format, units: 'mm' })
      : `${formatNumber(length / MM_PER_METRE, 2, format)} m`;
  }

  return [bounds.maxX - bounds.minX, bounds.maxY - bounds.minY]
    .map(side => formatSide(side * mmPerUnit))
    .join(' × ');
}
