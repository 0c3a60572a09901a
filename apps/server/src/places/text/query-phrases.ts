const createPattern = (source: string) => new RegExp(`(?<=^| )(?:${source})(?= |$)`, 'gu');

const COMMAND = createPattern(
  '^(?:как (?:проехать|доехать|добраться)|як (?:проїхати|доїхати)|поехали|поїхали|маршрут) (?:до|ко?|на|во?)|^(?:где|де тут)|^(?:aller|itin[ée]raire) (?:[àa]|aux?|vers)|^o[ùu] (?:est|se)|^(?:navigate|drive|directions|take me) to|(?:git|yol tarifi|nerede)$',
);
/** Results are ordered by distance, and the map has no prices. */
const UNRANKED_PREFERENCE = createPattern(
  String.raw`^(?:ближайш\p{L}+|найближч\p{L}+|nearest|en yak[ıi]n|yak[ıi]n[ıi]mdaki)|(?:рядом(?: со мной)?|поблизости|поруч|l[ea] plus proche|autour de moi|pr[èe]s de moi|near me|nearby|[àa] proximit[ée]|pas ch[èe]re?)$`,
);
const NOW_WORD = 'now|maintenant|сейчас|зараз|[şs]imdi|[şs]u an(?:da)?';
const OPEN_PHRASE = createPattern(
  `(?:(?:${NOW_WORD}) )?(?:open|ouverte?s?|открыт(?:ая?|ое?|ы[йе]?)?|работает|(?:відчинен|відкрит)(?:[аеоі]|ий)|ашық|a[çc][ıi]k)(?: (?:${NOW_WORD}))?`,
);
/** Turkish writes the case ending of a name after an apostrophe: "Moda'ya", "Taksim'de". */
const TURKISH_CASE_SUFFIX = /(?<=\p{L}{3})'(?:n?[dt][ae](?:n|ki)?|[yn]?[ae])(?!\p{L})/gu;
/** After the possessive ending of a compound name, typed without the apostrophe: "iskelesine". */
const TURKISH_CASE_ENDING = /(?<=\p{L}{3}s[iıuü])nd?[ae](?!\p{L})/gu;
const TURKISH_NEAR_POSTPOSITION = createPattern('(?:yan|yak[ıi]n|civar)[ıi]nda(?:ki)?');
const SLAVIC_CASE_ENDING =
  /(?<=\p{sc=Cyrillic}{3})(?:[ое]го|[ое]му|[оеиі]й|[ою]ю|ої|ую|[ыиоеая]м|[ыиая]х|[аеиуыюяії])(?!\p{L})/gu;
const MCDONALDS_NICKNAME = createPattern('ma?c ?do|макдак');
const NEAR_PREPOSITION =
  / (?:у|на|возле|около|рядом с|напротив|недалеко от|біля|поруч [зі]з?|near|next to|(?:pr[èe]s|proche|[àa] c[ôo]t[ée]|[àa] proximit[ée]|autour)(?: d[eu]s?)?) /u;
const METRO_ABBREVIATION = /^(?:ст[. ]*)?м[. ]+(?=\p{L}{3})/u;

/** Reduces a normalised sentence to the words that describe the place. */
export function removeRequestPhrases(text: string): string {
  const description = text
    .trim()
    .replace(COMMAND, '')
    .trim()
    .replace(UNRANKED_PREFERENCE, '')
    .replace(TURKISH_NEAR_POSTPOSITION, '')
    .replace(TURKISH_CASE_SUFFIX, '')
    .replace(MCDONALDS_NICKNAME, 'mcdonald')
    .trim();
  return description || text;
}

/** Returns undefined unless `text` has a word for "open", as in "pharmacie ouverte". */
export function removeOpenPhrase(text: string): string | undefined {
  const remainingText = text.replace(OPEN_PHRASE, '');
  return remainingText === text ? undefined : remainingText;
}

/** Cuts Russian, Ukrainian and Turkish words to their stems, which match the nominative as prefixes. */
export function removeCaseEndings(text: string): string {
  return text
    .replace(/^(?:до|ко?) /u, '')
    .replace(SLAVIC_CASE_ENDING, '')
    .replace(TURKISH_CASE_ENDING, '');
}

/** Splits "parking près de la gare" into the place to find and the landmark near it. */
export function splitAtNearPreposition(
  text: string,
): { placeText: string; landmarkText: string } | undefined {
  const match = NEAR_PREPOSITION.exec(text);
  if (!match) return undefined;
  return {
    placeText: text.slice(0, match.index),
    landmarkText: text.slice(match.index + match[0].length),
  };
}

/** Returns undefined unless `text` starts with «м.», which also stands for «місто» and «Малая». */
export function expandMetroAbbreviation(text: string): string | undefined {
  return METRO_ABBREVIATION.test(text) ? text.replace(METRO_ABBREVIATION, 'метро ') : undefined;
}
