export interface Region {
  label: string;
  /** A regular expression for the region's adjectives. */
  pattern: string;
  /** ISO 3166-1 alpha-2 codes. */
  countries: string[];
}

function defineRegion(label: string, countries: string, pattern = label.toLowerCase()): Region {
  return {label, pattern, countries: countries.split(' ')};
}

export const ENGLISH_SPEAKING_REGION = defineRegion(
  'In English',
  'US GB CA AU NZ IE',
  'in english|english (?:language|speaking|only)',
);

export const REGIONS: Region[] = [
  ENGLISH_SPEAKING_REGION,
  defineRegion('Latin American', 'MX BR AR CL CO PE UY', 'latin american?|south american'),
  defineRegion('American', 'US', '(?<!(?:native|african|with an) )american'),
  defineRegion('Korean', 'KR', '(?:south )?korean(?! war)|from (?:south )?korea'),
  defineRegion('Japanese', 'JP', 'japanese|from japan|j(?= horror)'),
  defineRegion('Chinese', 'CN HK TW', 'chinese|from china|mandarin|cantonese|taiwanese'),
  defineRegion('Hong Kong', 'HK'),
  defineRegion('Indian', 'IN', 'indian|from india|bollywood|hindi|tamil|telugu|malayalam'),
  defineRegion('Thai', 'TH'),
  defineRegion('Indonesian', 'ID'),
  defineRegion('Filipino', 'PH'),
  defineRegion('Asian', 'KR JP CN HK TW TH ID PH VN'),
  defineRegion('British', 'GB', 'british(?! humou?r)|uk|from (?:england|britain)|scottish'),
  defineRegion('Irish', 'IE', 'irish|from ireland'),
  defineRegion('French', 'FR', 'french(?! revolution)|from france'),
  defineRegion('German', 'DE AT', 'german(?! shepherd)|from germany'),
  defineRegion('Italian', 'IT', 'italian|from italy'),
  defineRegion('Spanish-language', 'ES MX AR CL CO', 'in spanish|spanish (?:language|speaking)'),
  defineRegion('Spanish', 'ES', 'spanish|from spain'),
  defineRegion('Mexican', 'MX', 'mexican(?! (?:drug|cartel))|from mexico'),
  defineRegion('Brazilian', 'BR', 'brazilian|from brazil'),
  defineRegion('Argentine', 'AR', 'argentin(?:e|ian)|from argentina'),
  defineRegion('Swedish', 'SE', 'swedish|from sweden'),
  defineRegion('Danish', 'DK', 'danish|from denmark'),
  defineRegion('Norwegian', 'NO', 'norwegian|from norway'),
  defineRegion('Nordic', 'SE DK NO FI IS', 'nordic|scandinavian|scandi|finnish|icelandic'),
  defineRegion('Dutch', 'NL'),
  defineRegion('Polish', 'PL'),
  defineRegion('Russian', 'RU SU'),
  defineRegion('Turkish', 'TR'),
  defineRegion('Iranian', 'IR', 'iranian|persian'),
  defineRegion('Israeli', 'IL'),
  defineRegion('Nigerian', 'NG', 'nigerian|nollywood'),
  defineRegion('European', 'FR DE IT ES SE DK NO FI IS NL BE PL AT CH CZ HU RO GR PT'),
  defineRegion('Australian', 'AU', 'australian|aussie|from australia'),
  defineRegion('New Zealand', 'NZ', 'new zealand|kiwi'),
  defineRegion('Canadian', 'CA', 'canadian|from canada'),
];
