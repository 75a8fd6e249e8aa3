import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { sumBy } from '#shared/domain/collections';
import { resolvePrintColour } from '#shared/domain/display-list';
import type { ColourResolver, DisplayList } from '#shared/domain/display-list';
import { convertToDegrees } from '#shared/domain/geometry';
import { createFittedShapes, isUnderlayGroup, type FittedShape } from '../domain';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useRasterPictureUri } from '../hooks/useRasterPictureUri';
import { useScreenColourResolver } from '../hooks/useScreenColourResolver';

/** Each SVG shape is a native view, and all of them are created in one render. */
const MAXIMUM_SVG_PRIMITIVE_COUNT = 300;

interface ShapeProps {
  shape: FittedShape;
  resolveColour: ColourResolver;
}

function Shape({ shape, resolveColour }: ShapeProps): React.JSX.Element {
  if (shape.kind === 'text') {
    const { x, y } = shape.position;
    return (
      <Text
        transform={`translate(${x} ${y}) rotate(${-convertToDegrees(shape.rotation)})`}
        fontFamily={shape.font}
        fontSize={shape.size}
        fill={resolveColour(shape.colour, 'line')}
      >
        {shape.text}
      </Text>
    );
  }
  const { pathData, fill, stroke } = shape;
  return (
    <Path
      d={pathData}
      fill={fill ? resolveColour(fill.colour, 'fill') : 'none'}
      fillOpacity={fill?.opacity}
      fillRule="evenodd"
      stroke={stroke && resolveColour(stroke.colour, 'line')}
      strokeWidth={stroke?.width}
      strokeOpacity={stroke?.opacity}
      strokeDasharray={stroke?.dashes}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface DisplayListPictureProps {
  displayList: DisplayList;
  /** In screen points. An omitted dimension fills the parent. */
  width?: number;
  height?: number;
  padding?: number;
  /** Draws dark on white, as in an export, instead of in the theme's colours. */
  isPrint?: boolean;
  /** Without a label, the picture is hidden from screen readers. */
  label?: string;
}

/** A static, fitted picture. It needs no GPU surface, so a list can show dozens. */
export const DisplayListPicture = memo(
  ({ displayList, width, height, padding = 2, isPrint, label }: DisplayListPictureProps) => {
    const resolveScreenColour = useScreenColourResolver();
    const resolveColour = isPrint ? resolvePrintColour : resolveScreenColour;
    const [layoutSize, handleLayout] = useLayoutSize();
    const size = { width: width ?? layoutSize.width, height: height ?? layoutSize.height };
    const primitiveCount = sumBy(displayList.groups, group => group.primitives.length);
    const isDense =
      displayList.groups.some(isUnderlayGroup) ||
      (isPrint === true && primitiveCount > MAXIMUM_SVG_PRIMITIVE_COUNT);
    const uri = useRasterPictureUri(displayList, size, padding, isDense);
    const hasFixedSize = width !== undefined && height !== undefined;
    const style = {
      width: width ?? '100%',
      height: height ?? '100%',
      backgroundColor: isPrint ? resolvePrintColour('paper') : undefined,
    } as const;
    return (
      <View
        accessible={label !== undefined}
        role="img"
        aria-label={label}
        aria-hidden={label === undefined}
        pointerEvents="none"
        style={style}
        onLayout={hasFixedSize ? undefined : handleLayout}
      >
        {uri !== undefined && (
          <Image source={{ uri }} fadeDuration={0} style={[StyleSheet.absoluteFill, size]} />
        )}
        {uri === undefined && !isDense && (
          <Svg {...size} style={StyleSheet.absoluteFill}>
            {createFittedShapes(displayList, size, padding).map((shape, index) => (
              <Shape key={index} shape={shape} resolveColour={resolveColour} />
            ))}
          </Svg>
        )}
      </View>
    );
  },
);
