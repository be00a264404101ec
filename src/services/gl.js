export const gl = {
  /**
   * Returns react-three-fiber's Canvas on expo-gl. It is required on first use,
   * which keeps three out of the app's start.
   */
  loadCanvas: () => require('@react-three/fiber/native').Canvas,
};
