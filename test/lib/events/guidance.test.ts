import { guidanceFor } from '@lib/events/guidance';
import { isTrackedCyclone, weatherKindOf } from '@lib/events/weatherKind';
import { hazardTypeOf } from '@lib/sources/nws/products';
import { report } from '../../support/events';

const alert = (product, area = 'Parts of Iowa') =>
  report('nws:a', { type: hazardTypeOf(product), title: `${product} · ${area}`, placement: 'area' });

describe('the kind of weather', () => {
  test.each([
    ['Tornado Watch', 'tornado'],
    ['Severe Thunderstorm Warning', 'thunderstorm'],
    ['Hurricane Warning', 'cyclone'],
    ['Tropical Storm Watch', 'cyclone'],
    ['Extreme Wind Warning', 'cyclone'],
    ['Blizzard Warning', 'winter'],
    ['Ice Storm Warning', 'winter'],
    ['Wind Chill Advisory', 'winter'],
    ['Extreme Cold Warning', 'winter'],
    ['High Wind Warning', 'wind'],
    ['Blowing Dust Advisory', 'wind'],
    ['Extreme Heat Warning', 'heat'],
    ['Storm Surge Warning', undefined],
    ['Red Flag Warning', undefined],
  ])('of a %s is %s', (product, kind) => {
    expect(weatherKindOf(alert(product))).toBe(kind);
  });

  test.each([
    [{ type: 'storm', title: 'Typhoon Marilag', stormName: 'Marilag' }, 'cyclone'],
    [{ type: 'storm', title: 'Storm Daniel', stormName: 'Daniel' }, 'cyclone'],
    [{ type: 'storm', title: 'Winter Storm Fern', stormName: 'Fern' }, 'winter'],
    [{ type: 'storm', title: 'Strong winds in Fiji' }, 'wind'],
    [{ type: 'other', title: 'Heatwave in India' }, 'heat'],
    [{ type: 'wildfire', title: 'Snow Creek Fire' }, undefined],
  ])('of %j is %s', (facts, kind) => {
    expect(weatherKindOf(report('eonet:a', facts))).toBe(kind);
  });

  test('is not taken from the name of the place', () => {
    expect(weatherKindOf(alert('Heat Advisory', 'Hurricane, Utah'))).toBe('heat');
    expect(weatherKindOf(alert('Dense Fog Advisory', 'Wind River Basin, Wyoming'))).toBeUndefined();
  });

  test('tells a cyclone from a warning of one', () => {
    const storm = report('gdacs:a', { type: 'storm', title: 'Hurricane Odalys' });
    expect([storm, alert('Hurricane Warning')].map(isTrackedCyclone)).toEqual([true, false]);
  });
});

describe('what to do', () => {
  test.each([
    ['Earthquake Warning', /Drop to your hands and knees/, 'https://www.ready.gov/earthquakes'],
    ['Tsunami Warning', /far inland/, 'https://www.weather.gov/safety/tsunami'],
    ['Fire Warning', /two ways out/, 'https://www.ready.gov/wildfires'],
    ['Storm Surge Warning', /higher ground/, 'https://www.ready.gov/floods'],
    ['Ashfall Advisory', /vents shut/, 'https://www.ready.gov/volcanoes'],
    ['Typhoon Warning', /evacuation zone/, 'https://www.ready.gov/hurricanes'],
    ['Tornado Warning', /basement/, 'https://www.weather.gov/safety/tornado'],
    ['Severe Weather Statement', /thunder/, 'https://www.weather.gov/safety/thunderstorm'],
    ['Ice Storm Warning', /off the roads/, 'https://www.ready.gov/winter-weather'],
    ['Dust Storm Warning', /every light off/, 'https://www.weather.gov/safety/wind'],
    ['Heat Advisory', /heat stroke/, 'https://www.ready.gov/heat'],
  ])('under a %s fits its hazard, and is credited', (product, step, url) => {
    const { steps, basis } = guidanceFor(alert(product));
    expect(Object.values(steps).join()).toMatch(step);
    expect(basis.url).toBe(url);
  });

  test('is left out for an iceberg and for fog', () => {
    const iceberg = report('eonet:a', { type: 'ice', title: 'Iceberg A23A' });
    expect([iceberg, alert('Dense Fog Advisory')].map(guidanceFor)).toEqual([undefined, undefined]);
  });
});
