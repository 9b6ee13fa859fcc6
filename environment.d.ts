declare namespace NodeJS {
  interface ProcessEnv {
    /** The API's https:// URL. Required for a production build. */
    API_BASE_URL?: string;
    /** The path of Firebase's google-services.json. Required for push on Android. */
    GOOGLE_SERVICES_FILE?: string;
    /** Set by `npm run dev`, and read only by dev/. */
    EXPO_PUBLIC_API_PORT?: string;
    EXPO_PUBLIC_CONTROL_PORT?: string;
  }
}
