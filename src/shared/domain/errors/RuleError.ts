/** A length in mm, which the UI formats in the project's units. */
export interface LengthParameter {
  readonly lengthMm: number;
}

/** Kinds of record and their counts, which the UI lists as "Walls (4), Door (1)". */
interface CountsParameter {
  readonly counts: readonly { readonly labelKey: string; readonly count: number }[];
}

export type RuleErrorParameter = string | number | LengthParameter | CountsParameter;

type RuleErrorParameters = Readonly<Record<string, RuleErrorParameter>>;

interface RuleErrorOptions {
  /** The translation namespace that has the user's message at `errors.<code>`. */
  readonly namespace: string;
  readonly code: string;
  /** Technical English, for developers. */
  readonly message: string;
  readonly parameters?: RuleErrorParameters;
}

/** An expected refusal. Any other error is a defect. */
export class RuleError extends Error {
  readonly namespace: string;
  readonly code: string;
  readonly parameters: RuleErrorParameters;

  constructor({ namespace, code, message, parameters = {} }: RuleErrorOptions) {
    super(message);
    this.name = 'RuleError';
    this.namespace = namespace;
    this.code = code;
    this.parameters = parameters;
  }
}

type RuleErrorFactory<Code extends string> = (
  code: Code,
  message: string,
  parameters?: RuleErrorParameters,
) => RuleError;

export function createRuleErrorFactory<Code extends string>(
  namespace: string,
): RuleErrorFactory<Code> {
  return (code, message, parameters) => new RuleError({ namespace, code, message, parameters });
}
