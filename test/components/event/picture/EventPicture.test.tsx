import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { illustrations } from '@assets/illustrations/images';
import { cutOf } from '@components/event/picture/cropLayout';
import { EventHero, EventThumb } from '@components/event/picture/EventPicture';
import { illustrationOf } from '@components/event/picture/illustrationOf';
import { photoKeyOf } from '@lib/events/report';
import { glyphKindOf } from '@lib/events/weatherKind';
import { type HazardEvent, type HazardType } from '@lib/model/event';
import { hazardTypeOf } from '@lib/sources/nws/products';
import { hazardGlyphs } from '@theme/glyphs';

// Jest gives every image the same value, so each stands here as its name.
jest.mock('@assets/illustrations/images', () => {
  const names = Object.keys(jest.requireActual('@assets/illustrations/images').illustrations);
  return { illustrations: Object.fromEntries(names.map((name) => [name, name])) };
});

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
    const cyclone = (lat: number) => ({ type: 'storm', title: 'Elida', stormName: 'Elida', lat });
    expect(illustrationOf(cyclone(15), 'thumb')).toBe(illustrations.cyclone_north_thumb);
    expect(illustrationOf(cyclone(-15), 'hero')).toBe(illustrations.cyclone_south_hero);
    expect(illustrationOf({ type: 'storm', title: 'Storms', lat: 15 }, 'thumb')).toBe(illustrations.storm_thumb);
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
    expect(new Set(events.map((event) => illustrationOf(event, 'thumb'))).size).toBe(products.length);
  });

  it('never shows the last event’s images in a recycled row', () => {
    render(<EventThumb event={eventOf('flood')} />);
    screen.rerender(<EventThumb event={eventOf('volcano')} />);
    expect(screen.UNSAFE_getAllByType(Image).at(-1).props.recyclingKey).toBe('volcano_thumb');
  });

  it.each([
    ['thumb', <EventThumb key="thumb" event={eventOf('tsunami')} />],
    ['hero', <EventHero key="hero" event={eventOf('tsunami')} width={358} height={190} />],
  ])('shows the Earth under its drawing as a %s, unheard by screen readers', (_variant, picture) => {
    render(picture);
    expect(screen.UNSAFE_queryAllByType(Image).length).toBeGreaterThan(1);
    expect(screen.root).not.toBeVisible();
  });
});
