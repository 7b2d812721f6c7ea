import { SourceFailure } from '@lib/sources/failure';
import { parseXml } from '@lib/sources/parse/xml';

const nested = (depth) => `${'<a>'.repeat(depth)}x${'</a>'.repeat(depth)}`;

describe('parseXml', () => {
  it('keeps values as strings and prefixes in names, and makes arrays of listed tags', () => {
    const xml = '\uFEFF<?xml version="1.0"?>\r\n<feed><item id="1"><geo:lat>01.50</geo:lat></item><ok>true</ok></feed>';
    expect(parseXml(xml, ['item'])).toEqual({ feed: { item: [{ 'geo:lat': '01.50' }], ok: 'true' } });
  });

  it('decodes entities once and leaves CDATA as it is', () => {
    const xml = '<r><a>&lt;p&gt;d&#039;Ivoire&#x2019; &amp;amp;</a><b><![CDATA[<!DOCTYPE html><p>&amp;]]></b></r>';
    expect(parseXml(xml, [])).toEqual({ r: { a: "<p>d'Ivoire’ &amp;", b: '<!DOCTYPE html><p>&amp;' } });
  });

  it('reads 64 levels', () => {
    expect(parseXml(nested(64), [])).toHaveProperty(Array(64).fill('a'), 'x');
  });

  it.each([
    ['a DOCTYPE', '<!DOCTYPE r [<!ENTITY e "x">]><r>&e;</r>', /DOCTYPE/],
    ['a DOCTYPE after the root', '<r note="<!--"><!DOCTYPE r [<!ENTITY e "x">]>&e;</r>', /DOCTYPE/],
    ['65 levels', nested(65), /deeper than 64/],
    ['a hundred thousand levels', nested(100_000), /deeper than 64/],
    ['a reply cut between tags', '<r><item>one</item><item>', /cut short/],
    ['a reply cut inside a tag', '<r><item>one</item><it', /cut short/],
    ['crossed tags', '<r><a><b></a></b></r>', /ill-formed/],
  ])('refuses %s and names the cause', (_, xml, cause) => {
    expect(() => parseXml(xml, [])).toThrow(SourceFailure);
    expect(() => parseXml(xml, [])).toThrow(cause);
  });

  it.each([
    '',
    '{"error":"blocked"}',
    '<!DOCTYPE html>\n<html><body>Sign in<br></body></html>',
    '<html><p>Sign in</html>',
  ])('gives the ordinary message for %j', (body) =>
    expect(() => parseXml(body, [])).toThrow(new SourceFailure('unreadable').message),
  );
});
