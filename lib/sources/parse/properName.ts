const WORD = /[A-Za-zÀ-ÿ'’]+/g;
const INITIALS = /^(?:[B-DF-HJ-NP-TV-XZ]+|US|I{2,3})$/;
const CLIPPED_WORDS = ['RD', 'ST', 'MT', 'MTN', 'LN', 'DR', 'CRK', 'FT'];

/** "COVE CREEK" becomes "Cove Creek". Initials and words already in mixed case, such as "McKay", stay. */
export function properName(name: string): string {
  return name.replace(WORD, (word) => {
    const isInitials = INITIALS.test(word) && !CLIPPED_WORDS.includes(word);
    return isInitials || word !== word.toUpperCase() ? word : word.charAt(0) + word.slice(1).toLowerCase();
  });
}
