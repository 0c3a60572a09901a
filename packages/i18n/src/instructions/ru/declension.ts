import type { Gender } from './numerals.ts';

/** «на Тверскую улицу» and «по Тверской улице». */
type GrammaticalCase = 'accusative' | 'dative';

type EndingRule = readonly [ending: RegExp, accusative: string, dative: string];

/** The first rule that matches applies. Possessives («Брюсов», «Гаврикова») come last. */
const RUSSIAN_ADJECTIVE_RULES: Record<Gender, EndingRule[]> = {
  feminine: [
    [/(\d)-а?я$/, '$1-ю', '$1-й'],
    [/(Больш)ая$/i, '$1ую', '$1ой'],
    [/([жчшщ])ая$/, '$1ую', '$1ей'],
    [/ая$/, 'ую', 'ой'],
    [/яя$/, 'юю', 'ей'],
    [/ья$/, 'ью', 'ьей'],
    [/([оеё]в|[иы]н)а$/, '$1у', '$1ой'],
  ],
  masculine: [
    [/(\d)-[ыио]?й$/, '$&', '$1-му'],
    [/(трет|[ая]ч)ий$/i, '$&', '$1ьему'],
    [/([гкх])ий$/, '$&', '$1ому'],
    [/ий$/, '$&', 'ему'],
    [/[ыо]й$/, '$&', 'ому'],
    [/([оеё]в|[иы]н)$/, '$&', '$1у'],
  ],
  neuter: [
    [/(\d)-о?е$/, '$&', '$1-му'],
    [/ое$/, '$&', 'ому'],
    [/ее$/, '$&', 'ему'],
    [/ье$/, '$&', 'ьему'],
  ],
};

/** Most streets in Ukraine have no Russian name on the map, and decline by their own rules. */
const UKRAINIAN_FEMININE_RULES: EndingRule[] = [
  [/а$/, 'у', 'ій'],
  [/я$/, 'ю', 'ій'],
];
const UKRAINIAN_MASCULINE_RULES: EndingRule[] = [[/ий$/, '$&', 'ому']];
const UKRAINIAN_NEUTER_RULES: EndingRule[] = [[/е$/, '$&', 'ому']];

const GENITIVE_RULES: [dativeEnding: RegExp, genitive: string][] = [
  [/му$/, 'го'],
  [/у$/, 'а'],
  [/ю$/, 'я'],
  [/([гке])е$/, '$1и'],
  [/е$/, 'ы'],
];

type StreetType = readonly [adjectiveRules: EndingRule[], accusative: string, dative: string];

const { feminine, masculine, neuter } = RUSSIAN_ADJECTIVE_RULES;

const REGULAR_FEMININE_TYPES = 'улица дорога эстакада хорда трасса развязка автодорога просека';
const REGULAR_MASCULINE_TYPES =
  'проспект проезд бульвар тупик мост тракт разъезд микрорайон путепровод спуск съезд вал дублёр обход';

const STREET_TYPES = new Map<string, StreetType>([
  ...REGULAR_FEMININE_TYPES.split(' ').map(
    (noun) => [noun, [feminine, noun.replace(/а$/, 'у'), noun.replace(/а$/, 'е')]] as const,
  ),
  ...REGULAR_MASCULINE_TYPES.split(' ').map(
    (noun) => [noun, [masculine, noun, `${noun}у`]] as const,
  ),
  ['площадь', [feminine, 'площадь', 'площади']],
  ['магистраль', [feminine, 'магистраль', 'магистрали']],
  ['набережная', [feminine, 'набережную', 'набережной']],
  ['аллея', [feminine, 'аллею', 'аллее']],
  ['линия', [feminine, 'линию', 'линии']],
  ['переулок', [masculine, 'переулок', 'переулку']],
  ['тоннель', [masculine, 'тоннель', 'тоннелю']],
  ['туннель', [masculine, 'туннель', 'туннелю']],
  ['шоссе', [neuter, 'шоссе', 'шоссе']],
  ['кольцо', [neuter, 'кольцо', 'кольцу']],
  ['вулиця', [UKRAINIAN_FEMININE_RULES, 'вулицю', 'вулиці']],
  ['площа', [UKRAINIAN_FEMININE_RULES, 'площу', 'площі']],
  ['набережна', [UKRAINIAN_FEMININE_RULES, 'набережну', 'набережній']],
  ['лінія', [UKRAINIAN_FEMININE_RULES, 'лінію', 'лінії']],
  ['алея', [UKRAINIAN_FEMININE_RULES, 'алею', 'алеї']],
  ['шосе', [UKRAINIAN_NEUTER_RULES, 'шосе', 'шосе']],
  ['міст', [UKRAINIAN_MASCULINE_RULES, 'міст', 'мосту']],
  ['проїзд', [UKRAINIAN_MASCULINE_RULES, 'проїзд', 'проїзду']],
  ['шлях', [UKRAINIAN_MASCULINE_RULES, 'шлях', 'шляху']],
  ['провулок', [UKRAINIAN_MASCULINE_RULES, 'провулок', 'провулку']],
  ['узвіз', [UKRAINIAN_MASCULINE_RULES, 'узвіз', 'узвозу']],
]);

/** Endings that cannot be those of a name in the genitive, as in «улица Шамиевой». */
const NOMINATIVE_ADJECTIVE_PATTERN = /(ая|яя|ый|кий|\d-[яй])$/;

function isAdjective(word: string, rules: EndingRule[]): boolean {
  return rules.some(([ending]) => ending.test(word));
}

function declineAdjective(word: string, rules: EndingRule[], formIndex: 1 | 2): string {
  // Both halves of «Садовая-Триумфальная» decline; the «1-» of «1-я» is not a half.
  return word.replace(/(\d+-)?[^-]+/g, (part) => {
    const rule = rules.find(([ending]) => ending.test(part));
    return rule ? part.replace(rule[0], rule[formIndex]) : part;
  });
}

/** In «улица Земляной Вал» and «Набережная улица», the word in lower case is the street type. */
function findStreetTypeIndex(words: string[]): number {
  const index = words.findIndex((word) => STREET_TYPES.has(word));
  return index >= 0 ? index : words.findIndex((word) => STREET_TYPES.has(word.toLowerCase()));
}

/** «Петровка» and «Большая Ордынка»: a feminine noun that takes the place of the street type. */
function findImpliedStreetType(words: string[]): StreetType | undefined {
  const noun = words[words.length - 1]!;
  const hasOnlyAdjectives = words.slice(0, -1).every((word) => /[ая-]я$/.test(word));
  // Without an adjective, any other ending may be that of a name in the genitive: «Ленина».
  const nounPattern = words.length > 1 ? /[а-яё]а$/ : /[бвдлмнртхчшйь]ка$/;
  if (!hasOnlyAdjectives || !nounPattern.test(noun) || isAdjective(noun, feminine))
    return undefined;
  return [feminine, noun.replace(/а$/, 'у'), noun.replace(/а$/, 'е')];
}

/** Declines the street type and the adjectives that agree with it. Other names are unchanged. */
export function declineStreetName(name: string, grammaticalCase: GrammaticalCase): string {
  const formIndex = grammaticalCase === 'accusative' ? 1 : 2;
  const words = name.split(' ');
  const explicitTypeIndex = findStreetTypeIndex(words);
  const impliedType = explicitTypeIndex < 0 ? findImpliedStreetType(words) : undefined;
  const typeIndex = impliedType ? words.length - 1 : explicitTypeIndex;
  const streetType = impliedType ?? STREET_TYPES.get(words[typeIndex]?.toLowerCase() ?? '');
  const rules = streetType?.[0] ?? (name.endsWith('я') ? feminine : masculine);
  // «Героев Крут аллея» is sorted for an index, and is spoken with its type first.
  const leadingWords = words.slice(0, -1);
  if (
    typeIndex === leadingWords.length &&
    !leadingWords.every((word) => isAdjective(word, rules))
  ) {
    return declineStreetName([words[typeIndex], ...leadingWords].join(' '), grammaticalCase);
  }

  const hasTrailingAdjectives = words
    .slice(typeIndex + 1)
    .every((word) => NOMINATIVE_ADJECTIVE_PATTERN.test(word));

  return words
    .map((word, index) => {
      if (streetType && index === typeIndex) return word.charAt(0) + streetType[formIndex].slice(1);
      const isDeclined = index < typeIndex || hasTrailingAdjectives;
      return isDeclined ? declineAdjective(word, rules, formIndex) : word;
    })
    .join(' ');
}

/** «Волгоградского проспекта». Each genitive ending follows from the dative one. */
export function formatGenitive(name: string): string {
  const nominativeWords = name.split(' ');
  return declineStreetName(name, 'dative').replace(/\S+/g, (word) => {
    const rule = GENITIVE_RULES.find(([dativeEnding]) => dativeEnding.test(word));
    return rule && !nominativeWords.includes(word) ? word.replace(...rule) : word;
  });
}
