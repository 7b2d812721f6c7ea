import { StyleSheet, View } from 'react-native';
import { HazardDisc } from '@components/event/HazardDisc';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { glyphKindOf } from '@lib/events/weatherKind';
import { isDimmed, shortCount, type MapMarker } from '@lib/map/marker';
import { hazardGlyphs } from '@theme/glyphs';
import { bandLook } from '@theme/severity';
import { colors, radius, TOUCH_TARGET, translucent } from '@theme/tokens';
import { markerLook } from './look';

const { cluster, hotspot, halos, selection, dimmedOpacity } = markerLook;

const square = (side: number) => ({ width: side, height: side });

/** A marker drawn from views, in the middle of a touch target. */
export function MarkerFace({ marker, selected = false }: { marker: MapMarker; selected?: boolean }) {
  const { kind, lead, members } = marker;
  const { fill, text, markerSize } = bandLook[lead.severity];
  const dimmed = isDimmed(marker);
  const count = (
    <Text
      variant="smallFigure"
      allowFontScaling={false}
      style={kind === 'hotspot' ? styles.hotspotCount : styles.count}
    >
      {shortCount(members.length)}
    </Text>
  );
  return (
    <View aria-hidden style={[styles.face, dimmed && styles.dimmed]}>
      {kind === 'event' &&
        lead.severity === 'extreme' &&
        halos.map(({ size, opacity }) => (
          <View key={size} style={[styles.round, square(size), { backgroundColor: translucent(fill, opacity) }]} />
        ))}
      {selected && <View style={[styles.round, styles.selection, square(markerSize + 2 * selection.gap)]} />}
      {kind === 'event' && <HazardDisc kind={glyphKindOf(lead)} severity={lead.severity} />}
      {kind === 'cluster' && (
        <View
          style={[
            styles.cluster,
            square(cluster[lead.severity].size),
            { borderColor: fill, borderWidth: cluster[lead.severity].ring },
          ]}
        >
          <Icon name={hazardGlyphs[glyphKindOf(lead)]} size={cluster[lead.severity].glyph} color={text} />
        </View>
      )}
      {kind === 'cluster' && <View style={styles.countTag}>{count}</View>}
      {kind === 'hotspot' && (
        <View style={styles.hotspot}>
          <Icon name={hazardGlyphs.wildfire} size={hotspot.glyph} color={fill} />
          {count}
        </View>
      )}
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  face: { ...centred, ...square(TOUCH_TARGET), pointerEvents: 'none' },
  dimmed: { opacity: dimmedOpacity },
  round: { position: 'absolute', borderRadius: radius.pill },
  selection: { borderWidth: selection.ring, borderColor: colors.accentText },
  cluster: {
    ...centred,
    borderRadius: radius.pill,
    paddingBottom: 2 * cluster.glyphRise,
    backgroundColor: colors.glass,
  },
  countTag: {
    position: 'absolute',
    top: (TOUCH_TARGET - cluster.count.height) / 2 + cluster.count.drop,
    paddingHorizontal: cluster.count.padding,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
  count: { fontSize: cluster.count.fontSize, lineHeight: cluster.count.height, color: colors.page },
  hotspot: {
    ...centred,
    flexDirection: 'row',
    height: hotspot.height,
    paddingHorizontal: hotspot.padding,
    borderRadius: radius.pill,
    backgroundColor: translucent(colors.page, hotspot.opacity),
  },
  hotspotCount: { fontSize: hotspot.fontSize },
});
