import fc from 'fast-check';
import { htmlToText } from '@lib/sources/parse/html';

describe('htmlToText', () => {
  it.each([
    [
      'paragraphs',
      '<h2>Floods</h2>\n<p>Rivers\r\n are <b>still</b> rising.</p><p>&nbsp;</p>',
      'Floods\n\nRivers are still rising.',
    ],
    [
      'lists',
      '<p>Needs</p><ul>\n<li>Water</li>\n<li><p>Tents</p></li><li> </li></ul>Soon',
      'Needs\n\n• Water\n• Tents\n\nSoon',
    ],
    ['nested and unclosed lists', '<ol><li>Food<ul><li>Rice</ul><li>Fuel', '• Food\n• Rice\n• Fuel'],
    ['line breaks', 'One<br>two<br/><br />three', 'One\ntwo\n\nthree'],
    [
      'tables',
      '<table><tr><td>Homes</td><td>40</td></tr><tr><td>Wells</td><td>3</td></tr></table>',
      'Homes | 40\nWells | 3',
    ],
    [
      'empty cells, and paragraphs in cells',
      '<table><tr><th></th><th>2025</th><th>2026</th></tr><tr><td><p>Dead</p></td><td></td><td><p>3</p></td></tr></table>Next',
      '| 2025 | 2026\nDead | | 3\n\nNext',
    ],
    [
      'raised and lowered figures',
      '1,200<sup><a>3</a></sup> in 5 km<sup>2</sup>, SO<sub>2</sub> on the 4<sup>th</sup>',
      '1,200³ in 5 km², SO₂ on the 4th',
    ],
    ['scripts, styles and comments', '<style>p{}</style>Safe<script>run("<p>")</script><!-- no -->', 'Safe'],
    ['entities escaped twice', 'Food &amp;amp; water&amp;#8217;s', 'Food & water’s'],
    ['tags escaped twice', '<p>One</p>&lt;p&gt;Two&lt;script&gt;run()&lt;/script&gt;&lt;/p&gt;', 'One\n\nTwo'],
    ['signs that are not markup', 'Children <5 and adults > 60, R&D', 'Children <5 and adults > 60, R&D'],
  ])('reads %s', (_, html, text) => expect(htmlToText(html)).toBe(text));

  it('never shows a tag, however the markup is jumbled', () => {
    const piece = fc.constantFrom(
      '<p>',
      '</p>',
      '<li>',
      '</ul>',
      '<br>',
      '<a href="x">',
      '&lt;b&gt;',
      '&amp;lt;/i&amp;gt;',
      '</script>',
      ' word ',
      '\n',
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
        expect(htmlToText(pieces.join(''))).not.toMatch(/[<>&]|\n{3}| {2}/);
      }),
      { seed: 11 },
    );
  });
});
