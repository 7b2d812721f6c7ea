import { unwrap } from '@lib/sources/nws/prose';

it.each([
  ['One line\nand the next.\r\n\r\nA second  paragraph.', 'One line and the next.\n\nA second paragraph.'],
  ['* WHEN...Until 1115 PM CDT.', 'When: Until 11:15 PM CDT.'],
  [
    '* MORE DETAILS...\n- The river is\nrising.\n- Outlook...A crest tonight.',
    'More details:\n• The river is rising.\n• Outlook: A crest tonight.',
  ],
  ['Towns in the path include...\nAlex and Bradley.', 'Towns in the path include: Alex and Bradley.'],
  ['These rivers are high...', 'These rivers are high:'],
  ['* WIND...West 20 mph...easing tonight.', 'Wind: West 20 mph, easing tonight.'],
  ['...HIGH WIND FOR THE COAST\nUNTIL 8 PM PDT...', 'High Wind for the Coast until 8 PM PDT.'],
  ['FRWOUN\n\n* AT 905 AM CDT, a fire was seen.', 'At 9:05 AM CDT, a fire was seen.'],
])('unwraps %j', (teletype, paragraphs) => {
  expect(unwrap(teletype)).toBe(paragraphs);
});
