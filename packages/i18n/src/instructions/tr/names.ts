import type { RoadLabel } from '../grammar.ts';
import { createAbbreviationExpander, transliterateCyrillic } from '../text.ts';

const expandAbbreviations = createAbbreviationExpander({
  arşt: 'Araştırma',
  blv: 'Bulvarı',
  bul: 'Bulvarı',
  bulv: 'Bulvarı',
  cad: 'Caddesi',
  cd: 'Caddesi',
  çk: 'Çıkmazı',
  dr: 'Doktor',
  eğt: 'Eğitim',
  fsm: 'Fatih Sultan Mehmet',
  hst: 'Hastanesi',
  hz: 'Hazreti',
  köp: 'Köprüsü',
  kvş: 'Kavşağı',
  mah: 'Mahallesi',
  mh: 'Mahallesi',
  ord: 'Ordinaryüs',
  org: 'Orgeneral',
  osb: 'Organize Sanayi Bölgesi',
  prof: 'Profesör',
  sk: 'Sokağı',
  sok: 'Sokağı',
  şht: 'Şehit',
});

const TURKISH_TRANSLITERATION = { ж: 'j', х: 'h', ч: 'ç', ш: 'ş', щ: 'şç', ы: 'ı' };

/** Street types that end in the possessive suffix, which takes "n" before a case suffix. */
const POSSESSIVE_TYPE_PATTERN =
  /(caddesi|sokağı|bulvarı|yolu|çıkmazı|kavşağı|köprüsü|tüneli|bağlantısı|viyadüğü|geçidi|meydanı|yokuşu|asfaltı|mahallesi|otoparkı|terminali|girişi|çıkışı|bağı|durağı)$/;

const ACRONYM_PATTERN = /(^| )(?!YOL)[A-ZÇĞİÖŞÜ]{1,3}$/;

/** Turkish pairs "İ" with "i" and "I" with "ı", which neither `toLowerCase` nor the `i` flag does. */
function toTurkishLowerCase(text: string): string {
  return text.replace(/İ/g, 'i').replace(/I/g, 'ı').toLowerCase();
}

export function formatSpokenName(name: string): string {
  return (
    expandAbbreviations(transliterateCyrillic(name, TURKISH_TRANSLITERATION))
      // Signs shorten well-known names to initials, which mean something else in other names.
      .replace(/\bFatih S\. ?M\b\.?/, 'Fatih Sultan Mehmet')
      .replace(/\bS\. ?Gökçen/, 'Sabiha Gökçen')
      .replace(/\bO\. ?S\. ?B\b\.?/, 'Organize Sanayi Bölgesi')
      .replace(/\b([BK])\. ?(?=Bakkalköy|Çamlıca|Çekmece)/, (_, initial) =>
        initial === 'B' ? 'Büyük ' : 'Küçük ',
      )
      // An interchange is known by its name, not by the codes before it.
      .replace(/^(K-?\d+|O-?\d+-O-?\d+) (?=\S+ )/, '')
      // Without its dot, "Has" is a word.
      .replace(/ Has\./, ' Hastanesi')
      // The map has names such as "Bağdat Caddesi Cd.".
      .replace(/(Cadde|Soka|Bulvar)(\S*) \1\S*$/i, '$1$2')
      // A numbered street is not a compound noun, so it has no possessive suffix.
      .replace(/^(\d+\.?) Sokağı$/, '$1 Sokak')
      .replace(/^(\d+\.?) Caddesi$/, '$1 Cadde')
  );
}

/** "Bağdat Caddesi'ne", "Moda Sokak'a", "D-100 yoluna". */
export function addDativeSuffix({ text, isNumber }: RoadLabel): string {
  const name = expandAbbreviations(text).replace(/ ?\(.*\)$/, '');
  const lowerCaseName = toTurkishLowerCase(name);
  const ending = /([aıouâûeiöüî])([b-df-hj-np-tv-zçğş]*)$/.exec(lowerCaseName);
  // The suffix of a number, an acronym or a foreign word depends on how it is read, so a noun carries it.
  if (isNumber || !ending || ACRONYM_PATTERN.test(name)) return `${name} yoluna`;

  const [, lastVowel = '', finalConsonants] = ending;
  const suffixVowel = /[aıouâû]/.test(lastVowel) ? 'a' : 'e';
  if (finalConsonants) return `${name}'${suffixVowel}`;
  return `${name}'${POSSESSIVE_TYPE_PATTERN.test(lowerCaseName) ? 'n' : 'y'}${suffixVowel}`;
}
