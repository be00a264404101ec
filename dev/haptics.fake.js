export function createFakeHaptics() {
  const playedEffects = [];
  return {
    playSelection: () => playedEffects.push('selection'),
    playImpact: () => playedEffects.push('impact'),
    playSuccess: () => playedEffects.push('success'),
    playError: () => playedEffects.push('error'),
    controls: { playedEffects },
  };
}
