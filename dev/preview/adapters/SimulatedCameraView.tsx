import { StyleSheet } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

const SURFACES = [
  { name: 'ceiling', fill: '#D9D6D0', points: '0,0 160,0 122,24 34,24' },
  { name: 'floor', fill: '#8F7558', points: '0,120 34,82 122,82 160,120' },
  { name: 'westWall', fill: '#B4B0A8', points: '0,0 34,24 34,82 0,120' },
  { name: 'northWall', fill: '#C6C2BA', points: '34,24 122,24 122,82 34,82' },
  { name: 'eastWall', fill: '#A9A59D', points: '160,0 122,24 122,82 160,120' },
  { name: 'window', fill: '#CFE3F5', points: '65,33 91,33 91,61 65,61' },
  { name: 'door', fill: '#7A5C3E', points: '132,31 148,26 148,108 132,92' },
];

/** A still picture of the fake scanner's room, in place of the camera image. */
export function SimulatedCameraView(): React.JSX.Element {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 160 120"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      {SURFACES.map(({ name, fill, points }) => (
        <Polygon key={name} points={points} fill={fill} stroke="#FFFFFF" strokeWidth={0.3} />
      ))}
    </Svg>
  );
}
