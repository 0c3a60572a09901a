const createLabelPattern = (labels: string, value: string) =>
  new RegExp(String.raw`(?<!\p{L})(?:${labels})[ .:]*(?:no ?)?(${value})(?![\p{L}\d'])`, 'gu');

const NUMBER_OR_LETTER = String.raw`\d+\p{L}?|(?<!\p{L})\p{L}\d*`;
const ENTRANCE_WORDS =
  "подъезд|подьезд|під'їзд|пад'езд|кіреберіс|парадная|pod[y']?ezd|entrance|entr[ée]e|escalier|giri[şs]";
const FLOOR_WORDS = 'этаж|эт|поверх|[ée]tage|floor|kat';

const ENTRANCE = createLabelPattern(`${ENTRANCE_WORDS}|под|п|esc`, NUMBER_OR_LETTER);
const ENTRANCE_AFTER_ORDINAL = new RegExp(
  String.raw`(?<=[ ,])(\d+)(?:-?[ыио]?й)? (?:${ENTRANCE_WORDS})(?![ .:]*\d|\p{L})`,
  'gu',
);
const INTERIOR = createLabelPattern(
  `${FLOOR_WORDS}|квартира|кв|пәтер|офис|офіс|оф|помещение|пом|комната|каб|домофон|код|kv|apartment|appartement|appt|apt|flat|b[âa]timent|b[âa]t|porte|digicode|code|bp|cs|daire|iç kapı|[dk](?=:)`,
  String.raw`\d[\d#*\p{L}]*|(?<!\p{L})\p{L}\d*`,
);
const FLOOR_AFTER_ORDINAL = new RegExp(
  String.raw`(?<=[ ,])\d+(?:-?[ыио]?й|er|[èe]me|e|\.)? (?:${FLOOR_WORDS})(?![ .:]*\d|\p{L})`,
  'gu',
);

const COUNTRY_NAMES =
  'россия|рф|российская федерация|russia|(?:республика )?(?:беларусь|казахстан)|belarus|қазақстан|kazakhstan|україна|украина|ukraine|türkiye|turkiye|turkey|france';
/** Only as a part of its own or after a postcode, since "France" also ends street names. */
const COUNTRY = new RegExp(
  String.raw`(?<=^|, ?)(?:${COUNTRY_NAMES}) ?,|(?<=, ?|\d{5}.* )(?:${COUNTRY_NAMES})$`,
  'gu',
);
/** A single-line field replaces the line breaks of a pasted address with spaces. */
const COUNTRY_WITHOUT_COMMA = new RegExp(
  String.raw`^ *(?:${COUNTRY_NAMES}) (?=.*\d)|(?<=\d.*)(?<! d[eu]) (?:${COUNTRY_NAMES}) *$`,
  'gu',
);
const ADDRESS_CAPTION = /^(?:.* )?(?:адреса?|adres(?:se)?|address) ?:[ ,]*/u;
const LINK = /[ ,]*https?:\/\/\S*/g;
/** International, Russian or Kazakh, and the other countries' national numbers, by their length. */
const PHONE_NUMBER =
  /(?:^|[ ,]+)(?:(?:тел|t[ée]l)[ .:]*)?\(?(?:\+(?:[ ().-]*\d){11,12}|8[ (-]*[3-9](?:[ ().-]*\d){9}|0(?:[ ().-]*\d){9,10})(?![ .-]*\d)/gu;
/** In an address with a Ukrainian street type, «м.» stands for «місто». */
const UKRAINIAN_STREET_TYPE = String.raw`(?<!\p{L})(?:вул|пров|просп|бул)`;
const TOWN_ABBREVIATION = new RegExp(
  String.raw`(?<=^|, ?)м[. ]+(?=[^,]+,.*${UKRAINIAN_STREET_TYPE})|(?<=${UKRAINIAN_STREET_TYPE}.*, ?)м[. ]+`,
  'gu',
);
/** Where a space is missing beside a house number: "12rue de Paris", "Тверская12". */
const MISSING_SPACE = /(?<=\d)(?=(?:rue|avenue|av|boulevard|bd)\b)|(?<=\p{L}{4})(?=\d)/gu;
const REGION_WORD =
  /(?<!\p{L})(?:область|обл|вобласць|облысы|край|республика|респ|район|р-н|ауданы|округ|oblast|mahallesi|mah|mh)(?!\p{L})/u;
const LEADING_NEIGHBOURHOOD = /^.* (?:mahallesi|mah|mh)(?!\p{L})/u;
/** A Turkish address ends in "district/province". */
const DISTRICT_BEFORE_PROVINCE = /(?<=\d.* )\p{L}{3,} ?\/(?= ?\p{L}{3})/u;
const FURTHER_NUMBERS = /(?<=\d\p{L}?)(?:[ ,]+\d+\p{L}?)+$/u;
const POSTCODE = /(?<!\d)\d{5,6}(?!\d)/g;

/** The line breaks of a pasted address separate its parts, as commas do. */
export function joinLines(text: string): string {
  return text.trim().replace(/[\s,]*[\n\r\u2028\u2029]\s*/g, ', ');
}

/** Removes what no map holds from normalised text, such as the flat, the door code or a link. */
export function removeAddressExtras(text: string): { text: string; entranceLabel?: string } {
  const trimmedText = text
    .trim()
    .replace(LINK, '')
    .replace(PHONE_NUMBER, '')
    .replace(ADDRESS_CAPTION, '')
    .replace(TOWN_ABBREVIATION, '')
    .replace(COUNTRY, '')
    .replace(MISSING_SPACE, ' ');
  let entranceLabel: string | undefined;
  const takeEntranceLabel = (_: string, label: string) => {
    entranceLabel = label;
    return ',';
  };
  const addressText = trimmedText
    .replace(ENTRANCE, takeEntranceLabel)
    .replace(ENTRANCE_AFTER_ORDINAL, takeEntranceLabel)
    .replace(INTERIOR, ',')
    .replace(FLOOR_AFTER_ORDINAL, ',');
  // With no house number and no entrance of a named building, the words are a name: "Квартира 44".
  const hasNumberedEntrance = /\d/.test(entranceLabel ?? '');
  const isAddress = (hasNumberedEntrance ? /[\p{L}\d]/u : /\d/).test(addressText);
  return isAddress ? { text: addressText, entranceLabel } : { text: trimmedText };
}

/** Removes the postcode, country, region and district, which the map may lack for a street. */
export function removePostalAreas(text: string): string {
  return text
    .replace(POSTCODE, ' ')
    .replace(COUNTRY_WITHOUT_COMMA, '')
    .replace(DISTRICT_BEFORE_PROVINCE, '')
    .replace(LEADING_NEIGHBOURHOOD, '')
    .split(',')
    .filter((part) => /\d/.test(part) || !REGION_WORD.test(part))
    .join(',');
}

/** Keeps only the comma-separated parts that hold the first house number and its street. */
export function extractStreetAndNumber(text: string): string {
  const parts = text.split(/[,(]/).filter((part) => part.trim() !== '');
  const hasName = (part: string) => /(?<!\p{L})(?!дом|буд|корп|стр|bis|ter)\p{L}{3}/u.test(part);
  const numberIndex = parts.findIndex((part) => /\d/.test(part));
  if (numberIndex < 0) return text;
  const fromIndex = hasName(parts[numberIndex]!) ? numberIndex : Math.max(0, numberIndex - 1);
  const streetIndex = hasName(parts[fromIndex]!) ? fromIndex : fromIndex + 1;
  const toIndex = parts.findIndex((part, index) => index > streetIndex && hasName(part));
  return parts
    .slice(fromIndex, toIndex < 0 ? undefined : toIndex)
    .join(',')
    .replace(FURTHER_NUMBERS, '');
}
