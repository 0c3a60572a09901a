export { en } from './en.ts';
export { fr } from './fr.ts';
export { ru } from './ru.ts';
export { tr } from './tr.ts';
