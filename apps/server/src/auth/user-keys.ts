import { createHash } from 'node:crypto';

const CYRILLIC_HOMOGLYPHS = 'АВЕЁІКМНОРСТУХ';
const LATIN_HOMOGLYPHS = 'ABEEIKMHOPCTYX';

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** `email` must have passed `emailSchema`, which normalises it. */
export function hashEmail(email: string): string {
  return hashText(`email:${email}`);
}

/** Equal for nicknames that differ only in case, invisible characters or Cyrillic homoglyphs. */
export function getNicknameKey(nickname: string): string {
  const characters = nickname
    .normalize('NFKC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .toUpperCase()
    .replaceAll('İ', 'I')
    .trim();
  const skeleton = Array.from(
    characters,
    (character) => LATIN_HOMOGLYPHS[CYRILLIC_HOMOGLYPHS.indexOf(character)] ?? character,
  );
  return hashText(skeleton.join(''));
}
