import { excerpt } from '@lib/sources/parse/html';

describe('excerpt', () => {
  it.each([
    ['leaves a short text whole', 'The river fell.', 'The river fell.'],
    ['ends with a paragraph', 'The river is falling.\n\nGood. Roads are open again.', 'The river is falling. […]'],
    ['ends with a sentence', 'The river is falling. Roads are open again.', 'The river is falling. […]'],
    ['ends with a word', 'The river is falling and the roads are open', 'The river is falling and the […]'],
  ])('%s', (_, text, opening) => expect(excerpt(text, 30)).toBe(opening));
});
