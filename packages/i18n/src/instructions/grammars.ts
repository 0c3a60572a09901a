import type { Language } from '@virage/contracts';

import { englishGrammar } from './en/grammar.ts';
import { frenchGrammar } from './fr/grammar.ts';
import type { Grammar } from './grammar.ts';
import { russianGrammar } from './ru/grammar.ts';
import { turkishGrammar } from './tr/grammar.ts';

export const GRAMMARS: Record<Language, Grammar> = {
  en: englishGrammar,
  ru: russianGrammar,
  tr: turkishGrammar,
  fr: frenchGrammar,
};
