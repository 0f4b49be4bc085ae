const listOf = (text: string) => new Set(text.trim().split(/\s*[,\n]\s*/));

/** Defined somewhere, but mostly met in their everyday sense or too often to need a link. */
export const EVERYDAY_PHRASES = listOf(`
  administrator, advisory circular, aerodrome, aeronautical information manual, air traffic
  aircraft classes, aircraft engine, airframe, airship, airspeed, appliance
  appropriate authority, approved, armed forces, blind spot, category a, category b
  conflict resolution, conformance, crewmember, crosswind, departure time, directly behind
  fast file, fireproof, flammable, flight check, flight line, flight path, flight test, go ahead
  ground speed, have numbers, heliport, high frequency, i say again, international airport
  local traffic, locator, low frequency, minima, nonradar, north pacific, off course, on course
  point out, point to point, radio altimeter, read back, rotorcraft, safety alert, say again
  stand by, tailwind, that is correct, time group, trajectory, unassociated, united states
  unserviceable, very high frequency, vortices, weather advisory, when able
`);

/** Met in nearly every section, or more often as a word or a code that no text explains. */
export const UNLINKED_ABBREVIATIONS = listOf(`AC, AIM, ATC, CAT, CFR, FAA`);

/** A rule that uses these seldom means the controller's term. */
export const NOT_ATC_IN_RULES = listOf(`
  advisory service, approach speed, control area, control sector, desired course, desired track
  flight following, flight inspection, flight recorder, landing area, landing roll, low approach
  minimum fuel, progress report, significant point, speed brakes, state aircraft, takeoff area
  takeoff roll, terminal area
`);
