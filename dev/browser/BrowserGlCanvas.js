import { Canvas } from '@react-three/fiber';

const FILL_PARENT = { position: 'absolute' };

/** The browser's WebGL 2 canvas, in place of expo-gl's. */
export default function BrowserGlCanvas(canvasProps) {
  return <Canvas {...canvasProps} style={FILL_PARENT} />;
}
