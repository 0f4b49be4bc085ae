# The titles and column headings of the AIM's tables, for pages that leave the headings out.
#
# title      Without the number. A table that has none goes by its paragraph's heading.
# firstCell  The first cell under the headings, where the title alone could mean another table.
# headings   A list for each row. A cell may span `columns` and `rows`; ^ opens a footnote's mark.

- title: VOR/DME/TACAN Standard Service Volumes
  headings:
    - [SSV Designator, Altitude and Range Boundaries]
- title: NDB Service Volumes
  headings:
    - [Class, Distance (Radius) (NM)]
- title: Marker Passage Indications
  headings:
    - [Marker, Code, Light]
- title: Frequency Pairs Allocated for ILS
  headings:
    - [Localizer MHz, Glide Slope]
- title: GPS IFR Equipment Classes/Categories
  headings:
    - [{ text: TSO-C129, columns: 7 }]
    - [
        Equipment Class,
        RAIM,
        Int. Nav. Sys. to Prov. RAIM Equiv.,
        Oceanic,
        En Route,
        Terminal,
        Non-precision Approach Capable,
      ]
- title: GPS Approval Required/Authorized Use
  headings:
    - [
        Equipment Type^1,
        Installation Approval Required,
        Operational Approval Required,
        IFR En Route^2,
        IFR Terminal^2,
        IFR Approach^3,
        Oceanic Remote,
        In Lieu of ADF and/or DME^3,
      ]
- title: U.S. Standard RNP Levels
  headings:
    - [RNP Level, Typical Application, Primary Route Width (NM) - Centerline to Boundary]
- title: Runways With Approach Lights
  headings:
    - [
        Lighting System,
        No. of Int. Steps,
        Status During Nonuse Period,
        { text: Intensity Step Selected Per No. of Mike Clicks, columns: 3 },
      ]
    - ['', '', '', '3 Clicks', '5 Clicks', '7 Clicks']
- title: Runways Without Approach Lights
  headings:
    - [
        Lighting System,
        No. of Int. Steps,
        Status During Nonuse Period,
        { text: Intensity Step Selected Per No. of Mike Clicks, columns: 3 },
      ]
    - ['', '', '', '3 Clicks', '5 Clicks', '7 Clicks']
- title: Radio Control System
  headings:
    - [Key Mike, Function]
- title: Runway Marking Elements
  headings:
    - [Marking Element, Visual Runway, Nonprecision Instrument Runway, Precision Instrument Runway]
- title: Number of Runway Threshold Stripes
  headings:
    - [Runway Width, Number of Stripes]
- title: Basic VFR Weather Minimums
  headings:
    - [Airspace, Flight Visibility, Distance from Clouds]
- title: VFR Cruising Altitudes and Flight Levels
  headings:
    - [
        'If your magnetic course (ground track) is:',
        'And you are more than 3,000 feet above the surface but below 18,000 feet MSL, fly:',
        'And you are above 18,000 feet MSL to FL 290, fly:',
      ]
- title: Class C Airspace Areas by State
  headings:
    - [State/City, Airport]
- title: IFR Altitudes Class G Airspace
  headings:
    - ['If your magnetic course (ground track) is:', 'And you are below 18,000 feet MSL, fly:']
- title: Summary of Recommended Communication Procedures
  headings:
    - ['', '', '', { text: Communication/Broadcast Procedures, columns: 3 }]
    - ['', Facility at Airport, Frequency Use, Outbound, Inbound, Practice Instrument Approach]
- title: Unicom/Multicom Frequency Usage
  headings:
    - [Use, Frequency]
- title: Other Frequency Usage Designated by FCC
  headings:
    - [Use, Frequency]
- title: Calling a Ground Station
  headings:
    - [Facility, Call Sign]
- title: Phonetic Alphabet/Morse Code
  headings:
    - [Character, Morse Code, Telephony, Phonic (Pronunciation)]
- title: Airport Traffic Control Tower Light Gun Signals
  headings:
    - [{ text: Meaning, columns: 4 }]
    - [
        Color and Type of Signal,
        'Movement of Vehicles, Equipment and Personnel',
        Aircraft on the Ground,
        Aircraft in Flight,
      ]
- title: 'FIS−B Over UAT Product Update and Transmission Intervals'
  headings:
    - [Product, Update Interval^1, 'Transmission Interval (95%)^2', Basic Product]
- title: Pilot/Controller Phraseology
  headings:
    - [Message, Phraseology]
- title: NOTAM Keywords
  headings:
    - [Keyword, Definition]
- title: Response Attribute of CPDLC Message Element
  headings:
    - [Response Attribute, Description]
- title: Route Uplink Message Elements (RTEU)
  headings:
    - [
        { text: CPDLC Message Sets, columns: 2 },
        { text: Operational Definition in PANS-ATM (Doc 4444), columns: 3 },
      ]
    - [
        FANS 1/A,
        Response,
        Message Element Identifier,
        Message Element Intended Use,
        Format for Message Element Display,
      ]
- title: Route Downlink Message Elements (RTED)
  headings:
    - [
        { text: CPDLC Message Sets, columns: 2 },
        { text: Operational Definition in PANS-ATM (Doc 4444), columns: 3 },
      ]
    - [
        FANS 1/A,
        Response,
        Message Element Identifier,
        Message Element Intended Use,
        Format for Message Element Display,
      ]
- title: Lateral Uplink Message Elements (LATU)
  headings:
    - [
        FANS 1/A,
        Response,
        Message Element Identifier,
        Message Element Intended Use,
        Format for Message Element Display,
        '',
      ]
- title: Lateral Downlink Message Elements (LATD)
  headings:
    - [
        { text: CPDLC Message Sets, columns: 2 },
        { text: Operational Definition in PANS-ATM (Doc 4444), columns: 3 },
      ]
    - [
        FANS 1/A,
        Response,
        Message Element Identifier,
        Message Element Intended Use,
        Format for Message Element Display,
      ]
- title: Level Uplink Message Elements (LVLU)
  headings:
    - [
        { text: CPDLC Message Sets, columns: 2 },
        { text: Operational Definition in PANS-ATM (Doc 4444), columns: 3 },
      ]
    - [
        FANS 1/A,
        Response,
        Message Element Identifier,
        Message Element Intended Use,
        Format for Message Element Display,
      ]
- title: Level Downlink Message Elements (LVLD)
  headings:
    - [
        { text: CPDLC Message Sets, columns: 2 },
        { text: Operational Definition in PANS-ATM (Doc 4444), columns: 3 },
      ]
    - [
        FANS 1/A,
        Response,
        Message Element Identifier,
        Message Element Intended Use,
        Format for Message Element Display,
      ]
- title: Crossing Constraint Message Elements (CSTU)
  headings:
    - [
        { text: CPDLC Message Sets, columns: 2 },
        { text: Operational Definition in PANS-ATM (Doc 4444), columns: 3 },
      ]
    - [
        FANS 1/A,
        Response,
        Message Element Identifier,
        Message Element Intended Use,
        Format for Message Element Display,
      ]
- title: Speed Uplink Message Elements (SPDU)
  headings:
    - [
        { text: CPDLC Message Sets, columns: 2 },
        { text: Operational Definition in PANS-ATM (Doc 4444), columns: 3 },
      ]
    - [
        FANS 1/A,
        Response,
        Message Element Identifier,
        Message Element Intended Use,
        Format for Message Element Display,
      ]
- title: Speed Downlink Message Elements
  headings:
    - [
        { text: CPDLC Message Sets, columns: 2 },
        { text: Operational Definition in PANS-ATM (Doc 4444), columns: 3 },
      ]
    - [
        FANS 1/A,
        Response,
        Message Element Identifier,
        Message Element Intended Use,
        Format for Message Element Display,
      ]
- title: Air Traffic Advisory Uplink Message Elements
  headings:
    - [
        { text: CPDLC Message Sets, columns: 2 },
        { text: Operational Definition in PANS-ATM (Doc 4444), columns: 3 },
      ]
    - [
        FANS 1/A,
        Response,
        Message Element Identifier,
        Message Element Intended Use,
        Format for Message Element Display,
      ]
- title: Voice Communications Uplink Message Elements (COMU)
  headings:
    - [
        { text: CPDLC Message Sets, columns: 2 },
        { text: Operational Definition in PANS-ATM (Doc 4444), columns: 3 },
      ]
    - [
        FANS 1/A,
        Response,
        Message Element Identifier,
        Message Element Intended Use,
        Format for Message Element Display,
      ]
- title: Voice Communications Downlink Message Elements (COMD)
  headings:
    - [
        { text: CPDLC Message Sets, columns: 2 },
        { text: Operational Definition in PANS-ATM (Doc 4444), columns: 3 },
      ]
    - [
        FANS 1/A,
        Response,
        Message Element Identifier,
        Message Element Intended Use,
        Format for Message Element Display,
      ]
- title: Emergency/Urgency Uplink Message Elements (EMGU)
  headings:
    - [
        { text: CPDLC Message Sets, columns: 2 },
        { text: Operational Definition in PANS-ATM (Doc 4444), columns: 3 },
      ]
    - [
        FANS 1/A,
        Response,
        Message Element Identifier,
        Message Element Intended Use,
        Format for Message Element Display,
      ]
- title: Emergency/Urgency Downlink Message Elements (EMGD)
  headings:
    - [
        { text: CPDLC Message Sets, columns: 2 },
        { text: Operational Definition in PANS-ATM (Doc 4444), columns: 3 },
      ]
    - [
        FANS 1/A,
        Response,
        Message Element Identifier,
        Message Element Intended Use,
        Format for Message Element Display,
      ]
- title: Standard Response Uplink Message Elements (RSPU)
  headings:
    - [
        { text: CPDLC Message Sets, columns: 2 },
        { text: Operational Definition in PANS-ATM (Doc 4444), columns: 3 },
      ]
    - [
        FANS 1/A,
        Response,
        Message Element Identifier,
        Message Element Intended Use,
        Format for Message Element Display,
      ]
- title: Standard Response Downlink Message Elements (RSPD)
  headings:
    - [
        { text: CPDLC Message Sets, columns: 2 },
        { text: Operational Definition in PANS-ATM (Doc 4444), columns: 3 },
      ]
    - [
        FANS 1/A,
        Response,
        Message Element Identifier,
        Message Element Intended Use,
        Format for Message Element Display,
      ]
- title: Supplemental Uplink Message Elements (SUPU)
  headings:
    - [
        { text: CPDLC Message Sets, columns: 2 },
        { text: Operational Definition in PANS-ATM (Doc 4444), columns: 3 },
      ]
    - [
        FANS 1/A,
        Response,
        Message Element Identifier,
        Message Element Intended Use,
        Format for Message Element Display,
      ]
- title: Supplemental Downlink Message Elements (SUPD)
  headings:
    - [
        { text: CPDLC Message Sets, columns: 2 },
        { text: Operational Definition in PANS-ATM (Doc 4444), columns: 3 },
      ]
    - [
        FANS 1/A,
        Response,
        Message Element Identifier,
        Message Element Intended Use,
        Format for Message Element Display,
      ]
- title: Free Text Uplink Message Elements (TXTU)
  headings:
    - [
        { text: CPDLC Message Sets, columns: 2 },
        { text: Operational Definition in PANS-ATM (Doc 4444), columns: 3 },
      ]
    - [
        FANS 1/A,
        Response,
        Message Element Identifier,
        Message Element Intended Use,
        Format for Message Element Display,
      ]
- title: Free Text Downlink Message Elements (TXTD)
  headings:
    - [
        { text: CPDLC Message Sets, columns: 2 },
        { text: Operational Definition in PANS-ATM (Doc 4444), columns: 3 },
      ]
    - [
        FANS 1/A,
        Response,
        Message Element Identifier,
        Message Element Intended Use,
        Format for Message Element Display,
      ]
- title: System Management Uplink Message Elements (SYSU)
  headings:
    - [
        { text: CPDLC Message Sets, columns: 2 },
        { text: Operational Definition in PANS-ATM (Doc 4444), columns: 3 },
      ]
    - [
        FANS 1/A,
        Response,
        Message Element Identifier,
        Message Element Intended Use,
        Format for Message Element Display,
      ]
- title: System Management Downlink Message Elements (SYSD)
  headings:
    - [
        { text: CPDLC Message Sets, columns: 2 },
        { text: Operational Definition in PANS-ATM (Doc 4444), columns: 3 },
      ]
    - [
        FANS 1/A,
        Response,
        Message Element Identifier,
        Message Element Intended Use,
        Format for Message Element Display,
      ]
- title: Holding
  firstCell: "MHA - 6,000'"
  headings:
    - [Altitude (MSL), Airspeed (KIAS)]
- title: Instrument Approach Procedure (IAP) Charts
  firstCell: 'LPV DA'
  headings:
    - [CATEGORY, A, B, C, D]
- title: RVR Value Conversions
  headings:
    - [RVR, Visibility (statute miles)]
- title: Intercepting Signals
  firstCell: '1'
  headings:
    - [
        {
          text: 'INTERCEPTING SIGNALS Signals initiated by intercepting aircraft and responses by intercepted aircraft (as set forth in ICAO Annex 2‐Appendix 1, 2.1)',
          columns: 5,
        },
      ]
    - [Series, INTERCEPTING Aircraft Signals, Meaning, INTERCEPTED Aircraft Responds, Meaning]
- title: Intercepting Signals
  firstCell: '4'
  headings:
    - [
        {
          text: 'INTERCEPTING SIGNALS Signals and Responses During Aircraft Intercept Signals initiated by intercepted aircraft and responses by intercepting aircraft (as set forth in ICAO Annex 2‐Appendix 1, 2.2)',
          columns: 5,
        },
      ]
    - [Series, INTERCEPTED Aircraft Signals, Meaning, INTERCEPTING Aircraft Responds, Meaning]
- title: FAA Sponsored Explosives Detection Dog/Handler Team Locations
  headings:
    - [Airport Symbol, Location]
- title: U. S. AIRMET Issuance Time and Frequency
  headings:
    - [Product Type, Issuance Time, Issuance Frequency]
- title: Flight Information Services (FIS)
  firstCell: 'CONUS NEXRAD'
  headings:
    - [Product, Surface Radios, Low Altitude Tier, Medium Altitude Tier, High Altitude Tier]
- title: Weather Observing Programs
  headings:
    - [
        Element Reported,
        Wind,
        Visibility,
        Temperature Dew Point,
        Altimeter,
        Density Altimeter,
        Cloud/Ceiling,
        Precipitation Identification,
        Thunderstorm/Lightning,
        Precipitation Occurrence,
        Rainfall Accumulation,
        Runway Surface Condition,
        Freezing Rain Occurrence,
        Remarks,
      ]
    - [Type, '', '', '', '', '', '', '', '', '', '', '', '', '']
- title: Approach Category/Minimum RVR Table
  headings:
    - [Category, Visibility (RVR)]
- title: PIREP Element Code Chart
  headings:
    - ['', PIREP ELEMENT, PIREP CODE, CONTENTS]
- title: Turbulence Reporting Criteria Table
  headings:
    - [Intensity, Aircraft Reaction, Reaction Inside Aircraft, Reporting Term-Definition]
- title: TWIP-Equipped Airports
  headings:
    - [Airport, Identifier]
- title: Key to Aerodrome Forecast (TAF) and Aviation Routine Weather Report (METAR)
  firstCell: 'TAF'
  headings:
    - [Forecast, Explanation, Report]
- title: Lowest Usable Flight Level
  headings:
    - [Altimeter Setting (Current Reported), Lowest Usable Flight Level]
- title: Lowest Flight Level Correction Factor
  headings:
    - [Altimeter Factor, Correction Factor]
- title: Cold Temperature Airport Procedures
  firstCell: 'Montana'
  headings:
    - [Identifier, Airport name, Temperature, Initial, Intermediate, Final, Missed]
- title: Jurisdictions Controlling Navigable Bodies of Water
  headings:
    - [{ text: Authority to Consult For Use of a Body of Water, columns: 3 }]
    - [Location, Authority, Contact]
- title: Helicopter Use of Standard Instrument Approach Procedures
  headings:
    - [Procedure, Helicopter Visibility Minima, Helicopter MDA/DA, Maximum Speed Limitations]
- title: Offshore Helicopter Operations
  firstCell: '0° to 179°'
  headings:
    - [Magnetic Heading, Altitude]
- title: Table of Common References for Estimating Wind Velocity
  headings:
    - [
        { text: Wind (Knots), rows: 2 },
        { text: Wind Classification, rows: 2 },
        { text: Appearance of Wind Effects, columns: 2 },
      ]
    - [On the Water, On Land]
- title: Abbreviations/Acronyms
  firstCell: 'AAWU'
  headings:
    - [Abbreviation/Acronym, Meaning]
- title: Flight Specific Information
  headings:
    - [
        Item,
        International Flight Plan (FAA Form 7233-4),
        Domestic U.S. Requirements,
        Equivalent Item on Domestic Flight Plan (FAA Form 7233-1),
      ]
- title: 'Item 18 NAV/, COM/, DAT/, and SUR/ capabilities used by FAA'
  headings:
    - [Item, Purpose, Entry, Explanation]
- title: 'Item 18. PBN/ Specifications (Include as many of the applicable descriptors, up to a maximum of 8 entries (not more than 16 characters).'
  headings:
    - [PBN/, RNAV SPECIFICATIONS]
- title: Radio Navigation Capabilities
  headings:
    - [Capability, Item 10a, Item 18 NAV/]
- title: Area Navigation Capabilities
  headings:
    - [Capability, Item 10a, Item 18 NAV/]
- title: Mode C
  headings:
    - [Capability, Item 10b]
- title: Mode S
  headings:
    - [Capability, Aircraft ID, Altitude Encoding, Item 10b]
- title: ADS-B Capabilities
  headings:
    - [Capability, Item 10b, Item 18 SUR/]
- title: Voice Communication Capabilities
  headings:
    - [Capability, Item 10a]
- title: Approach Aid Capabilities
  headings:
    - [Capability, Item 10a]
- title: Filing for Performance Based Navigation (PBN) Routes
  headings:
    - [
        Type of Routing,
        Capability Required,
        Item 10a,
        Item 18 PBN/ See NOTE 2,
        Item 18 NAV/ See NOTE 3,
        Notes,
      ]
- title: Filing for Gulf of America CTA
  headings:
    - [
        { text: Dimension of Separation, rows: 2 },
        { text: Separation Minima, rows: 2 },
        { text: ADS-C Surveillance Requirements, rows: 2 },
        { text: Comm. Requirement, rows: 2 },
        { text: PBN Requirement, rows: 2 },
        { text: Flight Plan Entries, columns: 4 },
      ]
    - [
        ADS-C in Item 10b,
        CPDLC in Item 10a,
        PBN in Item 18 PBN/ (also File 'R' in Item 10a),
        PBN in Item 18 NAV/,
      ]
- title: Filing for 50 NM Lateral Separation in Anchorage Arctic FIR
  headings:
    - [
        { text: Dimension of Separation, rows: 2 },
        { text: Separation Minima, rows: 2 },
        { text: ADS-C Surveillance Requirements, rows: 2 },
        { text: Comm. Requirement, rows: 2 },
        { text: PBN Requirement, rows: 2 },
        { text: Flight Plan Entries, columns: 4 },
      ]
    - [
        ADS-C in Item 10b,
        CPDLC in Item 10a,
        PBN in Item 18 PBN/ (also File 'R' in Item 10a),
        PBN in Item 18 NAV/,
      ]
- title: 'Filing for 30 NM Lateral, 30 NM Longitudinal, and 50 NM Longitudinal Oceanic Separation in Anchorage, Oakland, and New York Oceanic CTAs'
  headings:
    - [
        { text: Dimension of Separation, rows: 2 },
        { text: Separation Minima, rows: 2 },
        { text: ADS-C Surveillance Requirements, rows: 2 },
        { text: Comm. Requirement, rows: 2 },
        { text: PBN Requirement, rows: 2 },
        { text: Flight Plan Entries, columns: 4 },
      ]
    - [
        ADS-C in Item 10b,
        CPDLC in Item 10a,
        PBN in Item 18 PBN/ (also File 'R' in Item 10a),
        PBN in Item 18 NAV/,
      ]
- title: 'Filing for Reduced Oceanic Separation when RSP/RCP Required on March 29, 2018'
  headings:
    - [
        { text: Dimension of Separation, rows: 2 },
        { text: Separation Minima, rows: 2 },
        { text: RSP Requirement, rows: 2 },
        { text: RCP Requirement, rows: 2 },
        { text: PBN Requirement, rows: 2 },
        { text: Flight Plan Entries, columns: 5 },
      ]
    - [
        RSP in Item 18 SUR/,
        RCP in Item 10a,
        CDPLC in Item10a,
        PBN in Item 18 PBN/ (also File 'R' in Item 10a),
        PBN in Item 18 NAV/,
      ]
- title: Special Handling
  headings:
    - [Special Handling, Item 18 STS/]
- title: Aircraft Specific Information
  headings:
    - [
        Item,
        International Flight Plan (FAA Form 7233-4),
        Domestic U.S. Requirements,
        Equivalent Item on Domestic Flight Plan (FAA Form 7233-1),
      ]
- title: Flight Routing Information
  headings:
    - [
        Item,
        International Flight Plan (FAA Form 7233-4),
        Domestic U.S. Requirements,
        Equivalent Item on Domestic Flight Plan (FAA Form 7233-1),
      ]
