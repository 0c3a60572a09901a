import { createAbbreviationExpander } from '../text.ts';
import { formatGenitive } from './declension.ts';
import { type Gender, spellOrdinal } from './numerals.ts';

const expandAbbreviations = createAbbreviationExpander({
  '№': 'номер',
  ак: 'Академика',
  акад: 'Академика',
  'б-р': 'бульвар',
  бул: 'бульвар',
  бульв: 'бульвар',
  вул: 'вулиця',
  'м-н': 'микрорайон',
  мкр: 'микрорайон',
  наб: 'набережная',
  пер: 'переулок',
  пл: 'площадь',
  пр: 'проспект',
  'пр-д': 'проезд',
  'пр-кт': 'проспект',
  'пр-т': 'проспект',
  пров: 'провулок',
  просп: 'проспект',
  ттк: 'Третье транспортное кольцо',
  туп: 'тупик',
  ул: 'улица',
  ш: 'шоссе',
});

const GENDER_BY_ENDING: Record<string, Gender> = { й: 'masculine', я: 'feminine', е: 'neuter' };

export function formatSpokenName(name: string, note?: string): string {
  const spokenName = expandName(name);
  return /^дубл[её]р$/i.test(note ?? '') ? `дублёр ${formatGenitive(spokenName)}` : spokenName;
}

function expandName(name: string): string {
  return (
    expandAbbreviations(name)
      .replace(/^(.+) көшесі$/, 'улица $1')
      .replace(/^(.+) даңғылы$/, 'проспект $1')
      // Signs put a name in the genitive first: «Мира пр-т», «Энтузиастов ш.».
      .replace(/^(.+(?:а|ов|ей)) (проспект|шоссе|бульвар|набережная)$/, '$2 $1')
      // They do so with any other name that is not an adjective: «Радио ул.».
      .replace(/^(?!.*(?:я|[оеё]ва|[иы]на) \S+$)(.+) (улица|площадь)$/, '$2 $1')
      .replace(
        /(\d+)-[аыио]?([йяе])(?= |$)/g,
        (numeral, digits: string, ending: string) =>
          spellOrdinal(Number(digits), GENDER_BY_ENDING[ending]!) ?? numeral,
      )
  );
}
