import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { RadialGradient } from 'react-native-svg';
import { cutOf } from '@components/event/picture/cropLayout';
import { EventPicture } from '@components/event/picture/EventPicture';
import { illustrationOf } from '@components/event/picture/illustrations';
import { photoKeyOf } from '@lib/events/report';
import { glyphKindOf } from '@lib/events/weatherKind';
import { HAZARD_TYPES, type HazardEvent, type HazardType } from '@lib/model/event';
import { hazardTypeOf } from '@lib/sources/nws/products';
import { hazardGlyphs } from '@theme/glyphs';

const TONGA = { lat: -20.54, lon: -175.38 };
const eventOf = (type: HazardType) =>
  ({ ...TONGA, type, title: 'Event', severity: 'extreme', photoKey: photoKeyOf(TONGA) }) as HazardEvent;

describe('an event’s picture', () => {
  it('is cut where its photo key says, and wider towards the poles', () => {
    expect(cutOf(photoKeyOf(TONGA), 4).centre).toEqual({ lat: -20.5, lon: -175.4 });
    expect(cutOf(photoKeyOf({ lat: 0, lon: 0 }), 4).worldWidth).toBe(1440);
    expect(cutOf(photoKeyOf({ lat: -60, lon: 0 }), 4).worldWidth).toBeCloseTo(720);
  });

  it('turns a cyclone the way of its hemisphere, and draws other storms differently', () => {
    const cyclone = (lat: number) => illustrationOf({ type: 'storm', title: 'Elida', stormName: 'Elida', lat });
    expect([cyclone(15).mirrored, cyclone(-15).mirrored]).toEqual([false, true]);
    expect(illustrationOf({ type: 'storm', title: 'Storms', lat: 15 }).layers).not.toEqual(cyclone(15).layers);
  });

  it('has a glyph and a drawing for each kind of weather', () => {
    const products = [
      'Hurricane',
      'Winter Storm',
      'Severe Thunderstorm',
      'Tornado',
      'High Wind',
      'Extreme Heat',
      'Red Flag',
    ];
    const events = products.map((name) => ({
      ...eventOf(hazardTypeOf(`${name} Warning`)),
      title: `${name} Warning · Iowa`,
    }));
    expect(new Set(events.map((event) => hazardGlyphs[glyphKindOf(event)])).size).toBe(products.length);
    expect(new Set(events.map((event) => illustrationOf(event).layers)).size).toBe(products.length);
  });

  it('shares no gradient with another picture', () => {
    render(
      <>
        {HAZARD_TYPES.map((type) => (
          <EventPicture key={type} event={eventOf(type)} variant="thumb" />
        ))}
      </>,
    );
    const ids = screen.UNSAFE_getAllByType(RadialGradient).map(({ props }) => props.id);
    expect(new Set(ids).size).toBe(ids.length);
  });

  it.each(['thumb', 'hero'] as const)('shows the Earth as a %s, unheard by screen readers', (variant) => {
    render(<EventPicture event={eventOf('tsunami')} variant={variant} />);
    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 358, height: 190 } } });
    expect(screen.UNSAFE_queryAllByType(Image)).not.toHaveLength(0);
    expect(screen.root).not.toBeVisible();
  });
});
