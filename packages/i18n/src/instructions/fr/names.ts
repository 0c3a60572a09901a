import type { RoadLabel } from '../grammar.ts';
import { createAbbreviationExpander, transliterateCyrillic } from '../text.ts';

// prettier-ignore
const FEMININE_NOUNS = new Set([
  'allée', 'autoroute', 'avenue', 'bretelle', 'chaussée', 'cité', 'corniche', 'côte', 'cour',
  'départementale', 'esplanade', 'gare', 'impasse', 'mairie', 'montée', 'nationale', 'place',
  'porte', 'promenade', 'résidence', 'rocade', 'route', 'rue', 'ruelle', 'traverse', 'université',
  'venelle', 'villa', 'voie', 'zone',
]);

// prettier-ignore
const MASCULINE_NOUNS = new Set([
  'aéroport', 'boulevard', 'canal', 'carrefour', 'centre', 'centre-ville', 'chemin', 'cimetière',
  'clos', 'contour', 'contournement', 'cours', 'échangeur', 'faubourg', 'giratoire', 'hôpital',
  'lotissement', 'mail', 'parc', 'parvis', 'passage', 'périphérique', 'pont', 'port', 'quai',
  'rond-point', 'sentier', 'square', 'stade', 'tunnel', 'viaduc',
]);

/** One turns "dans" a street between houses, "sur" anything wider, and "vers" a junction. */
const ENCLOSED_STREET_NOUNS = new Set(['allée', 'impasse', 'passage', 'rue', 'ruelle', 'venelle']);

const JUNCTION_NOUNS = new Set(['carrefour', 'échangeur', 'giratoire', 'rond-point']);

const VOWEL_PATTERN = /^[aàâeéèêiîoôœu]/i;

const expandAbbreviations = createAbbreviationExpander({
  all: 'allée',
  av: 'avenue',
  ave: 'avenue',
  bd: 'boulevard',
  bld: 'boulevard',
  blvd: 'boulevard',
  chem: 'chemin',
  dr: 'Docteur',
  fbg: 'faubourg',
  fg: 'faubourg',
  gal: 'Général',
  imp: 'impasse',
  pdt: 'Président',
  pl: 'place',
  pte: 'porte',
  rte: 'route',
  za: "zone d'activités",
  zi: 'zone industrielle',
});

const FRENCH_TRANSLITERATION = { ж: 'j', у: 'ou', ч: 'tch', ш: 'ch', щ: 'chtch', ю: 'iou' };

export function formatSpokenName(name: string): string {
  return expandAbbreviations(
    transliterateCyrillic(name, FRENCH_TRANSLITERATION).replace(/\bSt(e?)\.?(?=[ -])/g, 'Saint$1'),
  );
}

/** Returns the common noun that starts `name`, with its article: "le boulevard" for "Bd Voltaire". */
function parseCommonNoun(name: string) {
  const [firstWord = '', ...otherWords] = name.split(' ');
  const noun = expandAbbreviations(firstWord).toLowerCase();
  if (!FEMININE_NOUNS.has(noun) && !MASCULINE_NOUNS.has(noun)) return undefined;
  const fullArticle = FEMININE_NOUNS.has(noun) ? 'la ' : 'le ';
  const article = VOWEL_PATTERN.test(noun) || noun === 'hôpital' ? "l'" : fullArticle;
  return { noun, nameWithArticle: article + [noun, ...otherWords].join(' ') };
}

/** "la rue de Paris", "l'A 84", "la N 136". */
export function addArticle({ text, isNumber }: RoadLabel): string {
  if (isNumber) return VOWEL_PATTERN.test(text) ? `l'${text}` : `la ${text}`;
  return parseCommonNoun(text)?.nameWithArticle ?? text;
}

export function getTurnPreposition(road: RoadLabel): 'dans' | 'sur' | 'vers' {
  const noun = parseCommonNoun(road.text)?.noun ?? '';
  if (JUNCTION_NOUNS.has(noun)) return 'vers';
  return ENCLOSED_STREET_NOUNS.has(noun) ? 'dans' : 'sur';
}

/** Prefixes "de", contracted or elided: "du Mans", "des Sables", "d'Angers", "de la gare". */
export function addPrepositionDe(destination: string): string {
  const name = parseCommonNoun(destination)?.nameWithArticle ?? destination;
  if (/^le /i.test(name)) return `du ${name.slice(3)}`;
  if (/^les /i.test(name)) return `des ${name.slice(4)}`;
  if (/^[A-Z] ?\d/.test(name)) return `de ${addArticle({ text: name, isNumber: true })}`;
  return VOWEL_PATTERN.test(name) ? `d'${name}` : `de ${name}`;
}
