import type { Id } from '../schema';

/** One state of the building: a moment in time, and one option of each set. */
export interface Scope {
  /** The default is the latest phase. */
  readonly phaseId?: Id;
  /**
   * The moment within the phase, if not its end: before any work, after the demolitions, or while
   * its temporary elements stand.
   */
  readonly stage?: 'start' | 'cleared' | 'temporary';
  /** The first option of each set counts. A set that is not listed has its primary option. */
  readonly designOptionIds?: readonly Id[];
  /**
   * The option that new elements join. It takes precedence over `designOptionIds`. A derivation
   * does not see it, because its value is shared by all scopes that have the same elements.
   */
  readonly editedOptionId?: Id;
}
