export * from './instructions/index.ts';
export * from './translator.ts';
