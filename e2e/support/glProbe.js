/** Counts the page's WebGL frames, draw calls and live buffers from now on. */
export async function installGlProbe({ page }) {
  await page.evaluate(() => {
    const counts = { frameCount: 0, frameDrawCallCount: 0, bufferCount: 0 };
    window.glCounts = counts;
    function observe(methodName, onCall) {
      const { prototype } = WebGL2RenderingContext;
      const method = prototype[methodName];
      prototype[methodName] = function (...methodArguments) {
        onCall();
        return method.apply(this, methodArguments);
      };
    }
    observe('clear', () => {
      counts.frameCount += 1;
      counts.frameDrawCallCount = 0;
    });
    for (const name of [
      'drawArrays',
      'drawElements',
      'drawElementsInstanced',
    ]) {
      observe(name, () => (counts.frameDrawCallCount += 1));
    }
    observe('createBuffer', () => (counts.bufferCount += 1));
    observe('deleteBuffer', () => (counts.bufferCount -= 1));
  });
  return () => page.evaluate(() => window.glCounts);
}

export function waitForAnimationFrames({ page }, frameCount) {
  return page.evaluate(async count => {
    for (let index = 0; index < count; index += 1) {
      await new Promise(requestAnimationFrame);
    }
  }, frameCount);
}
