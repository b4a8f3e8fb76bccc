declare module 'react-native-screen-brightness' {
  /** Levels run from 0 to 1. */
  const ScreenBrightness: {
    getBrightness(): Promise<number>;
    /** On Android this changes the system setting and needs WRITE_SETTINGS. */
    setBrightness(level: number): Promise<number>;
    /** Android only. Overrides the level for the app's window. */
    setAppBrightness(level: number): Promise<number>;
  };
  export default ScreenBrightness;
}
