/** Returns the length of flooring that wraps one step. */
export function getStepLengthMm({ treadMm, riserMm, nosingMm }) {
  return treadMm + riserMm + nosingMm;
}

export function computeLandingArea(stairs) {
  return stairs.kind === 'landing'
    ? stairs.landingLengthMm * stairs.landingWidthMm
    : 0;
}

/** Returns steps × (tread + riser + nosing) × width plus any landing, in mm². */
export function computeStairsArea(stairs) {
  return (
    stairs.steps * getStepLengthMm(stairs) * stairs.widthMm +
    computeLandingArea(stairs)
  );
}
