import type { ComponentType } from 'react';
import type { DepthScanner } from '#shared/application/ports';

export interface HostedDepthScanner extends DepthScanner {
  /** Fills its parent with the camera image, and marks the detected surfaces during a capture. */
  readonly LiveView: ComponentType;
}
