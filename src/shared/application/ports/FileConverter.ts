import { createRuleErrorFactory } from '#shared/domain/errors';

export interface ConversionRequest {
  /** A key of the table in `converter/operations.ts`. */
  readonly operation: string;
  /** Must survive JSON, like the result. */
  readonly parameters: object;
  /** The content of the source file, for operations that read one. */
  readonly bytes?: Uint8Array;
}

export interface ConversionOptions {
  readonly signal?: AbortSignal;
  /** Receives values from 0 to 1. */
  readonly onProgress?: (progress: number) => void;
}

export const createConversionError = createRuleErrorFactory<
  'cancelled' | 'noWebAssembly' | 'processEnded' | 'timeout'
>('converter');

/** Runs the file libraries that need WebAssembly, which Hermes lacks. */
export interface FileConverter {
  /** Starts the worker of the next conversion. Returns the function that stops it if it is unused. */
  preloadWorker?(): () => void;
  /** Rejects with the operation's error, or with one from `createConversionError`. */
  runConversion(request: ConversionRequest, options?: ConversionOptions): Promise<unknown>;
}
