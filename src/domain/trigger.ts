// The arrival trigger, evaluated on every usable fix.

const SINGLE_FIX_MAX_ACCURACY_M = 50;
const REQUIRED_INSIDE_FIX_COUNT = 2;

/**
 * `insideFixCount` is the number of consecutive fixes inside the alert
 * distance, up to and including the one whose accuracy is `accuracyM`.
 */
export function isTriggerMet(
  insideFixCount: number,
  accuracyM: number
): boolean {
  const requiredCount =
    accuracyM <= SINGLE_FIX_MAX_ACCURACY_M ? 1 : REQUIRED_INSIDE_FIX_COUNT;
  return insideFixCount >= requiredCount;
}
