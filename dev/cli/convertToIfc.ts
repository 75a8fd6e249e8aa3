import { InvalidArgumentError } from 'commander';
import { createIfcFile } from '#features/export/application';
import { getLatestPhaseId, listDesignOptions, listPhases } from '#features/model/domain';
import type { Id, Model } from '#features/model/domain';
import { completeJob } from '#shared/domain/job';
import { inProcessFileConverter } from '../../converter/inProcessFileConverter';

export interface IfcOptions {
  readonly phase?: string;
  readonly option?: readonly string[];
}

export async function convertToIfc(
  model: Model,
  { phase, option = [] }: IfcOptions,
): Promise<string | Uint8Array> {
  const scope = {
    phaseId: phase === undefined ? getLatestPhaseId(model) : selectPhaseId(model, phase),
    designOptionIds: option.map(name => selectOptionId(model, name)),
  };
  const file = await createIfcFile(
    { model, scope },
    { fileConverter: inProcessFileConverter, runJob: async job => completeJob(job) },
  );
  file.omittedIds?.forEach(id =>
    process.stderr.write(`omitted element "${id}": its shape cannot be built\n`),
  );
  return file.content;
}

function selectPhaseId(model: Model, phaseName: string): Id | null {
  const phases = [...listPhases(model), { id: null, name: 'all' }];
  const match = phases.find(({ name }) => name === phaseName);
  if (!match) {
    const names = phases.map(({ name }) => `"${name}"`).join(', ');
    throw new InvalidArgumentError(`--phase must be one of ${names}, received "${phaseName}"`);
  }
  return match.id;
}

function selectOptionId(model: Model, optionName: string): Id {
  const options = listDesignOptions(model);
  const match = options.find(({ set, name }) => [name, `${set}/${name}`].includes(optionName));
  if (!match) {
    const names = options.map(({ set, name }) => `"${set}/${name}"`).join(', ');
    throw new InvalidArgumentError(`--option must be one of [${names}], received "${optionName}"`);
  }
  return match.id;
}
