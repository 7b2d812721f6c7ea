import type { Country } from '@lib/geo/countries';
import { KIND_OF_AREA, wordsOf } from '@lib/geo/spelling';
import { US_STATES } from '@lib/geo/usAreas';
import { BARE_DIRECTION } from './regionNames';

type ByRegion = Record<string, Record<string, string>>;

/** The short forms that people write after a town. The US postal codes come with the states. */
// prettier-ignore
export const REGION_CODES: ByRegion = {
  AR: { 'Buenos Aires F.D.': 'CABA', 'Buenos Aires': 'BA PBA BsAs' },
  AU: {
    'Australian Capital Territory': 'ACT', 'New South Wales': 'NSW', 'Northern Territory': 'NT', Queensland: 'QLD',
    'South Australia': 'SA', Tasmania: 'TAS', Victoria: 'VIC', 'Western Australia': 'WA',
  },
  BR: {
    Acre: 'AC', Alagoas: 'AL', Amapá: 'AP', Amazonas: 'AM', Bahia: 'BA', Ceará: 'CE', 'Espírito Santo': 'ES',
    'Federal District': 'DF', Goiás: 'GO', Maranhão: 'MA', 'Mato Grosso': 'MT', 'Mato Grosso do Sul': 'MS',
    'Minas Gerais': 'MG', Pará: 'PA', Paraíba: 'PB', Paraná: 'PR', Pernambuco: 'PE', Piauí: 'PI',
    'Rio de Janeiro': 'RJ', 'Rio Grande do Norte': 'RN', 'Rio Grande do Sul': 'RS', Rondônia: 'RO', Roraima: 'RR',
    'Santa Catarina': 'SC', 'São Paulo': 'SP', Sergipe: 'SE', Tocantins: 'TO',
  },
  CA: {
    Alberta: 'AB Alta', 'British Columbia': 'BC', Manitoba: 'MB Man', 'New Brunswick': 'NB',
    'Newfoundland and Labrador': 'NL NF Nfld', 'Northwest Territories': 'NT NWT', 'Nova Scotia': 'NS', Nunavut: 'NU',
    Ontario: 'ON Ont', 'Prince Edward Island': 'PE PEI', Quebec: 'QC PQ Que', Saskatchewan: 'SK Sask', Yukon: 'YT YK',
  },
  CH: {
    Aargau: 'AG', 'Appenzell Ausserrhoden': 'AR', 'Basel-City': 'BS', 'Basel-Landschaft': 'BL', Bern: 'BE',
    Fribourg: 'FR', Geneva: 'GE', Grisons: 'GR', Jura: 'JU', Lucerne: 'LU', Neuchâtel: 'NE', 'Saint Gallen': 'SG',
    Schaffhausen: 'SH', Schwyz: 'SZ', Solothurn: 'SO', Thurgau: 'TG', Ticino: 'TI', Valais: 'VS', Vaud: 'VD',
    Zug: 'ZG', Zurich: 'ZH',
  },
  CL: { 'Santiago Metropolitan': 'RM' },
  CO: { 'Bogota D.C.': 'DC' },
  DE: {
    'Baden-Wurttemberg': 'BW', Bavaria: 'BY', Brandenburg: 'BB', Hesse: 'HE', 'Lower Saxony': 'NI NDS',
    'Mecklenburg-Vorpommern': 'MV', 'North Rhine-Westphalia': 'NW NRW', 'Rheinland-Pfalz': 'RP RLP', Saarland: 'SL',
    Saxony: 'SN', 'Saxony-Anhalt': 'ST', 'Schleswig-Holstein': 'SH', Thuringia: 'TH',
  },
  FR: { 'Île-de-France': 'IDF', "Provence-Alpes-Côte d'Azur": 'PACA' },
  GB: { 'Northern Ireland': 'NI' },
  ID: {
    'Central Java': 'Jateng', 'Central Sulawesi': 'Sulteng', 'East Java': 'Jatim', 'East Nusa Tenggara': 'NTT',
    Jakarta: 'DKI', 'North Sulawesi': 'Sulut', 'North Sumatra': 'Sumut', 'South Sulawesi': 'Sulsel',
    'West Java': 'Jabar', 'West Nusa Tenggara': 'NTB', 'West Sumatra': 'Sumbar', Yogyakarta: 'DIY',
  },
  IN: {
    'Andhra Pradesh': 'AP', Assam: 'AS', Bihar: 'BR', Chhattisgarh: 'CG', Delhi: 'DL NCR', Goa: 'GA', Gujarat: 'GJ',
    Haryana: 'HR', 'Himachal Pradesh': 'HP', 'Jammu and Kashmir': 'JK', Jharkhand: 'JH', Karnataka: 'KA', Kerala: 'KL',
    'Madhya Pradesh': 'MP', Maharashtra: 'MH', Odisha: 'OD', Punjab: 'PB', Rajasthan: 'RJ', 'Tamil Nadu': 'TN',
    Telangana: 'TS TG', 'Uttar Pradesh': 'UP', Uttarakhand: 'UK', 'West Bengal': 'WB',
  },
  MX: {
    Aguascalientes: 'Ags', 'Baja California': 'BC BCN', 'Baja California Sur': 'BCS', Campeche: 'Camp',
    Chiapas: 'Chis', Chihuahua: 'Chih', Coahuila: 'Coah', Colima: 'Col', Durango: 'Dgo', Guanajuato: 'Gto',
    Guerrero: 'Gro', Hidalgo: 'Hgo', Jalisco: 'Jal', México: 'Edomex', 'Mexico City': 'CDMX DF', Michoacán: 'Mich',
    Morelos: 'Mor', Nayarit: 'Nay', 'Nuevo León': 'NL', Oaxaca: 'Oax', Puebla: 'Pue', Querétaro: 'Qro',
    'Quintana Roo': 'QR QRoo Q', 'San Luis Potosí': 'SLP', Sinaloa: 'Sin', Sonora: 'Son', Tabasco: 'Tab',
    Tamaulipas: 'Tamps', Tlaxcala: 'Tlax', Veracruz: 'Ver', Yucatán: 'Yuc', Zacatecas: 'Zac',
  },
  MY: { 'Kuala Lumpur': 'KL' },
  PH: { 'National Capital Region': 'NCR' },
  US: {
    Alabama: 'Ala', Arizona: 'Ariz', California: 'Cal Calif', Colorado: 'Colo', Connecticut: 'Conn', Florida: 'Fla',
    Illinois: 'Ill', Massachusetts: 'Mass', Michigan: 'Mich', Minnesota: 'Minn', Mississippi: 'Miss', Oklahoma: 'Okla',
    Oregon: 'Ore', Pennsylvania: 'Penn', Tennessee: 'Tenn', Texas: 'Tex', Washington: 'Wash', Wisconsin: 'Wis',
  },
  ZA: {
    'Eastern Cape': 'EC', 'Free State': 'FS', Gauteng: 'GP', 'KwaZulu-Natal': 'KZN', Limpopo: 'LP', Mpumalanga: 'MP',
    'North West Region': 'NW', 'Northern Cape': 'NC', 'Western Cape': 'WC',
  },
};

// prettier-ignore
export const REGION_ALIASES: ByRegion = {
  BR: { 'Federal District': 'Distrito Federal' },
  CA: { 'British Columbia': 'Colombie-Britannique', 'Newfoundland and Labrador': 'Newfoundland' },
  DE: {
    Bavaria: 'Bayern', Hesse: 'Hessen', 'Lower Saxony': 'Niedersachsen',
    'North Rhine-Westphalia': 'Nordrhein-Westfalen', Saxony: 'Sachsen', Thuringia: 'Thüringen',
  },
  ES: {
    Andalusia: 'Andalucía', 'Balearic Islands': 'Baleares, Balearics', 'Basque Country': 'País Vasco, Euskadi',
    'Canary Islands': 'Canarias, Islas Canarias, Canaries', Catalonia: 'Cataluña, Catalunya',
  },
  FR: { Brittany: 'Bretagne', Corsica: 'Corse', Normandy: 'Normandie', "Provence-Alpes-Côte d'Azur": 'Provence' },
  GR: { Crete: 'Kriti' },
  IN: { 'Andaman and Nicobar': 'Andaman Islands, Andamans' },
  IT: {
    Apulia: 'Puglia', Basilicate: 'Basilicata', Lombardy: 'Lombardia', Piedmont: 'Piemonte', Sardinia: 'Sardegna',
    Sicily: 'Sicilia', 'The Marches': 'Marche', Tuscany: 'Toscana',
  },
  PH: { 'National Capital Region': 'Metro Manila' },
  PT: { Azores: 'Açores' },
};

/** Besides each country's most spoken one. */
// prettier-ignore
const OTHER_LANGUAGES: Record<string, string[]> = {
  BE: ['fr'], CH: ['fr', 'it'], DZ: ['fr'], FI: ['sv'], HT: ['fr'], IE: ['ga'], LB: ['fr'], MA: ['fr'], NZ: ['mi'],
  TN: ['fr'], US: ['es'],
};

// prettier-ignore
const EVERYDAY_NAMES: Record<string, string[]> = {
  CN: ['Zhongguo'], EG: ['Misr'], FK: ['Falklands'], FO: ['Faroes'], GR: ['Hellas', 'Ellada'], IN: ['Bharat'],
  JP: ['Nippon', 'Nihon'], KR: ['Korea'], KY: ['Cayman', 'Caymans'], RU: ['Rossiya'], SB: ['Solomons'],
  SJ: ['Svalbard'], TC: ['Turks and Caicos'], VC: ['Saint Vincent'], VG: ['BVI'], VI: ['USVI', 'Virgin Islands'],
};

/** In English and in its own languages, as the Unicode CLDR in Node has them. */
export function namesOfCountry({ code, name, aliases }: Country): string[] {
  const languages = [new Intl.Locale(`und-${code}`).maximize().language, ...(OTHER_LANGUAGES[code] ?? [])];
  const ownNames = languages.map((language) => new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(code)!);
  return [name, ...aliases, ...ownNames, ...(EVERYDAY_NAMES[code] ?? [])];
}

/** "Waikato Region" is also "Waikato", though "Eastern Region" is not "Eastern". */
export function namesOfRegion(countryCode: string, name: string): string[] {
  const bare = wordsOf(name)
    .filter((word) => !KIND_OF_AREA.test(word))
    .join(' ');
  const aliases = REGION_ALIASES[countryCode]?.[name]?.split(', ') ?? [];
  return [name, ...(bare && !BARE_DIRECTION.test(bare) ? [bare] : []), ...aliases];
}

export function codesOfRegion(countryCode: string, name: string): string {
  const state = countryCode === 'US' ? US_STATES.find((other) => other.name === name) : undefined;
  return [state?.code, REGION_CODES[countryCode]?.[name]].join(' ');
}
