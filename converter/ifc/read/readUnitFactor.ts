import { IFCPROJECT } from 'web-ifc';
import type { StepEntity, StepFile } from './StepFile';

const PREFIX_FACTORS: Partial<Record<string, number>> = {
  KILO: 1e3,
  HECTO: 1e2,
  DECA: 1e1,
  DECI: 1e-1,
  CENTI: 1e-2,
  MILLI: 1e-3,
  MICRO: 1e-6,
};

/** Returns the millimetres in one length unit of the file. The default unit is the metre. */
export function readUnitFactor(file: StepFile): number {
  const unit = file
    .listEntities(IFCPROJECT)
    .flatMap(project => project.findEntity('UnitsInContext')?.listEntities('Units') ?? [])
    .find(candidate => candidate.getText('UnitType') === 'LENGTHUNIT');
  return 1000 * getMetresPerUnit(unit);
}

function getMetresPerUnit(unit: StepEntity | undefined): number {
  const conversion = unit?.findEntity('ConversionFactor');
  if (!conversion) {
    return PREFIX_FACTORS[unit?.getText('Prefix') ?? ''] ?? 1;
  }
  const factor = conversion.findNumber('ValueComponent') ?? 1;
  return factor * getMetresPerUnit(conversion.findEntity('UnitComponent'));
}
