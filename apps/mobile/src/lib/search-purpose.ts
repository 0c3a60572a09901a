/** What Search picks a place for. Without a purpose, a result opens the Place card. */
export type SearchPurpose =
  'origin' | 'stop' | 'guidanceStop' | 'guidanceDestination' | 'home' | 'work' | 'custom';
