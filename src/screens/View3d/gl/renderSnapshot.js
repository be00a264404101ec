import { WebGLRenderTarget } from 'three';

const RENDER_SIDE_PX = 1800;

/**
 * Renders the current view offscreen and returns its pixels. The view's own
 * buffer is not read: it is undefined once a frame has been presented.
 */
export function renderSnapshot({ gl: renderer, scene, camera, size }) {
  const scale = RENDER_SIDE_PX / Math.max(size.width, size.height);
  const widthPx = Math.round(size.width * scale);
  const heightPx = Math.round(size.height * scale);
  const pixels = new Uint8Array(4 * widthPx * heightPx);
  const target = new WebGLRenderTarget(widthPx, heightPx, {
    stencilBuffer: true,
  });
  try {
    renderer.setRenderTarget(target);
    renderer.render(scene, camera);
    renderer.readRenderTargetPixels(target, 0, 0, widthPx, heightPx, pixels);
  } finally {
    renderer.setRenderTarget(null);
    target.dispose();
    // expo-gl presents a frame after every render, also an offscreen one.
    renderer.render(scene, camera);
  }
  return { widthPx, heightPx, pixels };
}
