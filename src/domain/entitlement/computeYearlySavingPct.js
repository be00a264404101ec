const MONTHS_PER_YEAR = 12;

/** Returns the yearly plan's saving in whole percent; 0 if it saves nothing. */
export function computeYearlySavingPct(plans) {
  const monthly = plans.find(plan => plan.id === 'monthly');
  const yearly = plans.find(plan => plan.id === 'yearly');
  if (!monthly?.price || !yearly) {
    return 0;
  }
  const savingRatio = 1 - yearly.price / (monthly.price * MONTHS_PER_YEAR);
  return Math.max(0, Math.round(savingRatio * 100));
}
