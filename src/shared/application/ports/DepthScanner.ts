export type ScanItemType = 'wall' | 'door' | 'window' | 'opening' | 'floor' | 'furniture';
export type ScanConfidence = 'low' | 'medium' | 'high';

/** An arc in the local xz plane of an item. Angles are in radians. */
export interface ScanArc {
  readonly centre?: readonly number[];
  readonly radius: number;
  readonly startAngle: number;
  readonly endAngle: number;
}

/** Lengths are in metres and y is up. Local x runs along the item, and local z faces the room. */
export interface ScanItem {
  readonly id: string;
  readonly type: ScanItemType;
  /** The kind of furniture, such as `sofa`. */
  readonly subtype?: string;
  /** The column-major 4 × 4 matrix of the item's centre. */
  readonly transform: readonly number[];
  readonly dimensions: { readonly w: number; readonly h: number; readonly d: number };
  readonly confidence: ScanConfidence;
  readonly storey: number;
  /** The wall of a door, window or opening. */
  readonly parentId?: string;
  /** The outline of a floor, in local coordinates. */
  readonly corners?: readonly (readonly number[])[];
  readonly arc?: ScanArc;
}

/** A point in an area whose use the scanner recognised, such as `kitchen`. */
export interface ScanSection {
  readonly label: string;
  readonly centre: readonly number[];
  readonly storey: number;
}

export interface ScanResult {
  readonly id: string;
  /** ISO 8601. */
  readonly capturedAt: string;
  readonly items: readonly ScanItem[];
  readonly sections: readonly ScanSection[];
}

export type ScanInstruction =
  'normal' | 'moveCloseToWall' | 'moveAwayFromWall' | 'slowDown' | 'turnOnLight' | 'lowTexture';

export type ScanFailure = 'trackingLost' | 'deviceTooHot' | 'sceneTooLarge' | 'unknown';

export type ScanEvent =
  /** `result` has everything that was detected so far. */
  | { readonly type: 'update'; readonly result: ScanResult }
  | { readonly type: 'instruction'; readonly instruction: ScanInstruction }
  | { readonly type: 'failure'; readonly failure: ScanFailure };

export interface DepthScanner {
  isAvailable(): boolean;
  /** Resolves to whether the camera may be used. The system asks the user only the first time. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** `listener` receives events until `stop` or `cancel`. */
  start(listener: (event: ScanEvent) => void): void;
  /** Ends the capture and resolves to its refined result. */
  stop(): Promise<ScanResult>;
  /** Ends the capture, if there is one, without a result. */
  cancel(): void;
}
