import { readCap } from '@lib/sources/tsunami/read/cap';
import { readJson } from '@lib/sources/tsunami/read/json';
import { readText } from '@lib/sources/tsunami/read/text';
import { assemble, ATLANTIC_JSON, ATLANTIC_TEXT, capOf, textOf, utc } from './documents';

const fromText = (product, body) => assemble(product, { text: readText(textOf(product, body)) });
const cancellation = (instruction) =>
  readCap(
    capOf('WEAK51', [['Cancellation', 'Oregon', 'ORZ021']]).replace(
      '<web>',
      `<instruction>${instruction}</instruction>$&`,
    ),
  );

describe('the center’s instruction', () => {
  test('comes from a text’s actions, without those for governments', () => {
    const body = `...FINAL TSUNAMI THREAT MESSAGE...

RECOMMENDED ACTIONS
-------------------
  * GOVERNMENT AGENCIES SHOULD WATCH THEIR GAUGES.

  * KEEP OFF BEACHES... PIERS... AND REEFS UNTIL
    OFFICIALS ALLOW IT.`;
    expect(fromText('WECA41', body).instruction).toBe('Keep off beaches, piers, and reefs until officials allow it.');
  });

  test('comes from the evaluation in Hawaii’s layout', () => {
    const body =
      'SUBJECT - FINAL TSUNAMI ADVISORY\n\nEVALUATION\n\n WAVES ARE SMALL NOW. ONLY COUNTIES GIVE THE ALL CLEAR.';
    expect(fromText('WEHW40', body).instruction).toBe('Only counties give the all clear.');
  });

  test.each([
    [' Stay out until officials say so.  This will be the last U.S. message. ', 'Stay out until officials say so.'],
    [' N/A ', undefined],
  ])('in a CAP that says "%s" is %s', (words, instruction) => {
    expect(assemble('WEAK51', { cap: cancellation(words) })).toMatchObject({ kind: 'ended', instruction });
  });

  test('comes from the JSON’s alert, not the cancellation above it', () => {
    const document = JSON.parse(ATLANTIC_JSON);
    document.segments[0].recommendedActions = 'Go home.';
    document.segments[1].recommendedActions = 'If you are warned: * Go uphill.If you are afloat: * Stay out.';
    expect(assemble('WEXX30', { json: readJson(JSON.stringify(document)) }).instruction).toBe(
      'If you are warned: Go uphill.\nIf you are afloat: Stay out.',
    );
  });
});

describe('the earliest arrival', () => {
  test.each([
    ['WEHW40', 'THE EARLIEST THAT A WAVE CAN COME IS\n\n   0717 PM HST WED 31 DEC 2031', '2032-01-01T05:17'],
    [
      'WEZS40',
      ' * THE EARLIEST TIME FOR CURRENTS\n IS\n\n 1019 PM SST ON WEDNESDAY DECEMBER 31 2031',
      '2032-01-01T09:19',
    ],
  ])('is read from a sentence in %s', (product, words, time) => {
    expect(fromText(product, `...TSUNAMI WATCH...\n\n${words}`).earliestArrivalMs).toBe(utc(time));
  });

  test('is the first of a mainland text’s rows', () => {
    expect(assemble('WEXX30', { text: readText(ATLANTIC_TEXT) }).earliestArrivalMs).toBe(utc('2032-01-01T03:15'));
  });
});
