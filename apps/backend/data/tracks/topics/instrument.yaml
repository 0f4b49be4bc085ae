ifr-equipment:
  title: Aircraft and equipment for IFR
  sections:
    14CFR-91.3: Responsibility and authority of the pilot in command
    14CFR-91.7: Civil aircraft airworthiness
    14CFR-91.205: 'Powered civil aircraft with standard U.S. airworthiness certificates: Instrument and equipment requirements'
    14CFR-91.213: Inoperative instruments and equipment
    14CFR-91.171: VOR equipment check for IFR operations
    AIM-1-1-4: VOR Receiver Check
    14CFR-91.411: Altimeter system and altitude reporting equipment tests and inspections
    14CFR-91.413: ATC transponder tests and inspections
    14CFR-91.215: ATC transponder and altitude reporting equipment and use
    14CFR-91.225: Automatic Dependent Surveillance-Broadcast (ADS-B) Out equipment and use
    14CFR-91.21: Portable electronic devices
    14CFR-91.211: Supplemental oxygen

ifr-navigation:
  title: Navigation systems
  sections:
    AIM-1-1-3: VHF Omni-directional Range (VOR)
    AIM-1-1-7: Distance Measuring Equipment (DME)
    AIM-1-1-8: NAVAID Service Volumes
    AIM-1-1-9: Instrument Landing System (ILS)
    AIM-1-1-17: Global Positioning System (GPS)
    AIM-1-1-18: Wide Area Augmentation System (WAAS)
    AIM-1-2-1: General
    AIM-1-2-2: Required Navigation Performance (RNP)
    AIM-1-2-3: Use of Suitable Area Navigation (RNAV) Systems on Conventional Procedures and Routes
    AIM-1-2-4: Recognizing, Mitigating, and Adapting to GPS Jamming and/or Spoofing
    AIM-4-5-7: Automatic Dependent Surveillance-Broadcast (ADS-B) Services

ifr-planning:
  title: IFR flight planning
  sections:
    14CFR-91.103: Preflight action
    14CFR-91.167: Fuel requirements for flight in IFR conditions
    14CFR-91.169: 'IFR flight plan: Information required'
    14CFR-91.173: ATC clearance and flight plan required
    14CFR-91.155: Basic VFR weather minimums
    AIM-5-1-1: Preflight Preparation
    AIM-5-1-3: Notice to Airmen (NOTAM) System
    AIM-5-1-6: Flight Plan - IFR Flights
    AIM-5-1-12: Change in Flight Plan
    AIM-5-1-15: Canceling IFR Flight Plan
    AIM-5-1-16: RNAV and RNP Operations
    AIM-4-1-19: Tower En Route Control (TEC)
    AIM-9-1-5: General Description of Each Chart Series

ifr-altimetry:
  title: Altimetry and cold temperature
  sections:
    14CFR-91.121: Altimeter settings
    14CFR-91.144: Temporary restriction on flight operations during abnormally high barometric pressure conditions
    AIM-7-2-2: Barometric Pressure Altimeter Errors
    AIM-7-2-3: Altimeter Errors
    AIM-7-3-1: Effect of Cold Temperature on Barometric Altimeters
    AIM-7-3-4: Cold Temperature Airports (CTA)
    AIM-7-3-5: Cold Temperature Airport Procedures

ifr-weather:
  title: Icing, wind shear and low visibility
  sections:
    14CFR-91.527: Operating in icing conditions
    AIM-7-1-12: ATC Inflight Weather Avoidance Assistance
    AIM-7-1-13: Runway Visual Range (RVR)
    AIM-7-1-19: PIREPs Relating to Airframe Icing
    AIM-7-1-20: Definitions of Inflight Icing Terms
    AIM-7-1-21: PIREPs Relating to Turbulence
    AIM-7-1-22: Wind Shear PIREPs
    AIM-7-6-15: Operations in Ground Icing Conditions

ifr-clearances:
  title: Clearances and departures
  sections:
    14CFR-91.123: Compliance with ATC clearances and instructions
    AIM-4-4-1: Clearance
    AIM-4-4-3: Clearance Items
    AIM-4-4-4: Amended Clearances
    AIM-4-4-7: Pilot Responsibility upon Clearance Issuance
    AIM-4-4-8: IFR Clearance VFR-on-top
    AIM-4-4-9: VFR/IFR Flights
    AIM-4-4-10: Adherence to Clearance
    AIM-4-4-12: Speed Adjustments
    AIM-5-5-2: Air Traffic Clearance
    AIM-5-2-3: IFR Clearances Off Uncontrolled Airports
    AIM-5-2-6: Abbreviated IFR Departure Clearance (Cleared. . .as Filed) Procedures
    AIM-5-2-7: Departure Restrictions, Clearance Void Times, Hold for Release, and Release Times
    AIM-5-2-8: Departure Control
    AIM-5-2-9: Instrument Departure Procedures (DP) - Obstacle Departure Procedures (ODP), Standard Instrument Departures (SID), and Diverse Vector Areas (DVA)
    AIM-5-5-14: Instrument Departures

ifr-en-route:
  title: En route and holding
  sections:
    14CFR-91.135: Operations in Class A airspace
    14CFR-91.117: Aircraft speed
    14CFR-91.177: Minimum altitudes for IFR operations
    14CFR-91.179: IFR cruising altitude or flight level
    14CFR-91.181: Course to be flown
    14CFR-91.183: IFR communications
    14CFR-95.1: Applicability
    AIM-5-3-1: ARTCC Communications
    AIM-5-3-2: Position Reporting
    AIM-5-3-3: Additional Reports
    AIM-5-3-4: Airways and Route Systems
    AIM-5-3-6: Changeover Points (COPs)
    AIM-5-3-8: Holding
    AIM-5-5-6: Vectors

ifr-approaches:
  title: Arrivals and approaches
  sections:
    14CFR-91.175: Takeoff and landing under IFR
    14CFR-97.3: Symbols and terms used in procedures
    14CFR-97.20: General
    AIM-5-4-1: Standard Terminal Arrival (STAR) Procedures
    AIM-5-4-3: Approach Control
    AIM-5-4-4: Advance Information on Instrument Approach
    AIM-5-4-5: Instrument Approach Procedure (IAP) Charts
    AIM-5-4-6: Approach Clearance
    AIM-5-4-7: Instrument Approach Procedures
    AIM-5-4-9: Procedure Turn and Hold-in-lieu of Procedure Turn
    AIM-5-4-11: Radar Approaches
    AIM-5-4-19: Side-step Maneuver
    AIM-5-4-20: Approach and Landing Minimums
    AIM-5-4-21: Missed Approach
    AIM-5-4-23: Visual Approach
    AIM-5-4-25: Contact Approach
    AIM-5-5-4: Instrument Approach
    AIM-5-5-5: Missed Approach
    AIM-5-5-16: RNAV and RNP Operations
    AIM-4-3-22: Practice Instrument Approaches

ifr-runway:
  title: Approach lights and runway markings
  sections:
    AIM-2-1-1: Approach Light Systems (ALS)
    AIM-2-1-2: Visual Glideslope Indicators
    AIM-2-1-3: Runway End Identifier Lights (REIL)
    AIM-2-1-4: Runway Edge Light Systems
    AIM-2-1-5: In-runway Lighting
    AIM-2-1-8: Pilot Control of Airport Lighting
    AIM-2-3-3: Runway Markings
    AIM-2-3-5: Holding Position Markings

ifr-emergencies:
  title: Lost communications and emergencies under IFR
  sections:
    14CFR-91.185: 'IFR operations: Two-way radio communications failure'
    AIM-6-4-1: Two-way Radio Communications Failure
    AIM-6-4-2: Transponder Operation During Two-way Communications Failure
    AIM-6-4-3: Reestablishing Radio Contact
    14CFR-91.187: 'Operation under IFR in controlled airspace: Malfunction reports'
    AIM-6-1-1: Pilot Responsibility and Authority
    AIM-6-1-2: Emergency Condition- Request Assistance Immediately
    AIM-6-2-2: Transponder Emergency Operation
    AIM-6-3-2: Obtaining Emergency Assistance
    AIM-5-5-15: Minimum Fuel Advisory
    AIM-7-7-2: Aircraft Accident and Incident Reporting

ifr-advanced:
  title: Parallel, RNP and low-visibility approaches
  sections:
    AIM-5-4-13: Simultaneous Approaches to Parallel Runways
    AIM-5-4-14: Simultaneous Dependent Approaches
    AIM-5-4-15: Simultaneous Independent ILS/RNAV/GLS Approaches
    AIM-5-4-16: Simultaneous Close Parallel PRM Approaches and Simultaneous Offset Instrument Approaches (SOIA)
    AIM-5-4-18: RNP AR (Authorization Required) Instrument Procedures
    14CFR-91.189: 'Category II and III operations: General operating rules'
    14CFR-61.67: Category II pilot authorization requirements
    14CFR-91.176: Straight-in landing operations below DA/DH or MDA using an enhanced flight vision system (EFVS) under IFR
    AIM-5-4-22: Use of Enhanced Flight Vision Systems (EFVS) on Instrument Approaches
    AIM-4-3-19: Taxi During Low Visibility
