import { type Point, pointSchema } from '@virage/contracts';

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = String.raw`(-?${NUMBER})(?:(?: ?° ?| )(${NUMBER})(?:(?: ?' ?| )(${NUMBER}))?)? ?(?:''|[°'"])?`;
const SEPARATOR = '[ ,;/]*';
const DEGREES_WITH_SIGN = String.raw`(-?${NUMBER}) ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?(?:''|"))?)?`;
const createDecimalPattern = (mark: string) => String.raw`([-+]?\d{1,3}${mark}\d+)()()`;

/** Each pattern captures degrees, minutes and seconds of the latitude, then of the longitude. */
const PATTERNS = [
  `${ANGLE} ?[NS]${SEPARATOR}${ANGLE} ?[EWO]`,
  `[NS] ?${ANGLE}${SEPARATOR}[EWO] ?${ANGLE}`,
  `${DEGREES_WITH_SIGN}${SEPARATOR}${DEGREES_WITH_SIGN}`,
  `${createDecimalPattern('\\.')}[ ,;/]+${createDecimalPattern('\\.')}`,
  `${createDecimalPattern(',')}[ ,;/]+${createDecimalPattern(',')}`,
  String.raw`^(-?\d{1,2}(?:\.\d+)?)()() ?[,;] ?(-?\d{1,3}(?:\.\d+)?)()()$(?<=[ ;.-].*)`,
].map((pattern) => new RegExp(String.raw`(?<![\p{L}\d.-])${pattern}(?![\p{L}\d])`, 'u'));

/** Yandex Maps and 2GIS put the longitude first. The last point in a link is the selected one. */
const LONGITUDE_FIRST_LINK =
  /(?:YANDEX\.\S*[?&](?:LL|PT|WHATSHERE\[POINT\])=|2GIS\.\S*\/)(-?\d+\.\d+),(-?\d+\.\d+)/;

const HEMISPHERE_BY_RUSSIAN_LETTER: Record<string, string> = { С: 'N', Ю: 'S', В: 'E', З: 'W' };

/** Finds a latitude and a longitude in text, in decimal degrees or with minutes and seconds. */
export function parseCoordinates(text: string): Point | undefined {
  const normalizedText = text
    .replace(/[º˚]/g, '°')
    .toUpperCase()
    .replace(LONGITUDE_FIRST_LINK, ' $2,$1')
    .replace(/[−–]/g, '-')
    .replace(/[′’]/g, "'")
    .replace(/[″”]/g, '"')
    .replace(/([СЮВЗ])\. ?[ШД]\.?/g, (_, letter: string) => HEMISPHERE_BY_RUSSIAN_LETTER[letter]!)
    .replace(/\s+/g, ' ')
    .trim();
  for (const pattern of PATTERNS) {
    const match = pattern.exec(normalizedText);
    if (!match) continue;
    return pointSchema.safeParse({
      lat: parseAngle(match.slice(1, 4), match[0].includes('S')),
      lng: parseAngle(match.slice(4, 7), /[WO]/.test(match[0])),
    }).data;
  }
  return undefined;
}

function parseAngle(parts: (string | undefined)[], isNegativeHemisphere: boolean): number {
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map((part = '') =>
    Math.abs(Number(part.replace(',', '.'))),
  );
  if (minutes >= 60 || seconds >= 60) return NaN;
  const sign = isNegativeHemisphere || parts[0]!.startsWith('-') ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}
