import { memo, useId } from 'react';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import type { Layer } from './illustrations';

interface Props {
  layers: readonly Layer[];
  mirrored: boolean;
  size: number;
  /** Scales every line, so that a large copy stays fine. */
  lineWeight?: number;
}

export const Illustration = memo(function Illustration({ layers, mirrored, size, lineWeight = 1 }: Props) {
  // Browsers look gradients up across the whole page, and paint nothing with one that is in a hidden tab.
  const id = useId();
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Defs>
        {layers.map(
          ({ color, fade }, index) =>
            fade && (
              <RadialGradient key={index} id={id + index} cx={0} cy={0} r={fade[1]} gradientUnits="userSpaceOnUse">
                <Stop offset={fade[0] / fade[1]} stopColor={color} />
                <Stop offset={1} stopColor={color} stopOpacity={0} />
              </RadialGradient>
            ),
        )}
      </Defs>
      {layers.map(({ path, color, opacity, line, fade }, index) => {
        const paint = fade ? `url(#${id + index})` : color;
        const brush = line
          ? { fill: 'none', stroke: paint, strokeOpacity: opacity, strokeWidth: line * lineWeight }
          : { fill: paint, fillOpacity: opacity };
        return (
          <Path
            key={index}
            d={path}
            {...brush}
            strokeLinecap="round"
            strokeLinejoin="round"
            transform={`scale(${mirrored ? -1 : 1} 1)`}
          />
        );
      })}
    </Svg>
  );
});
