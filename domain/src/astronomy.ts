// The series are from Jean Meeus: Astronomical Algorithms (chapters 25 and 49) and, for the perturbations of the
// Sun, Astronomical Formulae for Calculators. Angles are in degrees. A day number counts days from 1970-01-01 at UTC+7.

export const SYNODIC_MONTH_DAYS = 29.530588861;

const J2000_JULIAN_DAY = 2451545;
const FIRST_NEW_MOON_JULIAN_DAY = 2451550.09766;
const DAY_ZERO_JULIAN_DAY = 2440587.5 - 7 / 24;
const CENTURY_DAYS = 36525;

/** Days, then the multiples of the Sun's anomaly, the Moon's anomaly and the Moon's argument of latitude. */
const NEW_MOON_TERMS = [
  [-0.4072, 0, 1, 0],
  [0.17241, 1, 0, 0],
  [0.01608, 0, 2, 0],
  [0.01039, 0, 0, 2],
  [0.00739, -1, 1, 0],
  [-0.00514, 1, 1, 0],
  [0.00208, 2, 0, 0],
  [-0.00111, 0, 1, -2],
  [-0.00057, 0, 1, 2],
  [0.00056, 1, 2, 0],
  [-0.00042, 0, 3, 0],
  [0.00042, 1, 0, 2],
  [0.00038, 1, 0, -2],
  [-0.00024, -1, 2, 0],
  [-0.00007, 2, 1, 0],
  [0.00004, 0, 2, -2],
  [0.00004, 3, 0, 0],
  [0.00003, 1, 1, -2],
  [0.00003, 0, 2, 2],
  [-0.00003, 1, 1, 2],
  [0.00003, -1, 1, 2],
  [-0.00002, -1, 1, -2],
  [-0.00002, 1, 3, 0],
  [0.00002, 0, 4, 0],
] as const;

/** Days, phase, and degrees per lunation. The first term is the Moon's ascending node; the planets cause the others. */
const LONG_PERIOD_TERMS = [
  [-0.00017, 124.7746, -1.56375588],
  [0.000325, 299.77, 0.107408],
  [0.000165, 251.88, 0.016321],
  [0.000164, 251.83, 26.651886],
  [0.000126, 349.42, 36.412478],
  [0.00011, 84.66, 18.206239],
  [0.000062, 141.74, 53.303771],
  [0.00006, 207.14, 2.453732],
  [0.000056, 154.84, 7.30686],
  [0.000047, 34.52, 27.261239],
  [0.000042, 207.19, 0.121824],
  [0.00004, 291.34, 1.844379],
  [0.000037, 161.72, 24.198154],
  [0.000035, 239.56, 25.513099],
  [0.000023, 331.55, 3.592518],
] as const;

/** Degrees, phase, and degrees per century since 1900: Venus (twice), Jupiter, the Moon and a long-period term. */
const SUN_PERTURBATION_TERMS = [
  [0.00134, 243.23, 22518.7541],
  [0.00154, 306.57, 45037.5082],
  [0.002, 42.69, 32964.3577],
  [0.00179, 350.74, 445267.1142],
  [0.00178, 231.19, 20.2],
] as const;

function calculateSine(degrees: number): number {
  return Math.sin((degrees * Math.PI) / 180);
}

function sumPeriodicTerms(terms: readonly (readonly [number, number, number])[], time: number): number {
  return terms.reduce((sum, [amplitude, phase, rate]) => sum + amplitude * calculateSine(phase + rate * time), 0);
}

/** Terrestrial Time minus Universal Time: a linear fit, 42 s in 1968 and 128 s in 2100. */
function estimateDeltaTDays(centuries: number): number {
  return (63 + 65 * centuries) / 86_400;
}

/** Lunation 0 is the new moon of 2000-01-06. */
export function getNewMoonDayNumber(lunation: number): number {
  const centuries = lunation / 1236.85;
  const eccentricity = 1 - 0.002516 * centuries;
  const sunAnomaly = 2.5534 + 29.1053567 * lunation;
  const moonAnomaly = 201.5643 + 385.81693528 * lunation + 0.0107582 * centuries ** 2;
  const latitudeArgument = 160.7108 + 390.67050284 * lunation - 0.0016118 * centuries ** 2;

  let julianDay = FIRST_NEW_MOON_JULIAN_DAY + SYNODIC_MONTH_DAYS * lunation + 0.00015437 * centuries ** 2;
  for (const [days, sunMultiple, moonMultiple, latitudeMultiple] of NEW_MOON_TERMS) {
    const angle = sunMultiple * sunAnomaly + moonMultiple * moonAnomaly + latitudeMultiple * latitudeArgument;
    julianDay += days * eccentricity ** Math.abs(sunMultiple) * calculateSine(angle);
  }
  julianDay += sumPeriodicTerms(LONG_PERIOD_TERMS, lunation);
  return Math.floor(julianDay - estimateDeltaTDays(centuries) - DAY_ZERO_JULIAN_DAY);
}

/** Returns the last lunation whose new moon falls on or before the day. */
export function findLunation(dayNumber: number): number {
  const lunation = Math.round((dayNumber + DAY_ZERO_JULIAN_DAY - FIRST_NEW_MOON_JULIAN_DAY) / SYNODIC_MONTH_DAYS);
  return getNewMoonDayNumber(lunation) > dayNumber ? lunation - 1 : lunation;
}

/** Returns the Sun's apparent longitude, from 0 to 360, at the midnight that starts the day. */
export function getSunLongitude(dayNumber: number): number {
  const universalCenturies = (dayNumber + DAY_ZERO_JULIAN_DAY - J2000_JULIAN_DAY) / CENTURY_DAYS;
  const centuriesSince1900 = 1 + universalCenturies + estimateDeltaTDays(universalCenturies) / CENTURY_DAYS;
  const meanLongitude = 279.69668 + 36000.76892 * centuriesSince1900 + 0.0003025 * centuriesSince1900 ** 2;
  const anomaly = 358.47583 + 35999.04975 * centuriesSince1900 - 0.00015 * centuriesSince1900 ** 2;
  const equationOfCenter =
    (1.91946 - 0.004789 * centuriesSince1900) * calculateSine(anomaly) +
    (0.020094 - 0.0001 * centuriesSince1900) * calculateSine(2 * anomaly) +
    0.000293 * calculateSine(3 * anomaly);
  const aberrationAndNutation = -0.00569 - 0.00479 * calculateSine(259.18 - 1934.142 * centuriesSince1900);
  const perturbation = sumPeriodicTerms(SUN_PERTURBATION_TERMS, centuriesSince1900);
  const longitude = meanLongitude + equationOfCenter + aberrationAndNutation + perturbation;
  return ((longitude % 360) + 360) % 360;
}
