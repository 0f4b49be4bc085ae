responsibility:
  title: Pilot responsibilities
  sections:
    14CFR-91.3: Responsibility and authority of the pilot in command
    14CFR-91.103: Preflight action
    14CFR-91.13: Careless or reckless operation
    14CFR-91.15: Dropping objects
    14CFR-91.17: Alcohol or drugs
    14CFR-91.19: Carriage of narcotic drugs, marihuana, and depressant or stimulant drugs or substances
    14CFR-91.21: Portable electronic devices
    14CFR-91.105: Flight crewmembers at stations
    14CFR-91.107: Use of safety belts, shoulder harnesses, and child restraint systems
    14CFR-91.11: Prohibition on interference with crewmembers

airworthiness:
  title: Airworthiness and maintenance
  sections:
    14CFR-91.7: Civil aircraft airworthiness
    14CFR-91.9: Civil aircraft flight manual, marking, and placard requirements
    14CFR-91.203: 'Civil aircraft: Certifications required'
    14CFR-47.40: Registration expiration and renewal
    14CFR-21.181: Duration
    14CFR-21.197: Special flight permits
    14CFR-39.3: Definition of airworthiness directives
    14CFR-39.7: What is the legal effect of failing to comply with an airworthiness directive?
    14CFR-91.403: General
    14CFR-91.405: Maintenance required
    14CFR-91.407: Operation after maintenance, preventive maintenance, rebuilding, or alteration
    14CFR-91.409: Inspections
    14CFR-91.413: ATC transponder tests and inspections
    14CFR-91.417: Maintenance records
    14CFR-43.3: Persons authorized to perform maintenance, preventive maintenance, rebuilding, and alterations
    14CFR-43.7: Persons authorized to approve aircraft, airframes, aircraft engines, propellers, appliances, or component parts for return to service after maintenance, preventive maintenance, rebuilding, or alteration
    14CFR-43.9: Content, form, and disposition of maintenance, preventive maintenance, rebuilding, and alteration records (except inspections performed in accordance with part 91, part 125, § 135.411(a)(1), and § 135.419 of this chapter)
    14CFR-43-AppA: Major Alterations, Major Repairs, and Preventive Maintenance
    14CFR-21.175: 'Airworthiness certificates: classification'
    14CFR-91.319: 'Aircraft having experimental certificates: Operating limitations'
    14CFR-91.327: 'Aircraft having a special airworthiness certificate in the light-sport category: Operating limitations'

equipment:
  title: Required equipment
  sections:
    14CFR-91.205: 'Powered civil aircraft with standard U.S. airworthiness certificates: Instrument and equipment requirements'
    14CFR-91.213: Inoperative instruments and equipment
    14CFR-91.207: Emergency locator transmitters
    14CFR-91.209: Aircraft lights
    14CFR-91.211: Supplemental oxygen
    14CFR-91.215: ATC transponder and altitude reporting equipment and use
    14CFR-91.225: Automatic Dependent Surveillance-Broadcast (ADS-B) Out equipment and use
    AIM-4-1-20: Transponder and ADS-B Out Operation
    AIM-4-5-7: Automatic Dependent Surveillance-Broadcast (ADS-B) Services
    AIM-4-3-24: Use of Aircraft Lights

flight-rules:
  title: Flight rules
  sections:
    14CFR-91.111: Operating near other aircraft
    14CFR-91.113: 'Right-of-way rules: Except water operations'
    14CFR-91.115: 'Right-of-way rules: Water operations'
    14CFR-91.117: Aircraft speed
    14CFR-91.119: 'Minimum safe altitudes: General'
    14CFR-91.121: Altimeter settings
    AIM-7-2-2: Barometric Pressure Altimeter Errors
    AIM-7-2-3: Altimeter Errors
    14CFR-91.123: Compliance with ATC clearances and instructions
    14CFR-91.303: Aerobatic flight
    14CFR-91.307: Parachutes and parachuting
    14CFR-91.125: ATC light signals

vfr:
  title: VFR minimums and flight planning
  sections:
    14CFR-91.155: Basic VFR weather minimums
    AIM-3-1-4: Basic VFR Weather Minimums
    14CFR-91.157: Special VFR weather minimums
    AIM-4-4-6: Special VFR Clearances
    14CFR-91.159: VFR cruising altitude or flight level
    14CFR-91.151: Fuel requirements for flight in VFR conditions
    14CFR-91.153: 'VFR flight plan: Information required'
    AIM-5-1-1: Preflight Preparation
    AIM-5-1-3: Notice to Airmen (NOTAM) System
    AIM-5-1-5: Flight Plan - VFR Flights
    AIM-5-1-14: Closing VFR/DVFR Flight Plans
    AIM-9-1-5: General Description of Each Chart Series

airspace:
  title: Airspace classes
  sections:
    AIM-3-1-1: General
    AIM-3-2-1: General
    14CFR-71.33: Class A airspace areas
    14CFR-91.135: Operations in Class A airspace
    AIM-3-2-2: Class A Airspace
    14CFR-91.131: Operations in Class B airspace
    AIM-3-2-3: Class B Airspace
    14CFR-91.130: Operations in Class C airspace
    AIM-3-2-4: Class C Airspace
    14CFR-91.129: Operations in Class D airspace
    AIM-3-2-5: Class D Airspace
    14CFR-71.71: Class E airspace
    14CFR-91.127: Operating on or in the vicinity of an airport in Class E airspace
    AIM-3-2-6: Class E Airspace
    14CFR-91.126: Operating on or in the vicinity of an airport in Class G airspace
    AIM-3-3-1: General

special-airspace:
  title: Special use airspace and flight restrictions
  sections:
    14CFR-91.133: Restricted and prohibited areas
    AIM-3-4-1: General
    AIM-3-4-2: Prohibited Areas
    AIM-3-4-3: Restricted Areas
    AIM-3-4-4: Warning Areas
    AIM-3-4-5: Military Operations Areas
    AIM-3-4-6: Alert Areas
    AIM-3-4-7: Controlled Firing Areas
    AIM-3-4-8: National Security Areas
    AIM-3-5-2: Military Training Routes
    AIM-3-5-3: Temporary Flight Restrictions
    AIM-3-5-4: Parachute Jump Aircraft Operations
    AIM-3-5-5: Published VFR Routes
    AIM-3-5-6: Terminal Radar Service Area (TRSA)
    AIM-3-5-7: Special Air Traffic Rules (SATR) and Special Flight Rules Area (SFRA)
    14CFR-91.137: Temporary flight restrictions in the vicinity of disaster/hazard areas
    14CFR-91.141: Flight restrictions in the proximity of the Presidential and other parties
    14CFR-91.145: Management of aircraft operations in the vicinity of aerial demonstrations and major sporting events
    14CFR-91.161: Special awareness training required for pilots flying under visual flight rules within a 60-nautical mile radius of the Washington, DC VOR/DME
    14CFR-93.339: Requirements for operating in the DC SFRA, including the DC FRZ
    14CFR-99.7: Special security instructions
    AIM-5-6-4: ADIZ Requirements
    AIM-5-6-13: Interception Procedures
    AIM-5-6-14: Interception Signals
    14CFR-91.139: Emergency air traffic rules
    14CFR-91.143: Flight limitation in the proximity of space flight operations
    AIM-3-4-9: Obtaining Special Use Airspace Status
    AIM-3-5-8: Washington, DC, Special Flight Rules Area (SFRA) including the Flight Restricted Zone (FRZ)

airport-aids:
  title: Airport lighting, markings and signs
  sections:
    AIM-2-1-2: Visual Glideslope Indicators
    AIM-2-1-4: Runway Edge Light Systems
    AIM-2-1-8: Pilot Control of Airport Lighting
    AIM-2-1-9: Airport/Heliport Beacons
    AIM-2-1-10: Taxiway Lights
    AIM-2-3-3: Runway Markings
    AIM-2-3-4: Taxiway Markings
    AIM-2-3-5: Holding Position Markings
    AIM-2-3-6: Other Markings
    AIM-2-3-8: Mandatory Instruction Signs
    AIM-2-3-9: Location Signs
    AIM-2-3-10: Direction Signs
    AIM-2-3-11: Destination Signs
    AIM-2-3-12: Information Signs
    AIM-2-3-13: Runway Distance Remaining Signs
    AIM-2-1-6: Runway Status Light (RWSL) System
    AIM-2-3-15: Security Identification Display Area (SIDA)

airport-operations:
  title: Airport operations
  sections:
    AIM-4-1-9: Traffic Advisory Practices at Airports Without Operating Control Towers
    AIM-4-1-13: Automatic Terminal Information Service (ATIS)
    AIM-4-3-2: Airports with an Operating Control Tower
    AIM-4-3-3: Traffic Patterns
    AIM-4-3-4: Visual Indicators at Airports Without an Operating Control Tower
    AIM-4-3-6: Use of Runways/Declared Distances
    AIM-4-3-10: Intersection Takeoffs
    AIM-4-3-11: Pilot Responsibilities When Conducting Land and Hold Short Operations (LAHSO)
    AIM-4-3-13: Traffic Control Light Signals
    AIM-4-3-14: Communications
    AIM-4-3-18: Taxiing
    AIM-4-3-21: Exiting the Runway After Landing
    AIM-5-2-5: Line Up and Wait (LUAW)
    AIM-4-3-19: Taxi During Low Visibility
    AIM-4-3-27: Operations at Uncontrolled Airports With Automated Surface Observing System (ASOS)/Automated Weather Observing System (AWOS)

radio:
  title: Radio and ATC services
  sections:
    AIM-4-2-2: Radio Technique
    AIM-4-2-3: Contact Procedures
    AIM-4-2-4: Aircraft Call Signs
    AIM-4-2-7: Phonetic Alphabet
    AIM-4-2-13: Communications with Tower when Aircraft Transmitter or Receiver or Both are Inoperative
    AIM-4-1-3: Flight Service Stations
    AIM-4-1-15: Radar Traffic Information Service
    AIM-4-1-18: Terminal Radar Services for VFR Aircraft
    AIM-4-4-1: Clearance
    AIM-4-4-7: Pilot Responsibility upon Clearance Issuance
    AIM-4-1-11: Designated UNICOM/MULTICOM Frequencies
    AIM-4-1-17: Radar Assistance to VFR Aircraft
    AIM-6-4-1: Two‐way Radio Communications Failure
    AIM-6-4-2: Transponder Operation During Two‐way Communications Failure

navigation:
  title: Navigation aids
  sections:
    AIM-1-1-3: VHF Omni-directional Range (VOR)
    AIM-1-1-7: Distance Measuring Equipment (DME)
    AIM-1-1-8: NAVAID Service Volumes
    AIM-1-1-17: Global Positioning System (GPS)

weather:
  title: Weather
  sections:
    AIM-7-1-2: FAA Weather Services
    AIM-7-1-4: Graphical Forecasts for Aviation (GFA)
    AIM-7-1-5: Preflight Briefing
    AIM-7-1-6: Inflight Aviation Weather Advisories
    AIM-7-1-7: Categorical Ceiling and Visibility Conditions
    AIM-7-1-9: Flight Information Services (FIS)
    AIM-7-1-10: Weather Observing Programs
    AIM-7-1-18: Pilot Weather Reports (PIREPs)
    AIM-7-1-24: Microbursts
    AIM-7-1-26: Thunderstorms
    AIM-7-1-27: Thunderstorm Flying
    AIM-7-1-28: Key to Aerodrome Forecast (TAF) and Aviation Routine Weather Report (METAR)

hazards:
  title: Wake turbulence and other hazards
  sections:
    AIM-7-4-4: Vortex Behavior
    AIM-7-4-6: Vortex Avoidance Procedures
    AIM-7-4-8: Pilot Responsibility
    AIM-4-4-15: Use of Visual Clearing Procedures and Scanning Techniques
    AIM-5-5-8: See and Avoid
    AIM-7-5-2: Reducing Bird Strike Risks
    AIM-7-5-6: Flights Over Charted U.S. Wildlife Refuges, Parks, and Forest Service Areas
    AIM-7-6-1: Accident Causal Factors
    AIM-7-6-4: Obstructions To Flight
    AIM-7-6-7: Mountain Flying

emergencies:
  title: Emergencies and accident reports
  sections:
    AIM-6-1-1: Pilot Responsibility and Authority
    AIM-6-1-2: Emergency Condition- Request Assistance Immediately
    AIM-6-2-2: Transponder Emergency Operation
    AIM-6-2-4: Emergency Locator Transmitter (ELT)
    AIM-6-3-1: Distress and Urgency Communications
    AIM-6-3-2: Obtaining Emergency Assistance
    AIM-5-5-15: Minimum Fuel Advisory
    AIM-7-7-2: Aircraft Accident and Incident Reporting
    AIM-7-7-1: Aviation Safety Reporting Program
    14CFR-91.25: 'Aviation Safety Reporting Program: Prohibition against use of reports for enforcement purposes'
    AIM-6-2-1: Radar Service for VFR Aircraft in Difficulty
    AIM-6-2-6: Search and Rescue

aeromedical:
  title: Aeromedical factors
  sections:
    AIM-8-1-1: Fitness For Flight
    AIM-8-1-2: Effects of Altitude
    AIM-8-1-3: Hyperventilation in Flight
    AIM-8-1-4: Carbon Monoxide Poisoning in Flight
    AIM-8-1-5: Illusions in Flight
    AIM-8-1-6: Vision in Flight
    AIM-8-1-8: Judgment Aspects of Collision Avoidance

special-operations:
  title: Special aircraft and operations
  sections:
    14CFR-91.146: Passenger-carrying flights for the benefit of a charitable, nonprofit, or community event
    14CFR-91.147: Passenger-carrying flights for compensation or hire
    14CFR-91.309: 'Towing: Gliders and unpowered ultralight vehicles'
    14CFR-91.311: 'Towing: Other than under § 91.309'
    14CFR-91.313: 'Restricted category civil aircraft: Operating limitations'
    14CFR-91.315: 'Limited category civil aircraft: Operating limitations'
    14CFR-91.319: 'Aircraft having experimental certificates: Operating limitations'
    14CFR-91.325: 'Primary category aircraft: Operating limitations'
    14CFR-91.327: 'Aircraft having a special airworthiness certificate in the light-sport category: Operating limitations'
