remote-certificate:
  title: Remote pilot certificate
  sections:
    14CFR-107.1: Applicability
    14CFR-107.3: Definitions
    14CFR-107.5: Falsification, reproduction or alteration
    14CFR-3.403: Falsification, reproduction, alteration, or omission
    14CFR-107.7: Inspection, testing, and demonstration of compliance
    14CFR-107.12: Requirement for a remote pilot certificate with a small UAS rating
    14CFR-107.57: Offenses involving alcohol or drugs
    14CFR-107.59: Refusal to submit to an alcohol test or to furnish test results
    14CFR-107.61: Eligibility
    14CFR-107.63: Issuance of a remote pilot certificate with a small UAS rating
    14CFR-107.64: Temporary certificate
    14CFR-107.65: Aeronautical knowledge recency
    14CFR-107.67: 'Knowledge tests: General procedures and passing grades'
    14CFR-107.69: 'Knowledge tests: Cheating or other unauthorized conduct'
    14CFR-107.71: Retesting after failure
    14CFR-107.73: Initial and recurrent knowledge tests
    14CFR-107.74:
      - Initial and recurrent training courses
      - Small unmanned aircraft system training
    14CFR-107.77: Change of name or address
    AIM-11-1-1: General
    AIM-11-2-1: Part 107 sUAS and Recreational Flyers
    AIM-11-5-1: UAS Pilot Certification and Requirements for Part 107 and Recreational Flyers

remote-registration:
  title: Registration and remote identification
  sections:
    14CFR-107.13: Registration
    14CFR-47.3: Registration required
    14CFR-48.15: Requirement to register
    14CFR-48.20: Eligibility for registration
    14CFR-48.25: Applicants
    14CFR-48.100:
      - Application
      - 'Registration: Small unmanned aircraft operated for any purpose other than exclusively limited recreational operations'
    14CFR-48.105: Requirement to maintain current information
    14CFR-48.110:
      - 'Registration: Persons intending to use small unmanned aircraft for purposes other than as model aircraft'
      - Application
    14CFR-48.115: Requirement to maintain current information
    14CFR-48.200: General
    14CFR-48.205: Display and location of unique identifier
    AIM-11-2-2: Registration Requirements
    14CFR-89.101: Applicability
    14CFR-89.105: Remote identification requirement
    14CFR-89.110: Operation of standard remote identification unmanned aircraft
    14CFR-89.115: Alternative remote identification
    14CFR-89.125: Automatic Dependent Surveillance-Broadcast (ADS-B) Out prohibition
    14CFR-89.130: Confirmation of identification
    14CFR-89.305: Minimum message elements broadcast by standard remote identification unmanned aircraft
    AIM-11-4-4: 14 CFR part 89 Remote Identification and FAA-Recognized Identification Areas (FRIAs)

remote-rules:
  title: Operating rules
  sections:
    14CFR-107.11: Applicability
    14CFR-107.15: Condition for safe operation
    14CFR-107.19: Remote pilot in command
    14CFR-107.49: Preflight familiarization, inspection, and actions for aircraft operation
    14CFR-107.51: Operating limitations for small unmanned aircraft
    14CFR-107.23: Hazardous operation
    14CFR-107.25: Operation from a moving vehicle or aircraft
    14CFR-107.29: Daylight operation
    14CFR-107.31: Visual line of sight aircraft operation
    14CFR-107.33: Visual observer
    14CFR-107.35: Operation of multiple small unmanned aircraft
    14CFR-107.36: Carriage of hazardous material
    14CFR-107.37: Operation near aircraft; right-of-way rules
    14CFR-107.52: ATC transponder equipment prohibition
    14CFR-107.53: Automatic Dependent Surveillance-Broadcast (ADS-B) Out prohibition
    14CFR-107.200: Waiver policy and requirements
    14CFR-107.205: List of regulations subject to waiver
    AIM-11-4-2: 14 CFR part 107 and Waivers to 14 CFR part 107
    AIM-11-8-1: Best Practices for UAS Operations

remote-people:
  title: Operations over people
  sections:
    14CFR-107.39: Operation over human beings
    14CFR-107.100: Applicability
    14CFR-107.105: Limitations on operations over human beings
    14CFR-107.110: Category 1 operations
    14CFR-107.115: 'Category 2 operations: Operating requirements'
    14CFR-107.120: 'Category 2 operations: Eligibility of small unmanned aircraft and other applicant requirements'
    14CFR-107.125: 'Category 3 operations: Operating requirements'
    14CFR-107.130: 'Category 3 operations: Eligibility of small unmanned aircraft and other applicant requirements'
    14CFR-107.135: Labeling by remote pilot in command for Category 2 and 3 operations
    14CFR-107.140: Category 4 operations
    14CFR-107.145: Operations over moving vehicles
    14CFR-107.150: Variable mode and variable configuration of small unmanned aircraft systems
    AIM-11-8-3: 'Precautions: Flight Over or Near People, Vehicles, Manned Aircraft, and Night Operations'

remote-airspace:
  title: Airspace and flight restrictions
  sections:
    14CFR-107.41: Operation in certain airspace
    14CFR-107.45: Operation in prohibited or restricted areas
    14CFR-107.47: Flight restrictions in the proximity of certain areas designated by notice to airmen
    AIM-3-1-1: General
    AIM-3-2-1: General
    AIM-3-2-3: Class B Airspace
    AIM-3-2-4: Class C Airspace
    AIM-3-2-5: Class D Airspace
    AIM-3-2-6: Class E Airspace
    AIM-3-3-1: General
    AIM-3-4-2: Prohibited Areas
    AIM-3-4-3: Restricted Areas
    AIM-3-4-4: Warning Areas
    AIM-3-4-5: Military Operations Areas
    AIM-3-4-6: Alert Areas
    AIM-3-4-7: Controlled Firing Areas
    AIM-3-4-8: National Security Areas
    AIM-3-5-2: Military Training Routes
    AIM-3-5-3: Temporary Flight Restrictions
    14CFR-91.137: Temporary flight restrictions in the vicinity of disaster/hazard areas
    14CFR-99.7: Special security instructions
    AIM-11-4-6: Airspace Restrictions To Flight
    AIM-5-1-3: Notice to Airmen (NOTAM) System
    AIM-9-1-5: General Description of Each Chart Series
    AIM-3-1-4: Basic VFR Weather Minimums
    AIM-3-5-1: Airport Advisory/Information Services
    AIM-3-5-4: Parachute Jump Aircraft Operations
    AIM-3-5-5: Published VFR Routes
    AIM-3-5-6: Terminal Radar Service Area (TRSA)

remote-airports:
  title: Airports and radio
  sections:
    14CFR-107.43: Operation in the vicinity of airports
    AIM-11-7-1: UAS Operations on Airports
    AIM-11-8-2: UAS Operations and Air Traffic Control (ATC)
    AIM-4-1-9: Traffic Advisory Practices at Airports Without Operating Control Towers
    AIM-4-1-13: Automatic Terminal Information Service (ATIS)
    AIM-4-3-3: Traffic Patterns
    AIM-4-2-2: Radio Technique
    AIM-4-2-7: Phonetic Alphabet
    AIM-2-3-3: Runway Markings
    AIM-2-3-8: Mandatory Instruction Signs
    AIM-2-2-3: Obstruction Lights
    AIM-4-3-2: Airports with an Operating Control Tower
    AIM-4-1-11: Designated UNICOM/MULTICOM Frequencies
    AIM-4-2-4: Aircraft Call Signs
    AIM-4-2-9: Altitudes and Flight Levels
    AIM-4-2-10: Directions
    AIM-4-2-11: Speeds
    AIM-4-2-12: Time
    AIM-2-1-9: Airport/Heliport Beacons
    AIM-2-3-15: Security Identification Display Area (SIDA)
    AIM-4-3-24: Use of Aircraft Lights

remote-weather:
  title: Weather and hazards
  sections:
    AIM-7-1-2: FAA Weather Services
    AIM-7-1-5: Preflight Briefing
    AIM-7-1-6: Inflight Aviation Weather Advisories
    AIM-7-1-10: Weather Observing Programs
    AIM-7-1-26: Thunderstorms
    AIM-7-1-28: Key to Aerodrome Forecast (TAF) and Aviation Routine Weather Report (METAR)
    AIM-7-6-4: Obstructions To Flight
    AIM-7-6-16: Avoid Flight in the Vicinity of Exhaust Plumes (Smoke Stacks and Cooling Towers)
    AIM-7-5-3: Reporting Bird Strikes
    AIM-7-1-24: Microbursts
    AIM-7-5-2: Reducing Bird Strike Risks
    AIM-7-6-1: Accident Causal Factors
    AIM-7-6-5: Avoid Flight Beneath Unmanned Balloons
    AIM-7-6-11: Emergency Airborne Inspection of Other Aircraft
    AIM-7-6-12: Precipitation Static
    AIM-7-6-13: Light Amplification by Stimulated Emission of Radiation (Laser) Operations and Reporting Illumination of Aircraft

remote-fitness:
  title: Fitness, night vision and emergencies
  sections:
    14CFR-107.17: Medical condition
    14CFR-107.27: Alcohol or drugs
    14CFR-91.17: Alcohol or drugs
    AIM-8-1-1: Fitness For Flight
    AIM-8-1-3: Hyperventilation in Flight
    AIM-8-1-5: Illusions in Flight
    AIM-8-1-6: Vision in Flight
    14CFR-107.21: In-flight emergency
    14CFR-107.9: Accident reporting
    AIM-11-8-4: 'Accidents and Incidents: UAS Operator Responsibilities'
    AIM-7-7-1: Aviation Safety Reporting Program
