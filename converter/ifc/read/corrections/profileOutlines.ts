import type { Corner } from './roundCorners';

/** The attributes of a profile by name. An unset one is 0. */
export interface ProfileDimensions {
  /** In mm. */
  readonly getLength: (name: string) => number;
  /** The tangent of an angle. */
  readonly getSlope: (name: string) => number;
}

/** The part of a top flange to the right of its web. */
interface Flange {
  /** At y = 0. */
  readonly webX: number;
  readonly webSlope: number;
  readonly tipX: number;
  readonly topY: number;
  readonly thickness: number;
  /** Where a sloping flange has `thickness`. */
  readonly referenceX: number;
  readonly slope: number;
  readonly filletRadius: number;
  readonly edgeRadius: number;
}

/** Each outline is counterclockwise, around the centre of its bounding box. */
export const PROFILE_OUTLINES: Record<string, (dimensions: ProfileDimensions) => Corner[]> = {
  IfcIShapeProfileDef: dimensions => {
    const top = listFlangeCorners(readFlange(dimensions));
    return addLeftHalf(addBottomHalf(top));
  },
  IfcAsymmetricIShapeProfileDef: dimensions => {
    const bottom = listFlangeCorners(readFlange(dimensions, 'Bottom'));
    const top = listFlangeCorners({
      ...readFlange(dimensions, 'Top'),
      filletRadius: dimensions.getLength('TopFlangeFilletRadius'),
    });
    return addLeftHalf([...mirrorVertically(bottom), ...top]);
  },
  IfcTShapeProfileDef: dimensions => {
    const flange = readFlange(dimensions);
    const webTip = {
      x: flange.webX - flange.topY * flange.webSlope,
      y: -flange.topY,
      radius: dimensions.getLength('WebEdgeRadius'),
    };
    return addLeftHalf([webTip, ...listFlangeCorners(flange)]);
  },
  IfcUShapeProfileDef: dimensions => {
    const flange = readFlange(dimensions);
    const webX = dimensions.getLength('WebThickness') - flange.tipX;
    const top = listFlangeCorners({ ...flange, webX, referenceX: 0 });
    return addBottomHalf([...top, { x: -flange.tipX, y: flange.topY }]);
  },
  IfcZShapeProfileDef: dimensions => {
    const flange = readFlange(dimensions);
    const tipX = dimensions.getLength('FlangeWidth') - flange.webX;
    const bottom = [
      { x: -flange.webX, y: -flange.topY },
      ...mirrorVertically(listFlangeCorners({ ...flange, tipX })),
    ];
    return [...bottom, ...bottom.map(({ x, y, radius }: Corner) => ({ x: -x, y: -y, radius }))];
  },
  IfcLShapeProfileDef: ({ getLength, getSlope }) => {
    const x = (getLength('Width') || getLength('Depth')) / 2;
    const y = getLength('Depth') / 2;
    const slope = getSlope('LegSlope');
    // Sloping legs have `Thickness` where their inner faces cross the axes.
    const innerX = getLength('Thickness') - x;
    const innerY = getLength('Thickness') - y;
    const filletX = (innerX - slope * innerY) / (1 - slope ** 2);
    return [
      { x: -x, y: -y },
      { x, y: -y },
      { x, y: innerY - slope * x, radius: getLength('EdgeRadius') },
      { x: filletX, y: innerY - slope * filletX, radius: getLength('FilletRadius') },
      { x: innerX - slope * y, y, radius: getLength('EdgeRadius') },
      { x: -x, y },
    ];
  },
  IfcCShapeProfileDef: ({ getLength }) => {
    const x = getLength('Width') / 2;
    const y = getLength('Depth') / 2;
    const thickness = getLength('WallThickness');
    const innerRadius = getLength('InternalFilletRadius');
    const outerRadius = innerRadius > 0 ? innerRadius + thickness : 0;
    return addBottomHalf([
      { x: thickness - x, y: y - thickness, radius: innerRadius },
      { x: x - thickness, y: y - thickness, radius: innerRadius },
      { x: x - thickness, y: y - getLength('Girth') },
      { x, y: y - getLength('Girth') },
      { x, y, radius: outerRadius },
      { x: -x, y, radius: outerRadius },
    ]);
  },
  IfcRoundedRectangleProfileDef: ({ getLength }) => {
    const radius = getLength('RoundingRadius');
    const corner = { x: getLength('XDim') / 2, y: getLength('YDim') / 2, radius };
    return addLeftHalf(addBottomHalf([corner]));
  },
  IfcTrapeziumProfileDef: ({ getLength }) => {
    const bottomEndX = getLength('BottomXDim');
    const topStartX = getLength('TopXOffset');
    const topEndX = topStartX + getLength('TopXDim');
    const centreX = (Math.min(0, topStartX) + Math.max(bottomEndX, topEndX)) / 2;
    const y = getLength('YDim') / 2;
    return [
      { x: -centreX, y: -y },
      { x: bottomEndX - centreX, y: -y },
      { x: topEndX - centreX, y },
      { x: topStartX - centreX, y },
    ];
  },
};

/** For a central web. The classes and schemas have different names for the same dimension. */
function readFlange({ getLength, getSlope }: ProfileDimensions, prefix = ''): Flange {
  const width = getLength(`${prefix}FlangeWidth`) || getLength('OverallWidth');
  return {
    webX: getLength('WebThickness') / 2,
    webSlope: getSlope('WebSlope'),
    tipX: width / 2,
    topY: (getLength('OverallDepth') || getLength('Depth')) / 2,
    thickness:
      getLength(`${prefix}FlangeThickness`) ||
      getLength('BottomFlangeThickness') ||
      getLength('FlangeThickness'),
    referenceX: width / 4,
    slope: getSlope(`${prefix}FlangeSlope`),
    filletRadius: getLength(`${prefix}FlangeFilletRadius`) || getLength('FilletRadius'),
    edgeRadius: getLength(`${prefix}FlangeEdgeRadius`) || getLength('EdgeRadius'),
  };
}

/** From the web along the underside, and up the tip. */
function listFlangeCorners(flange: Flange): Corner[] {
  const { webX, webSlope, tipX, topY, thickness, referenceX, slope } = flange;
  const getUndersideY = (x: number): number => topY - thickness + (x - referenceX) * slope;
  const filletX = (webX + webSlope * getUndersideY(0)) / (1 - webSlope * slope);
  return [
    { x: filletX, y: getUndersideY(filletX), radius: flange.filletRadius },
    { x: tipX, y: getUndersideY(tipX), radius: flange.edgeRadius },
    { x: tipX, y: topY },
  ];
}

function mirrorVertically(corners: readonly Corner[]): Corner[] {
  return corners.map(corner => ({ ...corner, y: -corner.y })).reverse();
}

function addBottomHalf(topHalf: readonly Corner[]): Corner[] {
  return [...mirrorVertically(topHalf), ...topHalf];
}

function addLeftHalf(rightHalf: readonly Corner[]): Corner[] {
  return [...rightHalf, ...rightHalf.map(corner => ({ ...corner, x: -corner.x })).reverse()];
}
