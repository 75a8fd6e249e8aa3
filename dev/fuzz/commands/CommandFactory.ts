import type { Command, RecordEntry } from '#features/model/domain';
import type { ModelSampler } from '../ModelSampler';

/** Undefined or false if the workspace would not offer the command. */
export type OptionalCommand = Command<unknown> | undefined | false;

/** `entry` is the selected record. */
export type CommandFactory = (entry: RecordEntry, sampler: ModelSampler) => OptionalCommand;
