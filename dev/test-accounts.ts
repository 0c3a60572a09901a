/** `npm run dev` creates these accounts in the development database. */
export const TEST_ACCOUNTS = [
  { email: 'driver@virage.test', nickname: 'test_driver', role: 'driver' },
  { email: 'moderator@virage.test', nickname: 'test_moderator', role: 'moderator' },
];
