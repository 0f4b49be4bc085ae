const listOf = (text: string) => new Set(text.trim().split(/\s*[,\n]\s*/));

/** Defined somewhere, but mostly met in another sense or too often to need a link. */
export const EVERYDAY_PHRASES = listOf(`
  administrator, advisory circular, advisory service, aerodrome, aeronautical information manual
  air taxi, air traffic, aircraft classes, aircraft engine, airframe, airship, airspeed, appliance
  appropriate authority, approved, armed forces, atc advises, atc requests, aviation weather service
  blind spot, buffer area, category a, category b, circling minima, cleared through
  conflict resolution, conformance, crewmember, critical altitude, crosswind, departure time
  directly behind, fast file, final approach, fireproof, flammable, flight check, flight line
  flight path, flight test, go ahead, ground speed, have numbers, heliport, high frequency
  i say again, initial approach, intermediate landing, international airport, local traffic, locator
  long range navigation, low frequency, minima, multiple runways, nonradar, north pacific
  off course, on course, point out, point to point, positive control, radio altimeter, read back
  rotorcraft, safety alert, say again, stand by, tailwind, that is correct, time group, trajectory
  unassociated, united states, unserviceable, very high frequency, visual segment, vortices
  weather advisory, when able
`);

/** Words that belong together. A term that takes any of them is there by accident. */
export const SET_PHRASES = listOf(`
  airfield surface, airport data, appropriate aeronautical information, approach or landing aid
  approach path, briefing strip, canadian airways class, canadian class, canadian domestic
  clearance surface, control tower, designated surface, dme transponder, engine parameter
  incidental or minor, lift system, make and model, make or model, rotor case
  secured and restricted, terminal area chart, that restricted area, traffic delay
  transverse vertical, vfr terminal area
`);

/** Met in nearly every section, or standing for something that the glossary doesn't define. */
export const UNLINKED_ABBREVIATIONS = listOf(`
  AC, AIM, ATC, CAT, CFR, CONUS, EST, FAA, FIS, MM, MRA, PRM, PT, RAD
`);

/** A rule that uses these seldom means the controller's term. */
export const NOT_ATC_IN_RULES = listOf(`
  approach speed, control area, control sector, desired course, desired track, flight following
  flight inspection, flight recorder, fuel venting, landing area, landing roll, low approach
  minimum fuel, pilot briefing, progress report, significant point, speed brakes, state aircraft
  takeoff area, takeoff roll, terminal area
`);

/** In rules for an aircraft's design, these don't mean what § 1.1 says. */
export const NOT_IN_DESIGN_RULES = listOf('external load, flight level, flight time');

/** A term that is defined in the words of one of these fields means that only where they are used. */
export const NARROW_FIELDS = [
  /\b(?:[Uu]nmanned|s?UAS)\b/,
  /\b(?:TBFM|EDST|[Mm]eter(?:ing| fix)|vertex)\b/,
  /\bSafety Logic\b/i,
];
