import { createUnitVector, type Point2, type Vector2 } from '#shared/domain/geometry';

/**
 * The running means and co-moments of points, which give the least-squares line and circle through
 * them in constant time. `z` is x² + y²: a circle is a linear regression of z on x and y.
 */
export class PointMoments {
  private count = 0;
  private meanX = 0;
  private meanY = 0;
  private meanZ = 0;
  private xx = 0;
  private xy = 0;
  private yy = 0;
  private xz = 0;
  private yz = 0;
  private zz = 0;

  /** Coordinates are taken relative to `origin`, which keeps their precision. */
  constructor(private readonly origin: Point2) {}

  addPoint(point: Point2): void {
    const x = point.x - this.origin.x;
    const y = point.y - this.origin.y;
    const deltaX = x - this.meanX;
    const deltaY = y - this.meanY;
    const deltaZ = x * x + y * y - this.meanZ;
    const weight = this.count / (this.count + 1);
    this.count++;
    this.meanX += deltaX / this.count;
    this.meanY += deltaY / this.count;
    this.meanZ += deltaZ / this.count;
    this.xx += weight * deltaX * deltaX;
    this.xy += weight * deltaX * deltaY;
    this.yy += weight * deltaY * deltaY;
    this.xz += weight * deltaX * deltaZ;
    this.yz += weight * deltaY * deltaZ;
    this.zz += weight * deltaZ * deltaZ;
  }

  getCentroid(): Point2 {
    return { x: this.origin.x + this.meanX, y: this.origin.y + this.meanY };
  }

  /** The sign of the direction is arbitrary. */
  getLineDirection(): Vector2 {
    return createUnitVector(Math.atan2(2 * this.xy, this.xx - this.yy) / 2);
  }

  /** Returns the sum of the squared distances from the best line. */
  getLineError(): number {
    const { xx, xy, yy } = this;
    return (xx + yy - Math.hypot(xx - yy, 2 * xy)) / 2;
  }

  /** Returns the approximate sum of the squared distances from the best circle (Kåsa's fit). */
  getCircleError(): number {
    const { xx, xy, yy, xz, yz, zz } = this;
    const determinant = xx * yy - xy * xy;
    if (determinant <= 0) {
      return Infinity;
    }
    const centreX = (xz * yy - yz * xy) / (2 * determinant);
    const centreY = (yz * xx - xz * xy) / (2 * determinant);
    const squaredRadius =
      (centreX - this.meanX) ** 2 + (centreY - this.meanY) ** 2 + (xx + yy) / this.count;
    return Math.abs(zz - 2 * centreX * xz - 2 * centreY * yz) / (4 * squaredRadius);
  }
}
