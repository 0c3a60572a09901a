export * from './location-fix.ts';
