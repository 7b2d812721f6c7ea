import { memo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { markerLook } from '@components/map/look';
import { useMeasuredSize } from '@components/map/useMeasuredSize';
import { glyphKindOf } from '@lib/events/weatherKind';
import type { Size } from '@lib/map/viewport';
import type { HazardEvent } from '@lib/model/event';
import { bandLook } from '@theme/severity';
import { colors, radius, translucent } from '@theme/tokens';
import { HazardDisc } from '../HazardDisc';
import { cutOf } from './cropLayout';
import { EarthCrop } from './EarthCrop';
import { illustrationOf } from './illustrationOf';
import { PlacedImage } from './PlacedImage';

const THUMB = { size: 72, pointsPerDegree: 3.5, disc: 24 };
/** `eventAt` is the share of the height above the event, which leaves the lower part to the title. */
const HERO = { pointsPerDegree: 11, illustration: 200, eventAt: 0.38 };

const halos = markerLook.halos.map(({ size, opacity }) => ({
  width: size,
  height: size,
  backgroundColor: translucent(bandLook.extreme.fill, opacity),
}));

const THUMB_FRAME = { left: 0, top: 0, width: THUMB.size, height: THUMB.size };

/** The event's own place on the bundled Earth, for a row. */
export const EventThumb = memo(function EventThumb({ event, style }: { event: HazardEvent; style?: ViewStyle }) {
  const cut = cutOf(event.photoKey, THUMB.pointsPerDegree);
  return (
    <EarthCrop {...cut} width={THUMB.size} height={THUMB.size} style={[styles.thumb, style]} aria-hidden>
      <PlacedImage source={illustrationOf(event, 'thumb')} frame={THUMB_FRAME} />
      <View style={styles.frame}>
        <HazardDisc kind={glyphKindOf(event)} severity={event.severity} size={THUMB.disc} />
      </View>
    </EarthCrop>
  );
});

/** The same picture, filling its parent. It is drawn for the size given, and again only if the parent is taller. */
export const EventHero = memo(function EventHero({ event, ...expected }: { event: HazardEvent } & Size) {
  const {
    size: { width, height },
    onLayout,
  } = useMeasuredSize(expected);
  // The crop overflows at the top, which lifts its middle to where the event belongs.
  const cropHeight = Math.ceil(2 * height * (1 - HERO.eventAt));
  const side = HERO.illustration;
  return (
    <View style={styles.hero} onLayout={onLayout} aria-hidden>
      <EarthCrop
        {...cutOf(event.photoKey, HERO.pointsPerDegree)}
        width={width}
        height={cropHeight}
        style={styles.centred}
      >
        <PlacedImage
          source={illustrationOf(event, 'hero')}
          frame={{ left: (width - side) / 2, top: (cropHeight - side) / 2, width: side, height: side }}
        />
        {event.severity === 'extreme' && halos.map((halo) => <View key={halo.width} style={[styles.halo, halo]} />)}
        <HazardDisc kind={glyphKindOf(event)} severity={event.severity} />
      </EarthCrop>
    </View>
  );
});

const styles = StyleSheet.create({
  thumb: { borderRadius: radius.small },
  frame: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    padding: 2,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.glassBorder,
  },
  hero: { position: 'absolute', inset: 0, justifyContent: 'flex-end', overflow: 'hidden' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', borderRadius: radius.pill },
});
