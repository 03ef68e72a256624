declare namespace NodeJS {
  interface ProcessEnv {
    /** A path or a URL of the Ministry's PDF, for the content build. */
    QUESTION_LIST_SOURCE?: string;
    /** The browser for end-to-end tests, screenshots and the benchmark. */
    CHROMIUM_PATH?: string;
    /** The scenario that the dev entry point opens without asking. */
    EXPO_PUBLIC_SCENARIO?: string;
  }
}
