import type { ComponentType } from 'react';
import type { FileConverter } from '#shared/application/ports';

export interface HostedFileConverter extends FileConverter {
  /** An invisible view that `App` keeps mounted, for an adapter that needs a window. */
  readonly Host?: ComponentType;
}
