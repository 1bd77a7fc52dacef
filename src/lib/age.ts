/** Mirrors the server's age rules, so that onboarding can answer before an account exists. */

const MINIMUM_AGE = 13;
const GEOLOCATION_AGE = 15;
const ADULT_AGE = 18;
const MAXIMUM_AGE = 120;

export interface Birth {
  birthYear: number;
  /** Whether this year's birthday is known to have passed. */
  birthdayPassed: boolean;
}

/** Returns null unless `text` is the four-digit birth year of a living person. */
export function parseBirthYear(text: string, currentYear: number): number | null {
  const age = currentYear - Number(text);
  return /^\d{4}$/.test(text) && age >= 0 && age <= MAXIMUM_AGE ? Number(text) : null;
}

/** True when the age group depends on whether this year's birthday has passed. */
export function isThresholdYear(birthYear: number, currentYear: number): boolean {
  return [MINIMUM_AGE, ADULT_AGE].includes(currentYear - birthYear);
}

export function getAgeGroup(
  { birthYear, birthdayPassed }: Birth,
  currentYear: number,
): 'child' | 'minor' | 'adult' {
  const age = currentYear - birthYear - (birthdayPassed ? 0 : 1);
  if (age < MINIMUM_AGE) return 'child';
  return age < ADULT_AGE ? 'minor' : 'adult';
}

/** In France, optional geolocation needs parental consent under 15. */
export function canUseGeolocation(birthYear: number, currentYear: number): boolean {
  return currentYear - birthYear >= GEOLOCATION_AGE;
}

/** Returns the first year in which a refused child may answer again; never the current one. */
export function getRefusalEndYear(birthYear: number, currentYear: number): number {
  return Math.max(birthYear + MINIMUM_AGE, currentYear + 1);
}

export function getCurrentYear(): number {
  return new Date().getFullYear();
}
