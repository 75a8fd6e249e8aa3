import { IFCPROJECT } from 'web-ifc';
import { MM_PER_METRE } from '#shared/domain/units';
import type { StepEntity, StepFile } from './StepFile';

const PREFIX_FACTORS: Partial<Record<string, number>> = {
  GIGA: 1e9,
  MEGA: 1e6,
  KILO: 1e3,
  HECTO: 1e2,
  DECA: 1e1,
  DECI: 1e-1,
  CENTI: 1e-2,
  MILLI: 1e-3,
  MICRO: 1e-6,
  NANO: 1e-9,
};

/** The prefix of these units belongs to the metre. */
const PREFIX_EXPONENTS: Partial<Record<string, number>> = { SQUARE_METRE: 2, CUBIC_METRE: 3 };

const KILOGRAMS_PER_GRAM = 1e-3;
const ZERO_CELSIUS_IN_KELVIN = 273.15;

/** The units that a file declares. An undeclared one is the SI unit. */
export class FileUnits {
  /** Millimetres per length unit. */
  readonly lengthFactor: number;
  private readonly unitsByType: ReadonlyMap<string, StepEntity>;

  constructor(file: StepFile) {
    const [project] = file.listEntities(IFCPROJECT);
    const units = project?.findEntity('UnitsInContext')?.listEntities('Units') ?? [];
    this.unitsByType = new Map(units.reverse().map(unit => [unit.getText('UnitType'), unit]));
    this.lengthFactor = this.convertValue(1, 'LENGTH');
  }

  /**
   * Returns a length in mm, a temperature in °C, and any other measure in its SI unit. `measureName`
   * is from `findMeasureName`, and `unit` replaces the file's unit for that measure.
   */
  convertValue(
    value: number,
    measureName: string,
    unit = this.unitsByType.get(`${measureName}UNIT`),
  ): number {
    if (measureName === 'THERMODYNAMICTEMPERATURE') {
      return convertToCelsius(value, unit?.getText('Name') ?? 'KELVIN');
    }
    return value * getSiFactor(unit) * (measureName === 'LENGTH' ? MM_PER_METRE : 1);
  }
}

function convertToCelsius(value: number, unitName: string): number {
  if (/fahrenheit/i.test(unitName)) {
    return (value - 32) / 1.8;
  }
  return unitName === 'KELVIN' ? value - ZERO_CELSIUS_IN_KELVIN : value;
}

function getSiFactor(unit: StepEntity | undefined): number {
  if (!unit) {
    return 1;
  }
  const conversion = unit.findEntity('ConversionFactor');
  if (conversion) {
    const factor = conversion.findNumber('ValueComponent') ?? 1;
    return factor * getSiFactor(conversion.findEntity('UnitComponent'));
  }
  if (unit.getClassName() === 'IfcDerivedUnit') {
    return unit
      .listEntities('Elements')
      .map(term => getSiFactor(term.findEntity('Unit')) ** (term.findNumber('Exponent') ?? 1))
      .reduce((product, factor) => product * factor, 1);
  }
  const name = unit.getText('Name');
  const factor = (PREFIX_FACTORS[unit.getText('Prefix')] ?? 1) ** (PREFIX_EXPONENTS[name] ?? 1);
  return name === 'GRAM' ? factor * KILOGRAMS_PER_GRAM : factor;
}
