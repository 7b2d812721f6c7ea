import fc from 'fast-check';
import { foldText } from '@lib/util/text';

test.each([
  ['  São   PAULO ', 'sao paulo'],
  ['Zu\u0308rich', 'zurich'],
  ['Port-Vila, Shefa.', 'port vila shefa'],
  ['North Ossetia–Alania', 'north ossetia alania'],
  ['Nuku‘alofa', 'nukualofa'],
  ["Nuku'alofa", 'nukualofa'],
  ['İzmir Diyarbakır', 'izmir diyarbakir'],
  ['Łódź Tromsø Gießen Đà Nẵng Ærø Œuf', 'lodz tromso giessen da nang aero oeuf'],
  ['\ufeffNew\u00a0York\r\n', 'new york'],
  ['Москва, 東京、서울 ガス', 'москва 東京 서울 ガス'],
  [' - ', ''],
])('%j folds to %j', (text, folded) => expect(foldText(text)).toBe(folded));

test('plain text folds alike with or without an accented word beside it', () => {
  fc.assert(
    fc.property(fc.string(), (text) => expect(foldText(`${text} é`)).toBe(foldText(`${text} e`))),
    { seed: 1 },
  );
});
