const listOf = (text: string) => new Set(text.trim().split(/\s*[,\n]\s*/));

/** Defined somewhere, but mostly met in their everyday sense or too often to need a link. */
export const EVERYDAY_PHRASES = listOf(`
  air traffic, aircraft engine, armed forces, united states, flight check, flight test, go ahead
  i say again, say again, stand by, read back, how do you hear me, that is correct, when able
  on course, have numbers, no gyro, radio altimeter, flight path, ground speed, fast file
  service provider, services available, weather advisory, aircraft type, aircraft classes
  fixed wing, flight line, time group, traffic advisory, safety alert, local traffic, dead end
  high frequency, low frequency, very high frequency, line up, the option, hold for, if no
  airframe, airship, appliance, approved, administrator, aerodrome, flammable, fireproof, minima
  rotorcraft, crewmember, heliport, airspeed, crosswind, tailwind, nonradar, unassociated, vortices
  category a, category b, code of federal regulations, aeronautical information manual, advisory circular
`);

/** They stand for several things, or are met in nearly every section. */
export const UNSAFE_ABBREVIATIONS = listOf(`
  AC, AIM, ARC, ATC, CAT, CFR, CS, EST, FAA, HZ, IF, IR, MM, PT, RC, SN, TAS, TOD, VR, WA, WS, XM
`);

/** Abbreviations that part 1 doesn't expand and that mean in a rule what the glossary says. */
export const SHARED_ABBREVIATIONS = listOf(`
  ADIZ, ADS-B, ARTCC, ATIS, ELT, GNSS, GPS, NOTAM, RVSM, SIGMET, TACAN, TAWS, VOR, VORTAC, WAAS
`);

/** A rule that uses these seldom means the controller's term. */
export const NOT_ATC_IN_RULES = listOf(`
  approach speed, control area, control sector, final approach, flight inspection, flight recorder
  flight service, landing area, landing roll, low approach, positive control, takeoff roll
  terminal area, traffic pattern indicator, visual approach, flight management system, procedure turn
`);
