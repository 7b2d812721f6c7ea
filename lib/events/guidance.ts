import type { HazardEvent, HazardType } from '@lib/model/event';
import { weatherKindOf, type WeatherKind } from './weatherKind';

export interface Guidance {
  /** "Before and during a cyclone" */
  scope: string;
  /** Under their headings, the most urgent first. They hold in any country, so they name no phone number. */
  steps: Record<string, string[]>;
  /** The official advice that it is written from. */
  basis: { name: string; url: string };
}

const readyGov = (page: string) => ({ name: 'Ready.gov', url: `https://www.ready.gov/${page}` });
const weatherService = (page: string) => ({
  name: 'the US National Weather Service',
  url: `https://www.weather.gov/safety/${page}`,
});

const LEAVE_WHEN_TOLD = 'If you are told to evacuate, go at once.';
const FALLEN_LINES = 'Treat every fallen power line as live, and keep well away.';
const GENERATORS = 'Run a generator or grill only outdoors, far from windows. Its fumes kill.';

const GUIDANCE: Record<WeatherKind | Exclude<HazardType, 'storm' | 'ice' | 'other'>, Guidance> = {
  earthquake: {
    scope: 'During and after an earthquake',
    steps: {
      'While it shakes': [
        'Drop to your hands and knees, cover your head and neck, and hold on, under a strong table if one is near.',
        'Indoors, do not run out. In bed, stay there with a pillow over your head.',
        'Outdoors or driving, stop in the open, clear of buildings, bridges and wires.',
      ],
      Afterwards: [
        'By the sea, head for high ground after strong or long shaking. Do not wait for a warning.',
        'Get out of a damaged building by the stairs, and stay out. Aftershocks are likely.',
        'If you are trapped, shield your mouth from dust, then text or knock on a pipe or wall.',
      ],
    },
    basis: readyGov('earthquakes'),
  },
  tsunami: {
    scope: 'When a tsunami may be coming',
    steps: {
      'On the coast': [
        'Under a warning, or if told to evacuate, get as high or as far inland as you can, now.',
        'Do the same after strong or long shaking, or if the sea roars, rises or drains away.',
        'With no time to get away, climb to the top floors of a tall concrete building.',
        'Under an advisory, leave the water, beaches and harbours. Never go to watch.',
      ],
      Afterwards: [
        'Waves keep coming for hours, and a later one can be the largest.',
        'Go back only when local officials say that you may.',
      ],
    },
    basis: weatherService('tsunami'),
  },
  wildfire: {
    scope: 'When a wildfire is near',
    steps: {
      'If it is close': [
        'Go at once if you are told to evacuate, and sooner if you feel in danger.',
        'Know two ways out, and keep medicines, papers and a charged phone packed.',
        'If you are trapped, call the emergency number, say where you are and turn the lights on.',
      ],
      'In smoke': [
        'Unless you must leave, stay in a room that is shut off from outside air.',
        'Outdoors, wear a close-fitting N95 or FFP2 mask.',
      ],
      Afterwards: ['Return only when officials allow it. Ash and charred ground can hide live embers.'],
    },
    basis: readyGov('wildfires'),
  },
  flood: {
    scope: 'During and after a flood',
    steps: {
      'As water rises': [
        `Move to higher ground. ${LEAVE_WHEN_TOLD}`,
        'Never wade or drive into floodwater. A current 15 cm (6 in) deep can topple you, and twice that can carry off a car.',
        'Keep off bridges over fast water.',
        'If you are cut off indoors, go to the top floor and call for help. A closed attic can trap you.',
      ],
      Afterwards: [
        'Keep out of standing water, which can be polluted or electrified, and touch nothing electrical that is wet.',
        GENERATORS,
      ],
    },
    basis: readyGov('floods'),
  },
  volcano: {
    scope: 'During an eruption or ashfall',
    steps: {
      'Near the volcano': [
        `Stay out of closed areas. ${LEAVE_WHEN_TOLD}`,
        'Avoid the land downwind, and the river valleys below, where mudflows run.',
      ],
      'When ash falls': [
        'Stay indoors with windows, doors and vents shut.',
        'If you must go out, protect your eyes and wear a close-fitting N95 or FFP2 mask.',
        'Do not drive through thick ash, or climb on a roof to clear it.',
      ],
    },
    basis: readyGov('volcanoes'),
  },
  drought: {
    scope: 'During a drought',
    steps: {
      'Save water': [
        'Keep to any local limits on water use.',
        'Mend leaks, take short showers, and wash only full loads.',
        'Catch rinsing water for plants, and water them early or late in the day.',
      ],
    },
    basis: readyGov('drought'),
  },
  cyclone: {
    scope: 'Before and during a cyclone',
    steps: {
      'Before it arrives': [
        `Find out whether you are in an evacuation zone. ${LEAVE_WHEN_TOLD}`,
        'Put by several days of water, food and medicine, and charge your phone.',
        'Bring in whatever could blow away, and shutter the windows.',
      ],
      'During the storm': [
        'Shelter in an inner room without windows. A sudden calm may be the eye, so stay there.',
        'If water comes in, go up, but not into a closed attic. Never wade or drive into floodwater.',
      ],
      Afterwards: [FALLEN_LINES, GENERATORS],
    },
    basis: readyGov('hurricanes'),
  },
  tornado: {
    scope: 'When a tornado threatens',
    steps: {
      'Under a warning': [
        'Go now to a basement or storm shelter, or else a small windowless room on the lowest floor.',
        'Get low, and cover your head and neck.',
        'Leave a mobile home or vehicle for the nearest solid building. Never shelter under an overpass.',
        'With no building in reach, lie in a ditch or hollow with your head covered.',
      ],
      'Under a watch': ['Decide where you will shelter, and stay where you can hear a warning.'],
    },
    basis: weatherService('tornado'),
  },
  thunderstorm: {
    scope: 'During a severe storm',
    steps: {
      'Take shelter': [
        'At the first thunder, go into a solid building, or failing that a car with a hard roof.',
        'Get off the water and open ground. Trees, sheds and tents are no shelter.',
        'Indoors, keep away from windows, plumbing and anything plugged in.',
      ],
      Afterwards: ['Stay in for 30 minutes after the last thunder.', 'Never drive into a flooded road.', FALLEN_LINES],
    },
    basis: weatherService('thunderstorm'),
  },
  winter: {
    scope: 'In snow, ice or severe cold',
    steps: {
      'Keep warm': [
        'Stay indoors and off the roads if you can. Outdoors, wear layers and cover your skin.',
        'If your car is stuck, stay in it, and keep snow clear of the exhaust pipe.',
        `Never heat a home with an oven. ${GENERATORS}`,
      ],
      'Look after others': [
        'Check on older neighbours and small children.',
        'Confusion, drowsiness or slurred speech can mean hypothermia. Call for help, and warm the chest and head first.',
      ],
    },
    basis: readyGov('winter-weather'),
  },
  wind: {
    scope: 'In high wind or blowing dust',
    steps: {
      'At home': [
        'Tie down or bring in loose things before the wind rises.',
        'Stay in a solid building, away from windows. Outdoors, keep clear of trees.',
        FALLEN_LINES,
      ],
      'On the road': [
        'Slow down and hold the wheel firmly. Gusts can overturn tall vehicles and trailers.',
        'If dust hides the road, park well off it with the parking brake set and every light off, brake lights too.',
      ],
    },
    basis: weatherService('wind'),
  },
  heat: {
    scope: 'In extreme heat',
    steps: {
      'Keep cool': [
        'Spend the hottest hours somewhere air-conditioned if you can. A fan alone is not enough.',
        'Drink often, dress lightly and put off hard work.',
        'Never leave a person or a pet in a parked car.',
      ],
      'Look after others': [
        'Check on anyone who is old, very young, ill or alone.',
        'Confusion, fainting or very hot skin can mean heat stroke. Call the emergency number and cool the person, but give no drink.',
      ],
    },
    basis: readyGov('heat'),
  },
};

/** General advice for an event's hazard. Nothing where none would fit, as for an iceberg or fog. */
export function guidanceFor(event: HazardEvent): Guidance | undefined {
  const hazard = weatherKindOf(event) ?? event.type;
  if (hazard === 'ice' || hazard === 'other') return undefined;
  return GUIDANCE[hazard === 'storm' ? 'thunderstorm' : hazard];
}
