import { foldText } from '@lib/util/text';

/** What each short form can stand for, the likeliest first. */
const SHORT_FORMS = new Map(
  Object.entries({
    bch: ['beach'],
    cd: ['ciudad'],
    cdad: ['ciudad'],
    ft: ['fort'],
    gen: ['general'],
    gral: ['general'],
    hts: ['heights'],
    mt: ['mount', 'mont', 'monte'],
    mtn: ['mountain'],
    pt: ['point', 'port'],
    pta: ['punta', 'ponta'],
    pto: ['puerto', 'porto'],
    sn: ['san'],
    spgs: ['springs'],
    st: ['saint', 'sankt', 'sint'],
    sta: ['santa'],
    ste: ['sainte'],
    stgo: ['santiago'],
    sto: ['santo'],
  }),
);

/** Only at the start: further on, a lone letter is a word of its own. */
const INITIALS = new Map(Object.entries({ n: ['north'], s: ['south', 'san', 'sao'], e: ['east'], w: ['west'] }));

const MOST_SPELLINGS = 16;

/** Says what sort of area a name belongs to. People add these and leave them off freely. */
export const KIND_OF_AREA =
  /^(canton|county|department|district|division|do|estado|governorate|krai|oblast|of|parish|prefecture|province|provincia|region|state|the)$/;

export const wordsOf = (text: string): string[] => foldText(text).match(/\S+/g) ?? [];

/** Names are compared folded and without their spaces, so that "Le Mans" and "LeMans" are one. */
export const keyOf = (name: string) => wordsOf(name).join('');

/** The keys that these words can mean, beginning with the words as they stand. */
export function spellingsOf(words: readonly string[]): string[] {
  // Alone, "sta" is more likely the start of Stamford.
  if (words.length === 1) return [...words];
  return words.reduce(
    (starts, word, index) => {
      const longForms = SHORT_FORMS.get(word) ?? (index === 0 ? INITIALS.get(word) : undefined) ?? [];
      return [word, ...longForms].flatMap((form) => starts.map((start) => start + form)).slice(0, MOST_SPELLINGS);
    },
    [''],
  );
}
