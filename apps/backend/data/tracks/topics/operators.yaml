for-hire:
  title: Flying for hire
  sections:
    14CFR-110.2: Definitions
    14CFR-119.1: Applicability
    14CFR-119.5: Certifications, authorizations, and prohibitions
    14CFR-119.21: Commercial operators engaged in intrastate common carriage and direct air carriers
    14CFR-119.23: Operators engaged in passenger-carrying operations, cargo operations, or both with airplanes when common carriage is not involved
    14CFR-119.33: General requirements
    14CFR-91.23: Truth-in-leasing clause requirement in leases and conditional sales contracts
    14CFR-91.501: Applicability
    14CFR-135.1: Applicability
    14CFR-135.243: Pilot in command qualifications

high-altitude:
  title: High altitude and RVSM
  sections:
    14CFR-91.211: Supplemental oxygen
    14CFR-91.180: Operations within airspace designated as Reduced Vertical Separation Minimum airspace
    14CFR-91-AppG: Operations in Reduced Vertical Separation Minimum (RVSM) Airspace
    AIM-4-6-1: Applicability and RVSM Mandate (Date/Time and Area)
    AIM-4-6-2: Flight Level Orientation Scheme
    AIM-4-6-5: Pilot RVSM Operating Practices and Procedures
    AIM-4-6-6: Guidance on Severe Turbulence and Mountain Wave Activity (MWA)
    AIM-4-6-9: 'Contingency Actions: Weather Encounters and Aircraft System Failures that Occur After Entry into RVSM Airspace'
    AIM-7-1-23: Clear Air Turbulence (CAT) PIREPs
    14CFR-91.817: Civil aircraft sonic boom

large-airplanes:
  title: Large and turbine airplanes
  sections:
    14CFR-91.501: Applicability
    14CFR-91.503: Flying equipment and operating information
    14CFR-91.505: Familiarity with operating limitations and emergency equipment
    14CFR-91.509: Survival equipment for overwater operations
    14CFR-91.511: Communication and navigation equipment for overwater operations
    14CFR-91.517: Passenger information
    14CFR-91.519: Passenger briefing
    14CFR-91.529: Flight engineer requirements
    14CFR-91.531: Second in command requirements
    14CFR-91.605: Transport category civil airplane weight limitations
    14CFR-91.609: Flight data recorders and cockpit voice recorders
    14CFR-91.611: Authorization for ferry flight with one engine inoperative
    14CFR-91.221: Traffic alert and collision avoidance system equipment and use
    AIM-4-4-16: Traffic Alert and Collision Avoidance System (TCAS I & II)
    14CFR-91.223: Terrain awareness and warning system
    14CFR-91.703: Operations of civil aircraft of U.S. registry outside of the United States

carrier-certification:
  title: Air carrier certification
  sections:
    14CFR-110.2: Definitions
    14CFR-119.1: Applicability
    14CFR-119.5: Certifications, authorizations, and prohibitions
    14CFR-119.7: Operations specifications
    14CFR-119.21: Commercial operators engaged in intrastate common carriage and direct air carriers
    14CFR-121.1: Applicability
    14CFR-121.7: Definitions
    14CFR-121.133: Preparation
    14CFR-121.137: Distribution and availability
    14CFR-121.141: Airplane flight manual
    14CFR-120.105: Employees who must be tested
    14CFR-120.109: Types of drug testing required
    14CFR-120.215: Covered employees
    14CFR-111.120: Pilot consent and right of review

carrier-performance:
  title: Performance and runway limits
  sections:
    14CFR-121.161: 'Airplane limitations: Type of route'
    14CFR-121.171: Applicability
    14CFR-121.189: 'Airplanes: Turbine engine powered: Takeoff limitations'
    14CFR-121.191: 'Airplanes: Turbine engine powered: En route limitations: One engine inoperative'
    14CFR-121.193: 'Airplanes: Turbine engine powered: En route limitations: Two engines inoperative'
    14CFR-121.195: 'Airplanes: Turbine engine powered: Landing limitations: Destination airports'
    14CFR-121.197: 'Airplanes: Turbine engine powered: Landing limitations: Alternate airports'
    AIM-4-3-6: Use of Runways/Declared Distances
    AIM-4-3-8: Braking Action Reports and Advisories
    AIM-4-3-9: Runway Condition Reports

carrier-equipment:
  title: Air carrier equipment
  sections:
    14CFR-121.303: Airplane instruments and equipment
    14CFR-121.305: Flight and navigational equipment
    14CFR-121.309: Emergency equipment
    14CFR-121.310: Additional emergency equipment
    14CFR-121.315: Cockpit check procedure
    14CFR-121.329: 'Supplemental oxygen for sustenance: Turbine engine powered airplanes'
    14CFR-121.333: Supplemental oxygen for emergency descent and for first aid; turbine engine powered airplanes with pressurized cabins
    14CFR-121.337: Protective breathing equipment
    14CFR-121.339: Emergency equipment for extended over-water operations
    14CFR-121.343: Flight data recorders
    14CFR-121.344: Digital flight data recorders for transport category airplanes
    14CFR-121.354: Terrain awareness and warning system
    14CFR-121.356: Collision avoidance system
    14CFR-121.357: Airborne weather radar equipment requirements
    14CFR-121.358: Low-altitude windshear system equipment requirements
    14CFR-121.359: Cockpit voice recorders

carrier-crew:
  title: Crew requirements and training
  sections:
    14CFR-121.383: 'Airman: Limitations on use of services'
    14CFR-121.385: Composition of flight crew
    14CFR-121.387: Flight engineer
    14CFR-121.391: Flight attendants
    14CFR-121.397: Emergency and emergency evacuation duties
    14CFR-121.400: Applicability and terms used
    14CFR-121.415: Crewmember and dispatcher training program requirements
    14CFR-121.417: Crewmember emergency training
    14CFR-121.418: Differences training and related aircraft differences training
    14CFR-121.419: 'Pilots and flight engineers: Initial, transition, conversion and upgrade ground training'
    14CFR-121.427: Recurrent training
    14CFR-121.432: General
    14CFR-121.433: Training required
    14CFR-121.434: Operating experience, operating cycles, and consolidation of knowledge and skills

carrier-pilots:
  title: Air carrier pilot qualification
  sections:
    14CFR-121.423: 'Pilots: Extended Envelope Training'
    14CFR-121.424: 'Pilots: Initial, transition, conversion, and upgrade flight training'
    14CFR-121.436: 'Pilot Qualification: Certificates and experience requirements'
    14CFR-121.438: Pilot operating limitations and pairing requirements
    14CFR-121.439: 'Pilot qualification: Recent experience'
    14CFR-121.440: Line checks
    14CFR-121.441: Proficiency checks
    14CFR-121.443: 'Pilot in command qualification: Route and airports'
    14CFR-121.445: 'Pilot in command airport qualification: Special areas and airports'

carrier-duty:
  title: Flight, duty and rest limits
  sections:
    14CFR-117.1: Applicability
    14CFR-117.3: Definitions
    14CFR-117.5: Fitness for duty
    14CFR-117.11: Flight time limitation
    14CFR-117.13: 'Flight duty period: Unaugmented operations'
    14CFR-117.17: 'Flight duty period: Augmented flightcrew'
    14CFR-117.19: Flight duty period extensions
    14CFR-117.21: Reserve status
    14CFR-117.23: Cumulative limitations
    14CFR-117.25: Rest period
    14CFR-117-TableA: Maximum Flight Time Limits for Unaugmented Operations Table
    14CFR-117-TableB: 'Flight Duty Period: Unaugmented Operations'
    14CFR-121.471: 'Flight time limitations and rest requirements: All flight crewmembers'

carrier-operations:
  title: Air carrier flight operations
  sections:
    14CFR-121.533: 'Responsibility for operational control: Domestic operations'
    14CFR-121.535: 'Responsibility for operational control: Flag operations'
    14CFR-121.537: 'Responsibility for operational control: Supplemental operations'
    14CFR-121.542: Flight crewmember duties
    14CFR-121.543: Flight crewmembers at controls
    14CFR-121.547: Admission to flight deck
    14CFR-121.549: Flying equipment
    14CFR-121.557: 'Emergencies: Domestic and flag operations'
    14CFR-121.559: 'Emergencies: Supplemental operations'
    14CFR-121.563: Reporting mechanical irregularities
    14CFR-121.565: 'Engine inoperative: Landing; reporting'
    14CFR-121.571: Briefing passengers before takeoff
    14CFR-121.575: Alcoholic beverages
    14CFR-121.583: Carriage of persons without compliance with the passenger-carrying requirements of this part
    14CFR-121.587: Closing and locking of flightcrew compartment door
    14CFR-121.627: Continuing flight in unsafe conditions
    14CFR-121.628: Inoperable instruments and equipment
    14CFR-121.629: Operation in icing conditions

carrier-fuel:
  title: Fuel supply and load records
  sections:
    14CFR-121.639: 'Fuel supply: All domestic operations'
    14CFR-121.641: 'Fuel supply: Nonturbine and turbo-propeller-powered airplanes: Flag operations'
    14CFR-121.643: 'Fuel supply: Nonturbine and turbo-propeller-powered airplanes: Supplemental operations'
    14CFR-121.645: 'Fuel supply: Turbine-engine powered airplanes, other than turbo propeller: Flag and supplemental operations'
    14CFR-121.647: Factors for computing fuel required
    14CFR-121.665: Load manifest
    14CFR-121.687: 'Dispatch release: Flag and domestic operations'
    14CFR-121.693: 'Load manifest: All certificate holders'
    14CFR-121.695: 'Disposition of load manifest, dispatch release, and flight plans: Domestic and flag operations'
    14CFR-121.701: 'Maintenance log: Aircraft'

carrier-dispatch:
  title: Dispatch, alternates and weather minimums
  sections:
    14CFR-121.593: 'Dispatching authority: Domestic operations'
    14CFR-121.601: 'Aircraft dispatcher information to pilot in command: Domestic and flag operations'
    14CFR-121.613: Dispatch or flight release under IFR or over the top
    14CFR-121.617: Alternate airport for departure
    14CFR-121.619: 'Alternate airport for destination: IFR or over-the-top: Domestic operations'
    14CFR-121.621: 'Alternate airport for destination: Flag operations'
    14CFR-121.623: 'Alternate airport for destination: IFR or over-the-top: Supplemental operations'
    14CFR-121.624: ETOPS Alternate Airports
    14CFR-121.625: Alternate Airport weather minima
    14CFR-121.631: Original dispatch or flight release, redispatch or amendment of dispatch or flight release
    14CFR-121.651: 'Takeoff and landing weather minimums: IFR: All certificate holders'
    14CFR-121.652: 'Landing weather minimums: IFR: All certificate holders'
    14CFR-121.579: Minimum altitudes for use of autopilot
    14CFR-121.663: 'Responsibility for dispatch release: Domestic and flag operations'

commuter:
  title: Commuter and on-demand operations
  sections:
    14CFR-135.1: Applicability
    14CFR-135.63: Recordkeeping requirements
    14CFR-135.89: 'Pilot requirements: Use of oxygen'
    14CFR-135.93: Minimum altitudes for use of autopilot
    14CFR-135.99: Composition of flight crew
    14CFR-135.100: Flight crewmember duties
    14CFR-135.101: Second in command required under IFR
    14CFR-135.117: Briefing of passengers before flight
    14CFR-135.179: Inoperable instruments and equipment
    14CFR-135.203: 'VFR: Minimum altitudes'
    14CFR-135.205: 'VFR: Visibility requirements'
    14CFR-135.209: 'VFR: Fuel supply'
    14CFR-135.213: Weather reports and forecasts
    14CFR-135.217: 'IFR: Takeoff limitations'
    14CFR-135.219: 'IFR: Destination airport weather minimums'
    14CFR-135.221: 'IFR: Alternate airport weather minimums'
    14CFR-135.223: 'IFR: Alternate airport requirements'
    14CFR-135.225: 'IFR: Takeoff, approach and landing minimums'
    14CFR-135.227: 'Icing conditions: Operating limitations'
    14CFR-135.243: Pilot in command qualifications
    14CFR-135.245: Second in command qualifications
    14CFR-135.247: 'Pilot qualifications: Recent experience'
    14CFR-135.265: 'Flight time limitations and rest requirements: Scheduled operations'
    14CFR-135.267: 'Flight time limitations and rest requirements: Unscheduled one- and two-pilot crews'
    14CFR-135.293: Initial and recurrent pilot testing requirements
    14CFR-135.297: 'Pilot in command: Instrument proficiency check requirements'
    14CFR-135.299: 'Pilot in command: Line checks: Routes and airports'
    14CFR-135.385: 'Large transport category airplanes: Turbine engine powered: Landing limitations: Destination airports'

engineer-duties:
  title: Flight engineer qualification and duty limits
  sections:
    14CFR-91.529: Flight engineer requirements
    14CFR-125.265: Flight engineer requirements
    14CFR-121.425: 'Flight engineers: Initial and transition flight training'
    14CFR-121.453: Flight engineer qualifications
    14CFR-120.37: Misuse of alcohol
    14CFR-120.105: Employees who must be tested
    14CFR-120.109: Types of drug testing required
    14CFR-117.1: Applicability
    14CFR-117.3: Definitions
    14CFR-117.5: Fitness for duty
    14CFR-117.11: Flight time limitation
    14CFR-117.13: 'Flight duty period: Unaugmented operations'
    14CFR-117.25: Rest period
    14CFR-121.471: 'Flight time limitations and rest requirements: All flight crewmembers'
    14CFR-121.493: 'Flight time limitations: Flight engineers and flight navigators'
    14CFR-121.511: 'Flight time limitations: Flight engineers: airplanes'

engineer-systems:
  title: Systems and airworthiness
  sections:
    14CFR-91.3: Responsibility and authority of the pilot in command
    14CFR-91.7: Civil aircraft airworthiness
    14CFR-91.9: Civil aircraft flight manual, marking, and placard requirements
    14CFR-91.17: Alcohol or drugs
    14CFR-91.211: Supplemental oxygen
    14CFR-91.605: Transport category civil airplane weight limitations
    14CFR-91.611: Authorization for ferry flight with one engine inoperative
    14CFR-121.141: Airplane flight manual
    14CFR-121.221: Fire precautions
    14CFR-121.307: Engine instruments
    14CFR-121.313: Miscellaneous equipment
    14CFR-121.341: Equipment for operations in icing conditions
    14CFR-121.342: Pitot heat indication systems
    14CFR-121.709: Airworthiness release or aircraft log entry
    AIM-6-3-5: Fuel Dumping

engineer-weather:
  title: Altimetry, icing and wind shear
  sections:
    AIM-7-2-2: Barometric Pressure Altimeter Errors
    AIM-7-2-3: Altimeter Errors
    AIM-7-1-20: Definitions of Inflight Icing Terms
    AIM-7-1-24: Microbursts
    AIM-7-1-26: Thunderstorms
    AIM-7-1-28: Key to Aerodrome Forecast (TAF) and Aviation Routine Weather Report (METAR)
    AIM-7-6-10: Flight Operations in Volcanic Ash
    AIM-7-6-15: Operations in Ground Icing Conditions
