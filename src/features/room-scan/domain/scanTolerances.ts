/** Repeated scans of one face differ by up to this distance. */
export const SAME_FACE_TOLERANCE_MM = 70;

/** A wall that ends this close to another is extended or trimmed to meet it. */
export const SCAN_JOIN_TOLERANCE_MM = 250;

/** The range of distances at which two faces, back to back, belong to one wall. */
export const MINIMUM_PARTITION_THICKNESS_MM = 50;
export const MAXIMUM_PARTITION_THICKNESS_MM = 450;

/** A shorter face is noise. */
export const MINIMUM_FACE_LENGTH_MM = 60;
