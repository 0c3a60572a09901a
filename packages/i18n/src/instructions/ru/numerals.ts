export type Gender = 'masculine' | 'feminine' | 'neuter';

// prettier-ignore
const CARDINALS = [
  '', 'один', 'два', 'три', 'четыре', 'пять', 'шесть', 'семь', 'восемь', 'девять', 'десять',
  'одиннадцать', 'двенадцать', 'тринадцать', 'четырнадцать', 'пятнадцать', 'шестнадцать',
  'семнадцать', 'восемнадцать', 'девятнадцать',
];
const FEMININE_CARDINALS = ['', 'одну', 'две'];
// prettier-ignore
const TENS = [
  '', '', 'двадцать', 'тридцать', 'сорок', 'пятьдесят', 'шестьдесят', 'семьдесят', 'восемьдесят',
  'девяносто',
];
// prettier-ignore
const HUNDREDS = [
  '', 'сто', 'двести', 'триста', 'четыреста', 'пятьсот', 'шестьсот', 'семьсот', 'восемьсот',
  'девятьсот',
];
// prettier-ignore
const IRREGULAR_ORDINALS = [
  'первый', 'второй', 'третий', 'четвёртый', 'пятый', 'шестой', 'седьмой', 'восьмой',
];

/** The accusative forms of a noun after 1, after 2 to 4, and after 5 to 20. */
export interface CountedNoun {
  forms: readonly [string, string, string];
  gender: Gender;
}

const THOUSAND: CountedNoun = { forms: ['тысячу', 'тысячи', 'тысяч'], gender: 'feminine' };

/**
 * Spells a positive integer with its noun in the accusative: «двадцать одну милю». Voices read
 * digits in the masculine nominative whatever follows them.
 */
export function spellQuantity(count: number, { forms, gender }: CountedNoun): string {
  const lastTwoDigits = count % 100;
  const ones = lastTwoDigits < 20 ? lastTwoDigits : lastTwoDigits % 10;
  const pluralForm = ones >= 2 && ones <= 4 ? forms[1] : forms[2];
  return [
    count >= 1000 && spellQuantity(Math.floor(count / 1000), THOUSAND).replace(/^одну /, ''),
    HUNDREDS[Math.floor(count / 100) % 10],
    TENS[Math.floor(lastTwoDigits / 10)],
    (gender === 'feminine' && FEMININE_CARDINALS[ones]) || CARDINALS[ones],
    ones === 1 ? forms[0] : pluralForm,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Spells an ordinal from 1 to 19 in the nominative, and returns undefined for any other. */
export function spellOrdinal(number: number, gender: Gender): string | undefined {
  const masculine = IRREGULAR_ORDINALS[number - 1] ?? CARDINALS[number]?.replace(/ь$/, 'ый');
  if (!masculine) return undefined;
  if (gender === 'masculine') return masculine;
  if (number === 3) return gender === 'feminine' ? 'третья' : 'третье';
  return masculine.slice(0, -2) + (gender === 'feminine' ? 'ая' : 'ое');
}
