import { DAY, HOUR } from '@lib/util/time';

export interface ReliefReport {
  title: string;
  publishers: string[];
  countries: string[];
  /** ReliefWeb's own names, such as "Flash Flood". */
  hazards?: string[];
  publishedMs: number;
  html: string;
}

export interface ReliefDisaster {
  name: string;
  glide: string;
  countries: string[];
  startedMs: number;
  html: string;
  /** Only the API tells these two. */
  status?: 'alert' | 'ongoing' | 'past';
  changedMs?: number;
}

const paragraph = (text: string) => `<p>${text}</p>`;
const section = (heading: string, ...items: string[]) =>
  `<h3>${heading}</h3><ul>${items.map((item) => `<li>${item}</li>`).join('')}</ul>`;

const REPORTS = [
  {
    hoursAgo: 0.7,
    title: 'Ghana: White Volta floods, flash update 2',
    publishers: ['Regional Relief Coordination Office'],
    countries: ['Ghana'],
    hazards: ['Flood'],
    parts: [
      paragraph(
        'Four days of heavy rain have pushed the White Volta over its banks in three northern districts. The river is expected to crest within two days, and low-lying villages are still being evacuated by boat.',
      ),
      section(
        'Highlights',
        'About 31,000 people are affected, and 8,400 have left their homes.',
        'Twenty-two schools and community halls are in use as shelters.',
        'Two bridges on the main northern road are closed to trucks.',
      ),
      paragraph(
        'Safe water is the most urgent need, as most hand pumps in the flooded area are under water. Treatment tablets for 6,000 households arrived this morning.',
      ),
    ],
  },
  {
    hoursAgo: 2.5,
    title: 'Nepal: Helicopters reach villages cut off by landslides',
    publishers: ['Mountain Rescue and Relief Network'],
    countries: ['Nepal'],
    hazards: ['Land Slide', 'Flash Flood'],
    parts: [
      paragraph(
        'A break in the cloud let crews fly food and medicine to nine hill villages that have had no road access since the slopes gave way. Fourteen injured people were brought out on the return flights.',
      ),
      section(
        'Most needed',
        'Tarpaulins and blankets for 900 families',
        'Pipe to repair spring-fed water supplies',
        'Fuel for the excavators clearing the valley road',
      ),
    ],
  },
  {
    hoursAgo: 5,
    title: 'Somalia: Water prices double as a second rainy season fails',
    publishers: ['Drylands Food Security Group'],
    countries: ['Somalia'],
    hazards: ['Drought'],
    parts: [
      paragraph(
        'A barrel of trucked water now costs twice what it did three months ago in the central regions. Herders are selling breeding animals to pay for it, which will slow their recovery when the rain returns.',
      ),
      section(
        'Response so far',
        'Water is being trucked to 140 settlements.',
        'Eighteen boreholes have been repaired.',
        'Cash grants have reached 26,000 households.',
      ),
    ],
  },
  {
    hoursAgo: 8,
    title: 'Philippines: Coastal towns move supplies ahead of the next typhoon',
    publishers: ['Island Preparedness Alliance'],
    countries: ['Philippines'],
    hazards: ['Tropical Cyclone', 'Flood'],
    parts: [
      paragraph(
        'Town councils along the eastern seaboard have checked 310 evacuation centres and moved food packs to the islands that lose their ferry first in rough seas.',
      ),
      paragraph(
        'Fishing families in the most exposed villages will receive a cash grant three days before a forecast landfall, so that they can haul out their boats and tie down their roofs.',
      ),
    ],
  },
  {
    hoursAgo: 13,
    title: 'Bolivia: Smoke closes schools as lowland fires spread',
    publishers: ['Forest Communities Emergency Fund'],
    countries: ['Bolivia (Plurinational State of)'],
    hazards: ['Wild Fire'],
    parts: [
      paragraph(
        'Classes are suspended in six eastern municipalities after a week of unhealthy air. Clinics report three times the usual number of children with breathing trouble.',
      ),
      section(
        'Priorities',
        'Masks and eye drops for 12,000 people',
        'Tanks to replace wells fouled by ash',
        'Boots and hand tools for volunteer brigades',
      ),
    ],
  },
  {
    hoursAgo: 20,
    title: 'Indonesia: Ashfall damages crops on Flores',
    publishers: ['Community Disaster Response Forum'],
    countries: ['Indonesia'],
    hazards: ['Volcano'],
    parts: [
      paragraph(
        'Ash from repeated eruptions has covered cashew and maize plots in eleven villages. About 2,700 people remain in shelters outside the exclusion zone and go back by day to feed their animals.',
      ),
      paragraph(
        'Residents near rivers that rise on the volcano are advised to move to higher ground whenever it rains heavily, because loose ash can turn into fast mudflows.',
      ),
    ],
  },
  {
    hoursAgo: 29,
    title: 'Bangladesh: Early cash helped river families leave before the water rose',
    publishers: ['Delta Early Action Partnership', 'Rural Health Volunteers'],
    countries: ['Bangladesh'],
    hazards: ['Flood'],
    parts: [
      paragraph(
        'A survey of 1,800 households on the river islands compared those who were paid before the last flood with those who were paid after it.',
      ),
      section(
        'Findings',
        'Families paid early were a third more likely to move to a shelter.',
        'They lost fewer animals and borrowed less.',
        'Most heard the warning from a neighbour before it reached their phone.',
      ),
    ],
  },
  {
    hoursAgo: 41,
    title: 'Afghanistan: Rebuilding after the earthquake, six months on',
    publishers: ['Shelter Recovery Working Group'],
    countries: ['Afghanistan'],
    hazards: ['Earthquake'],
    parts: [
      paragraph(
        'Of the 5,200 homes that were destroyed, 2,100 have been rebuilt with timber ring beams and lighter roofs. Local masons trained during the work are now leading their own crews.',
      ),
      paragraph('Some 1,400 families still live in tents. Funds in hand will house about half of them.'),
    ],
  },
  {
    hoursAgo: 55,
    title: 'Lake Chad basin: River levels and access, weekly bulletin',
    publishers: ['Regional Relief Coordination Office'],
    countries: ['Cameroon', 'Chad', 'Niger', 'Nigeria'],
    hazards: ['Flood'],
    parts: [
      paragraph(
        'The Logone and Chari rivers are falling slowly but remain above their usual level. Standing water still surrounds several camps.',
      ),
      section(
        'Access',
        'The main southern road is open to light vehicles.',
        'Boats serve 34 villages twice a week.',
        'One airstrip stays closed until its surface dries.',
      ),
    ],
  },
  {
    hoursAgo: 76,
    title: 'Haiti: Mobile clinics return to the southern peninsula',
    publishers: ['Rural Health Volunteers'],
    countries: ['Haiti'],
    parts: [
      paragraph(
        'Three mobile teams saw 1,150 patients in their first week back on the road. They vaccinated children, checked on expectant mothers and tested village water for contamination.',
      ),
      paragraph('A fourth team will start once a washed-out river crossing has been repaired.'),
    ],
  },
];

const DISASTERS = [
  {
    daysAgo: 3,
    subject: 'Floods',
    country: 'Ghana',
    glide: (year: number) => `FL-${year}-000901-GHA`,
    summary:
      'Heavy rain has pushed the White Volta over its banks in three northern districts. About 31,000 people are affected, and farmland along the river is under water.',
  },
  {
    daysAgo: 4,
    subject: 'Floods and Landslides',
    country: 'Nepal',
    glide: (year: number) => `FF-${year}-000902-NPL`,
    summary:
      'A night of intense rain set off flash floods and landslides in the central hills. Nine villages are cut off and about 900 families need shelter.',
  },
  {
    daysAgo: 5,
    subject: 'Wildfires',
    country: 'Bolivia',
    glide: (year: number) => `WF-${year}-000903-BOL`,
    summary:
      'Fires driven by hot, dry wind are burning forest and pasture in the eastern lowlands. Six municipalities have declared an emergency.',
  },
];

export const sampleReports = (now: number): ReliefReport[] =>
  REPORTS.map(({ hoursAgo, parts, ...report }) => ({
    ...report,
    publishedMs: now - hoursAgo * HOUR,
    html: parts.join('\n'),
  }));

export const sampleDisasters = (now: number): ReliefDisaster[] =>
  DISASTERS.map(({ daysAgo, subject, country, glide, summary }) => {
    const started = new Date(now - (now % DAY) - daysAgo * DAY);
    return {
      name: `${country}: ${subject} - ${started.toUTCString().slice(8, 16)}`,
      glide: glide(started.getUTCFullYear()),
      countries: [country],
      startedMs: started.getTime(),
      html: paragraph(summary),
    };
  });
