inspector:
  title: Inspection authorization
  sections:
    14CFR-65.91: Inspection authorization
    14CFR-65.92: 'Inspection authorization: Duration'
    14CFR-65.93: 'Inspection authorization: Renewal'
    14CFR-65.95: 'Inspection authorization: Privileges and limitations'
    14CFR-1.1: General definitions

mechanic:
  title: Mechanic privileges and duties
  sections:
    14CFR-65.81: General privileges and limitations
    14CFR-65.83: Recent experience requirements
    14CFR-65.85: Airframe rating; additional privileges
    14CFR-65.87: Powerplant rating; additional privileges
    14CFR-65.89: Display of certificate
    14CFR-65.12: Offenses involving alcohol or drugs
    14CFR-65.15: Duration of certificates
    14CFR-65.20: 'Applications, certificates, logbooks, reports, and records: Falsification, reproduction, or alteration'
    14CFR-65.21: Change of address
    14CFR-183.29: Designated engineering representatives
    14CFR-183.33: Designated Airworthiness Representative

maintenance:
  title: Maintenance and inspection rules
  sections:
    14CFR-43.1: Applicability
    14CFR-43.3: Persons authorized to perform maintenance, preventive maintenance, rebuilding, and alterations
    14CFR-43.5: Approval for return to service after maintenance, preventive maintenance, rebuilding, or alteration
    14CFR-43.7: Persons authorized to approve aircraft, airframes, aircraft engines, propellers, appliances, or component parts for return to service after maintenance, preventive maintenance, rebuilding, or alteration
    14CFR-43.13: Performance rules (general)
    14CFR-43.15: Additional performance rules for inspections
    14CFR-43.16: Airworthiness limitations
    14CFR-43-AppD: Scope and Detail of Items (as Applicable to the Particular Aircraft) To Be Included in Annual and 100-Hour Inspections
    14CFR-43-AppE: Altimeter System Test and Inspection
    14CFR-43-AppF: ATC Transponder Tests and Inspections

major-work:
  title: Major repairs, alterations and approved data
  sections:
    14CFR-43-AppA: Major Alterations, Major Repairs, and Preventive Maintenance
    14CFR-43-AppB: Recording of Major Repairs and Major Alterations
    14CFR-21.31: Type design
    14CFR-21.41: Type certificate
    14CFR-21.50: Instructions for continued airworthiness and manufacturer's maintenance manuals having airworthiness limitations sections
    14CFR-21.93: Classification of changes in type design
    14CFR-21.95: Approval of minor changes in type design
    14CFR-21.97: Approval of major changes in type design
    14CFR-21.101: Designation of applicable regulations
    14CFR-21.113: Requirement for supplemental type certificate
    14CFR-21.115: Applicable requirements
    14CFR-21.120: Responsibility of supplemental type certificate holders to provide written permission for alterations

maintenance-records:
  title: Maintenance records
  sections:
    14CFR-43.2: Records of overhaul and rebuilding
    14CFR-43.9: Content, form, and disposition of maintenance, preventive maintenance, rebuilding, and alteration records (except inspections performed in accordance with part 91, part 125, § 135.411(a)(1), and § 135.419 of this chapter)
    14CFR-43.10: Disposition of life-limited aircraft parts
    14CFR-43.11: Content, form, and disposition of records for inspections conducted under parts 91 and 125 and §§ 135.411(a)(1) and 135.419 of this chapter
    14CFR-43.12: 'Maintenance records: Falsification, reproduction, or alteration'
    14CFR-3.403: Falsification, reproduction, alteration, or omission
    14CFR-91.417: Maintenance records
    14CFR-91.419: Transfer of maintenance records
    14CFR-91.421: Rebuilt engine maintenance records

directives:
  title: Airworthiness directives
  sections:
    14CFR-39.3: Definition of airworthiness directives
    14CFR-39.5: When does FAA issue airworthiness directives?
    14CFR-39.7: What is the legal effect of failing to comply with an airworthiness directive?
    14CFR-39.9: What if I operate an aircraft or use a product that does not meet the requirements of an airworthiness directive?
    14CFR-39.11: What actions do airworthiness directives require?
    14CFR-39.15: Does an airworthiness directive apply if the product has been changed?
    14CFR-39.17: What must I do if a change in a product affects my ability to accomplish the actions required in an airworthiness directive?
    14CFR-39.19: May I address the unsafe condition in a way other than that set out in the airworthiness directive?
    14CFR-39.23: May I fly my aircraft to a repair facility to do the work required by an airworthiness directive?
    14CFR-39.25: How do I get a special flight permit?
    14CFR-39.27: What do I do if the airworthiness directive conflicts with the service document on which it is based?

airworthiness-certificates:
  title: Airworthiness certificates
  sections:
    14CFR-21.5: Airplane or Rotorcraft Flight Manual
    14CFR-21.175: 'Airworthiness certificates: classification'
    14CFR-21.181: Duration
    14CFR-21.183: Issue of standard airworthiness certificates for normal, utility, acrobatic, commuter, and transport category aircraft; manned free balloons; and special classes of aircraft
    14CFR-21.197: Special flight permits
    14CFR-21.199: Issue of special flight permits
    14CFR-91.203: 'Civil aircraft: Certifications required'
    14CFR-47.40: Registration expiration and renewal

parts:
  title: Parts and markings
  sections:
    14CFR-3.5: Statements about products, parts, appliances and materials
    14CFR-21.8: Approval of articles
    14CFR-21.9: Replacement and modification articles
    14CFR-21.303: Application
    14CFR-45.11: Marking of products
    14CFR-45.13: Identification data
    14CFR-45.15: Marking requirements for PMA articles, TSO articles, and Critical parts
    14CFR-45.16: Marking of life-limited parts
    14CFR-45.21: General
    14CFR-45.23: Display of marks; general
    14CFR-45.25: Location of marks on fixed-wing aircraft
    14CFR-45.29: Size of marks

standards:
  title: Airworthiness standards
  sections:
    14CFR-23.1529: Instructions for continued airworthiness
    14CFR-23.2100: Weight and center of gravity
    14CFR-23.2610: Instrument markings, control markings, and placards
    14CFR-23.2620: Airplane flight manual
    14CFR-27.29: Empty weight and corresponding center of gravity
    14CFR-27.1529: Instructions for Continued Airworthiness
    14CFR-33.4: Instructions for Continued Airworthiness
    14CFR-35.4: Instructions for Continued Airworthiness

owner-duties:
  title: Required inspections and equipment
  sections:
    14CFR-91.7: Civil aircraft airworthiness
    14CFR-91.9: Civil aircraft flight manual, marking, and placard requirements
    14CFR-91.401: Applicability
    14CFR-91.403: General
    14CFR-91.405: Maintenance required
    14CFR-91.407: Operation after maintenance, preventive maintenance, rebuilding, or alteration
    14CFR-91.409: Inspections
    14CFR-91.411: Altimeter system and altitude reporting equipment tests and inspections
    14CFR-91.413: ATC transponder tests and inspections
    14CFR-91.415: Changes to aircraft inspection programs
    14CFR-91.205: 'Powered civil aircraft with standard U.S. airworthiness certificates: Instrument and equipment requirements'
    14CFR-91.207: Emergency locator transmitters
    14CFR-91.213: Inoperative instruments and equipment
    14CFR-91.215: ATC transponder and altitude reporting equipment and use
    14CFR-91.225: Automatic Dependent Surveillance-Broadcast (ADS-B) Out equipment and use
    AIM-1-1-4: VOR Receiver Check
    AIM-6-2-4: Emergency Locator Transmitter (ELT)
    14CFR-135.411: Applicability
    14CFR-135.419: Approved aircraft inspection program
    14CFR-135.421: Additional maintenance requirements
    14CFR-125.247: Inspection programs and maintenance
