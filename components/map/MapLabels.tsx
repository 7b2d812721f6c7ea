import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { Text } from '@components/ui/Text';
import { LABEL_HEIGHT, layOutLabels, type Box } from '@lib/map/labels';
import type { MapMarker } from '@lib/map/marker';
import { onScreen, type Viewport } from '@lib/map/viewport';
import { bandLook } from '@theme/severity';
import { colors, radius, translucent } from '@theme/tokens';
import type { InsetProps } from './contract';
import { markerLook } from './look';

function boxOf(marker: MapMarker, viewport: Viewport): Box {
  const { severity } = marker.lead;
  const side = marker.kind === 'cluster' ? markerLook.cluster[severity].size : bandLook[severity].markerSize;
  return { ...onScreen(marker, viewport), width: side, height: side };
}

const HALO = { width: 27, height: 27 };

const at = ({ x, y, width, height }: Box) =>
  ({ position: 'absolute', left: x - width / 2, top: y - height / 2, width, height }) as const;

export type MapLabelsProps = Pick<InsetProps, 'labels' | 'markers' | 'covered'>;

/**
 * Named dots, in views that lie over the map. Inside a phone's map, views flicker and clip, and its maker would be
 * handed the user's places.
 */
export function MapLabels({ labels = [], markers, covered = [], viewport }: MapLabelsProps & { viewport: Viewport }) {
  if (labels.length === 0) return null;
  const placed = layOutLabels(labels, viewport, [...covered, ...markers.map((marker) => boxOf(marker, viewport))]);
  return (
    <View aria-hidden style={styles.sheet}>
      {placed.map(({ kind, text, dot, direction, textBox, isHere }, index) => (
        <Fragment key={index}>
          {isHere && direction === undefined && (
            <View testID="map-here" style={[at({ ...dot, ...HALO }), styles.dot, styles.halo]} />
          )}
          {direction === undefined ? (
            <View testID={`map-${kind}`} style={[at(dot), styles.dot, styles[kind]]} />
          ) : (
            <View style={[at(dot), { transform: [{ rotate: `${direction}rad` }] }]}>
              <Svg width={dot.width} height={dot.height} viewBox="0 0 13 13">
                <Polygon
                  points="1,1 12,6.5 1,12"
                  fill={colors.accent}
                  stroke={colors.white}
                  strokeWidth={1.5}
                  strokeLinejoin="round"
                />
              </Svg>
            </View>
          )}
          {textBox && (
            <Text
              variant="badge"
              numberOfLines={1}
              allowFontScaling={false}
              style={[at(textBox), styles.text, kind === 'day' && styles.dayText]}
            >
              {text}
            </Text>
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Over every marker, so that a place beside an epicentre is still seen.
  sheet: { position: 'absolute', inset: 0, zIndex: 1000, pointerEvents: 'none' },
  dot: { borderRadius: radius.pill },
  place: { borderWidth: 2, borderColor: colors.white, backgroundColor: colors.accent },
  halo: { borderWidth: 1, borderColor: colors.accentText, backgroundColor: translucent(colors.accentText, 0.3) },
  day: { backgroundColor: colors.white },
  text: {
    overflow: 'hidden',
    borderRadius: 5,
    backgroundColor: colors.glass,
    lineHeight: LABEL_HEIGHT,
    textAlign: 'center',
  },
  dayText: { fontSize: 11 },
});
