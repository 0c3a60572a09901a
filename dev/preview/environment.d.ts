declare module '*.css';

declare namespace NodeJS {
  /** `npm run dev` sets these, and Expo writes them into the bundle. */
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_INBOX_URL?: string;
    EXPO_PUBLIC_START_POSITION?: string;
  }
}
