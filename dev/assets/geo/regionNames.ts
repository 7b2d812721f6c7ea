/** GeoNames spellings that an English reader would stumble over. */
const RESPELLED: Record<string, string> = {
  'Adygeya Republic': 'Adygea',
  Araucania: 'Araucanía',
  Arkhangelskaya: 'Arkhangelsk Oblast',
  'Autonomous Region in Muslim Mindanao': 'Bangsamoro',
  Biobio: 'Biobío',
  'Buryatiya Republic': 'Buryatia',
  'Kabardino-Balkariya Republic': 'Kabardino-Balkaria',
  'Kalmykiya Republic': 'Kalmykia',
  'Karachayevo-Cherkesiya Republic': 'Karachay-Cherkessia',
  'Khakasiya Republic': 'Khakassia',
  'Ingushetiya Republic': 'Ingushetia',
  "Leningradskaya Oblast'": 'Leningrad Oblast',
  'Mordoviya Republic': 'Mordovia',
  'Oryol oblast': 'Oryol Oblast',
  'Region of Magallanes': 'Magallanes',
  'Republic of Tyva': 'Tuva',
  'St.-Petersburg': 'Saint Petersburg',
  'Stavropol Kray': 'Stavropol Krai',
  Valparaiso: 'Valparaíso',
  'Zabaykalskiy (Transbaikal) Kray': 'Zabaykalsky Krai',
};

export const BARE_DIRECTION = /^((far|upper|north|south|east|west|central|centre)(ern)?[ -]?)+$/i;
const KIND_OF_REGION: Record<string, string> = { BW: 'District', FJ: 'Division', SD: 'State', ZM: 'Province' };

/** "Eastern" says nothing alone, so it becomes "Eastern Division". Taiwan's four entries are long out of use. */
export function readableRegion(name: string | undefined, countryCode: string): string | undefined {
  if (!name || countryCode === 'TW') return undefined;
  return BARE_DIRECTION.test(name) ? `${name} ${KIND_OF_REGION[countryCode] ?? 'Region'}` : (RESPELLED[name] ?? name);
}
