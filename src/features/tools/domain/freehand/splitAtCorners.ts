import { convertToRadians, dot2, getDirection2, type Point2 } from '#shared/domain/geometry';

const CORNER_COSINE = Math.cos(convertToRadians(50));

/** Splits `samples` where they turn sharply within `windowSize` samples on either side. */
export function splitAtCorners(samples: readonly Point2[], windowSize: number): Point2[][] {
  const turnCosines = samples.map((sample, index) =>
    index < windowSize || index + windowSize >= samples.length
      ? 1
      : dot2(
          getDirection2(samples[index - windowSize], sample),
          getDirection2(sample, samples[index + windowSize]),
        ),
  );
  const parts: Point2[][] = [[]];
  turnCosines.forEach((cosine, index) => {
    parts[parts.length - 1].push(samples[index]);
    if (
      cosine < CORNER_COSINE &&
      cosine === Math.min(...turnCosines.slice(index - windowSize, index + windowSize + 1))
    ) {
      parts.push([samples[index]]);
    }
  });
  return parts;
}
