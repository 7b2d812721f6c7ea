import * as v from 'valibot';
import { Text, WebLink } from '../parse/fields';
import { htmlToText } from '../parse/html';

/** A title or a name, which can come with its entities escaped twice. */
export const Name = v.pipe(v.string(), v.maxLength(600), v.transform(htmlToText), Text);
export const PageLink = v.pipe(WebLink, v.maxLength(2000));
export const Html = v.fallback(v.string(), '');

/** The readable entries of a list that a record can do without. */
export const listOf = <Entry>(entry: v.GenericSchema<unknown, Entry>) =>
  v.pipe(
    v.fallback(v.optional(v.array(v.unknown()), []), []),
    v.transform((values) =>
      values.map((value) => v.safeParse(entry, value)).flatMap((result) => (result.success ? [result.output] : [])),
    ),
  );
