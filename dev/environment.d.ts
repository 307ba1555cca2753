declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_CONSOLE_URL?: string;
    EXPO_PUBLIC_SIMULATOR_URL?: string;
  }
}
