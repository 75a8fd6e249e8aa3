import type { PropertySet } from '#features/elements/domain';
import type { Translate } from '#shared/domain/display-list';
import { convertToDegrees } from '#shared/domain/geometry';
import {
  formatAngle,
  formatArea,
  formatLengthWithSymbol,
  formatNumber,
  formatVolume,
  MM_PER_METRE,
  type UnitFormat,
} from '#shared/domain/units';
import { findMeasureName } from '../domain';

const MAXIMUM_FRACTION_DIGITS = 4;

const UNIT_SYMBOLS: Partial<Record<string, string>> = {
  AREADENSITY: 'kg/m²',
  ELECTRICCURRENT: 'A',
  ELECTRICVOLTAGE: 'V',
  ENERGY: 'J',
  FORCE: 'N',
  FREQUENCY: 'Hz',
  HEATFLUXDENSITY: 'W/m²',
  ILLUMINANCE: 'lx',
  LINEARFORCE: 'N/m',
  LINEARVELOCITY: 'm/s',
  LUMINOUSFLUX: 'lm',
  MASS: 'kg',
  MASSDENSITY: 'kg/m³',
  MASSFLOWRATE: 'kg/s',
  MASSPERLENGTH: 'kg/m',
  PLANARFORCE: 'Pa',
  POWER: 'W',
  PRESSURE: 'Pa',
  SPECIFICHEATCAPACITY: 'J/(kg·K)',
  THERMALCONDUCTIVITY: 'W/(m·K)',
  THERMALRESISTANCE: 'm²·K/W',
  THERMALTRANSMITTANCE: 'W/(m²·K)',
  THERMODYNAMICTEMPERATURE: '°C',
  TIME: 's',
  VOLUMETRICFLOWRATE: 'm³/s',
};

/** Lengths, areas and volumes are in the project's units, and other measures in SI units. */
export function formatPropertyValue(
  [, value, valueType]: PropertySet['properties'][number],
  translate: Translate,
  format: UnitFormat,
): string {
  if (typeof value === 'boolean') {
    return translate(value ? 'filters:yes' : 'filters:no');
  }
  if (typeof value === 'string') {
    return value;
  }
  const measureName = findMeasureName(valueType) ?? '';
  switch (measureName) {
    case 'LENGTH':
      return formatLengthWithSymbol(value, format);
    case 'AREA':
      return formatArea(value * MM_PER_METRE ** 2, format);
    case 'VOLUME':
      return formatVolume(value * MM_PER_METRE ** 3, format);
    case 'PLANEANGLE':
      return formatAngle(convertToDegrees(value), format);
    default:
      return `${formatNumber(value, MAXIMUM_FRACTION_DIGITS, format)} ${UNIT_SYMBOLS[measureName] ?? ''}`.trim();
  }
}
