import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { markerLook } from '@components/map/look';
import { glyphKindOf } from '@lib/events/weatherKind';
import type { HazardEvent } from '@lib/model/event';
import { bandLook } from '@theme/severity';
import { colors, radius, translucent } from '@theme/tokens';
import { HazardDisc } from '../HazardDisc';
import { cutOf } from './cropLayout';
import { EarthCrop } from './EarthCrop';
import { Illustration } from './Illustration';
import { illustrationOf } from './illustrations';

const THUMB = { size: 72, pointsPerDegree: 3.5, disc: 24 };
/** `eventAt` is the share of the height above the event, which leaves the lower part to the title. */
const HERO = { pointsPerDegree: 11, illustration: 200, lineWeight: 0.55, eventAt: 0.38 };

const halos = markerLook.halos.map(({ size, opacity }) => ({
  width: size,
  height: size,
  backgroundColor: translucent(bandLook.extreme.fill, opacity),
}));

/** The event's own place on the bundled Earth. A thumb has its own size; a hero fills its parent. */
export function EventPicture({ event, variant }: { event: HazardEvent; variant: 'thumb' | 'hero' }) {
  return variant === 'thumb' ? <Thumb event={event} /> : <Hero event={event} />;
}

const Thumb = memo(function Thumb({ event }: { event: HazardEvent }) {
  return (
    <View style={styles.thumb} aria-hidden>
      <EarthCrop {...cutOf(event.photoKey, THUMB.pointsPerDegree)} width={THUMB.size} height={THUMB.size}>
        <View style={styles.centred}>
          <Illustration {...illustrationOf(event)} size={THUMB.size} />
        </View>
        <View style={styles.frame}>
          <HazardDisc kind={glyphKindOf(event)} severity={event.severity} size={THUMB.disc} />
        </View>
      </EarthCrop>
    </View>
  );
});

const Hero = memo(function Hero({ event }: { event: HazardEvent }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  // The crop overflows at the top, which lifts its middle to where the event belongs.
  const cropHeight = Math.ceil(2 * height * (1 - HERO.eventAt));
  return (
    <View
      style={styles.hero}
      // A browser measures a hidden tab as empty; the picture is kept for the return.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      aria-hidden
    >
      <EarthCrop {...cutOf(event.photoKey, HERO.pointsPerDegree)} width={width} height={cropHeight}>
        <View style={styles.centred}>
          <Illustration {...illustrationOf(event)} size={HERO.illustration} lineWeight={HERO.lineWeight} />
        </View>
        <View style={styles.centred}>
          {event.severity === 'extreme' && halos.map((halo) => <View key={halo.width} style={[styles.halo, halo]} />)}
          <HazardDisc kind={glyphKindOf(event)} severity={event.severity} />
        </View>
      </EarthCrop>
    </View>
  );
});

const styles = StyleSheet.create({
  thumb: { width: THUMB.size, borderRadius: radius.small, overflow: 'hidden' },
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
  centred: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', borderRadius: radius.pill },
});
