import type { SurveyDetail } from '@/api';

const COMMON_ROOMS = ['Kitchen', 'Bathroom', 'Living room'];
const OTHER_ROOMS = ['Hall', 'Landing', 'WC', 'Dining room', 'Loft'];
const BEDROOMS = ['Bedroom 1', 'Bedroom 2', 'Bedroom 3'];
const EXTERIOR_LOCATIONS = ['Roof', 'Front', 'Rear', 'Garden'];

/** The presets that `usedNames` lacks, with the next unused bedroom number. */
export function suggestRoomNames(usedNames: string[]): string[] {
  const isUnused = (name: string): boolean =>
    !usedNames.some((usedName) => usedName.toLowerCase() === name.toLowerCase());
  let bedroomNumber = 1;
  while (!isUnused(`Bedroom ${bedroomNumber}`)) {
    bedroomNumber++;
  }
  return [...COMMON_ROOMS, `Bedroom ${bedroomNumber}`, ...OTHER_ROOMS].filter(isUnused);
}

/** The locations that complete `text`. Those already in the survey come first, latest first. */
export function suggestRepairLocations(survey: SurveyDetail, text: string): string[] {
  const locations = new Set([
    ...survey.repairLines.map(({ location }) => location.trim()).reverse(),
    ...survey.dampFindings.map(({ room }) => room),
    ...COMMON_ROOMS,
    ...BEDROOMS,
    ...OTHER_ROOMS,
    ...EXTERIOR_LOCATIONS,
  ]);
  const prefix = text.trim().toLowerCase();
  return [...locations].filter(
    (location) => location.length > prefix.length && location.toLowerCase().startsWith(prefix),
  );
}
