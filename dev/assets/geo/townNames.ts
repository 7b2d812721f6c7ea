import { keyOf, spellingsOf, wordsOf } from '@lib/geo/spelling';

/** Former, local and English names of large cities, by the name that the gazetteer lists. Each is for the largest town so named. */
export const OTHER_NAMES: Record<string, readonly string[]> = {
  Algiers: ['Alger'],
  Almaty: ['Alma-Ata'],
  Antwerpen: ['Anvers'],
  Athens: ['Athina'],
  Bangkok: ['Krung Thep'],
  Beijing: ['Peking'],
  Belgrade: ['Beograd'],
  Bengaluru: ['Bangalore'],
  Bern: ['Berne'],
  Brussels: ['Bruxelles'],
  Bucharest: ['București'],
  Busan: ['Pusan'],
  Chennai: ['Madras'],
  Chittagong: ['Chattogram'],
  'Ciudad Obregón': ['Obregón'],
  Cochin: ['Kochi'],
  Copenhagen: ['København'],
  Dhaka: ['Dacca'],
  Florence: ['Firenze'],
  Genève: ['Geneva', 'Genf'],
  Genoa: ['Genova'],
  Gent: ['Ghent'],
  Göteborg: ['Gothenburg'],
  Guangzhou: ['Canton'],
  Hannover: ['Hanover'],
  Havana: ['La Habana'],
  'Ho Chi Minh City': ['Saigon', 'HCMC'],
  'Kailua-Kona': ['Kona'],
  Kharkiv: ['Kharkov'],
  Kolkata: ['Calcutta'],
  Köln: ['Cologne'],
  Kraków: ['Cracow'],
  Kyiv: ['Kiev'],
  Legaspi: ['Legazpi'],
  Lisbon: ['Lisboa'],
  'Los Angeles': ['LA'],
  Luzern: ['Lucerne'],
  Macau: ['Macao'],
  Marrakesh: ['Marrakech'],
  Mecca: ['Makkah'],
  'Mexico City': ['Ciudad de México', 'CDMX'],
  Milan: ['Milano'],
  Moscow: ['Moskva'],
  Mumbai: ['Bombay'],
  Munich: ['München'],
  Naples: ['Napoli'],
  'New York City': ['NYC', 'New York'],
  'Nur-Sultan': ['Astana'],
  Nürnberg: ['Nuremberg'],
  Odessa: ['Odesa'],
  'Port Elizabeth': ['Gqeberha'],
  Prague: ['Praha'],
  Rome: ['Roma'],
  'San Francisco': ['SF'],
  Sevilla: ['Seville'],
  'The Hague': ['Den Haag'],
  Thiruvananthapuram: ['Trivandrum'],
  Turin: ['Torino'],
  'Ulan Bator': ['Ulaanbaatar'],
  Venice: ['Venezia'],
  Vienna: ['Wien'],
  Warsaw: ['Warszawa'],
  'Washington, D.C.': ['DC', 'Washington'],
  Yangon: ['Rangoon'],
};

/** How these letters are written on a keyboard that lacks them. */
const TWO_LETTER_FORMS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };
const LEFT_OFF = /^(The|City of) /;

/** "Köln" is also typed "Koeln", "St. Louis" is "Saint Louis", and "The Hague" is "Hague". */
export function keysOf(name: string): string[] {
  const writtenOut = name.replace(/[äöüøå]/gi, (letter) => TWO_LETTER_FORMS[letter.toLowerCase()]!);
  const [asListed, inFull = asListed] = spellingsOf(wordsOf(name)) as [string, string?];
  return [asListed, inFull, keyOf(writtenOut), keyOf(name.replace(LEFT_OFF, ''))];
}
