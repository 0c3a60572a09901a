import type { Language } from '@virage/contracts';

export function capitalizeText(text: string, language: Language): string {
  const initial = text.charAt(0);
  return (language === 'tr' && initial === 'i' ? 'İ' : initial.toUpperCase()) + text.slice(1);
}

/** Returns a function that replaces whole words. Keys are in lower case, without a final dot. */
export function createAbbreviationExpander(
  expansions: Record<string, string>,
): (text: string) => string {
  const expansionByWord = new Map(Object.entries(expansions));
  return (text) =>
    text
      .replace(/([^\s.,()]+)(\.?)/g, (token, word: string, dot: string) => {
        const isInitial = word.length === 1 && word !== word.toLowerCase();
        const expansion = isInitial ? undefined : expansionByWord.get(word.toLowerCase());
        // The dot may be the only separator, as in "ул.Ленина".
        return expansion === undefined ? token : expansion + (dot && ' ');
      })
      .replace(/\s+/g, ' ')
      .trim();
}

// prettier-ignore
const LATIN_BY_CYRILLIC: Record<string, string> = {
  а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', е: 'e', ё: 'yo', ж: 'zh', з: 'z', и: 'i', й: 'y',
  к: 'k', л: 'l', м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u', ф: 'f',
  х: 'kh', ц: 'ts', ч: 'ch', ш: 'sh', щ: 'shch', ъ: '', ы: 'y', ь: '', э: 'e', ю: 'yu', я: 'ya',
  і: 'i', ї: 'yi', є: 'ye', ґ: 'g', ў: 'w',
  ә: 'a', ғ: 'g', қ: 'k', ң: 'n', ө: 'o', ұ: 'u', ү: 'u', һ: 'h',
};

/**
 * Voices of Latin-script languages skip or spell Cyrillic words. `overrides` holds the letters
 * that the voice's language writes differently from English.
 */
export function transliterateCyrillic(
  text: string,
  overrides: Record<string, string> = {},
): string {
  return text.replace(/[\u0400-\u04ff]/g, (letter) => {
    const lowerCase = letter.toLowerCase();
    const latin = overrides[lowerCase] ?? LATIN_BY_CYRILLIC[lowerCase] ?? letter;
    return letter === lowerCase ? latin : capitalizeText(latin, 'en');
  });
}
