definitions:
  title: Definitions
  sections:
    14CFR-1.1: General definitions
    14CFR-1.2: Abbreviations and symbols
    14CFR-61.1: Applicability and definitions

pilot-certificates:
  title: Certificates, logbooks and currency
  sections:
    14CFR-61.3: Requirement for certificates, ratings, and authorizations
    14CFR-61.5: Certificates and ratings issued under this part
    14CFR-61.19: Duration of pilot and instructor certificates and privileges
    14CFR-61.31: Type rating requirements, additional training, and authorization requirements
    14CFR-61.51: Pilot logbooks
    14CFR-61.56: Flight review
    14CFR-61.57: 'Recent flight experience: Pilot in command'
    14CFR-61.60: Change of address
    14CFR-61.15: Offenses involving alcohol or drugs
    14CFR-61.16: Refusal to submit to an alcohol test or to furnish test results
    14CFR-61.59: Falsification, reproduction, or alteration of applications, certificates, logbooks, reports, or records
    14CFR-3.403: Falsification, reproduction, alteration, or omission
    14CFR-61.2: Exercise of Privilege

medical:
  title: Medical certificates and BasicMed
  sections:
    14CFR-61.23: 'Medical certificates: Requirement and duration'
    14CFR-61.53: Prohibition on operations during medical deficiency
    14CFR-68.3: Medical education course requirements
    14CFR-68.5: Comprehensive medical examination
    14CFR-68.7: Comprehensive medical examination checklist
    14CFR-68.9: Special Issuance process
    14CFR-61.113: 'Private pilot privileges and limitations: Pilot in command'

tests:
  title: Knowledge and practical tests
  sections:
    14CFR-61.35: 'Knowledge test: Prerequisites and passing grades'
    14CFR-61.37: 'Knowledge tests: Cheating or other unauthorized conduct'
    14CFR-61.39: Prerequisites for practical tests
    14CFR-61.43: 'Practical tests: General procedures'
    14CFR-61.45: 'Practical tests: Required aircraft and equipment'
    14CFR-61.47: Status of an examiner who is authorized by the Administrator to conduct practical tests
    14CFR-61.49: Retesting after failure

student:
  title: Student pilots and solo flight
  sections:
    14CFR-61.83: Eligibility requirements for student pilots
    14CFR-61.85: Application
    14CFR-61.87: Solo requirements for student pilots
    14CFR-61.89: General limitations
    14CFR-61.93: Solo cross-country flight requirements
    14CFR-61.95: Operations in Class B airspace and at airports located within Class B airspace

sport:
  title: Sport pilot requirements and privileges
  sections:
    14CFR-61.301: What is the purpose of this subpart and to whom does it apply?
    14CFR-61.303: If I want to operate a light-sport aircraft, what operating limits and endorsement requirements in this subpart must I comply with?
    14CFR-61.305: What are the age and language requirements for a sport pilot certificate?
    14CFR-61.307: What tests do I have to take to obtain a sport pilot certificate?
    14CFR-61.309: What aeronautical knowledge must I have to apply for a sport pilot certificate?
    14CFR-61.311: What flight proficiency requirements must I meet to apply for a sport pilot certificate?
    14CFR-61.313: What aeronautical experience must I have to apply for a sport pilot certificate?
    14CFR-61.315: What are the privileges and limits of my sport pilot certificate?
    14CFR-61.316: What are the performance limits and design requirements for the aircraft that a sport pilot may operate?
    14CFR-61.317: Is my sport pilot certificate issued with aircraft category and class ratings?
    14CFR-61.321: How do I obtain privileges to operate an additional category or class of light-sport aircraft?
    14CFR-61.325: How do I obtain privileges to operate a light-sport aircraft at an airport within, or in airspace within, Class B, C, and D airspace, or in other airspace with an airport having an operational control tower?
    14CFR-61.327: Are there specific endorsement requirements to operate a light-sport aircraft based on VH?
    14CFR-61.329: How do I obtain privileges to operate an aircraft at night?
    14CFR-61.331: How do I obtain privileges to operate an aircraft with retractable landing gear or an airplane with a manual controllable pitch propeller?
    14CFR-61.94: 'Student pilot seeking a sport pilot certificate or a recreational pilot certificate: Operations at airports within, and in airspace located within, Class B, C, and D airspace, or at airports with an operational control tower in other airspace'
    14CFR-61.52: Use of aeronautical experience obtained in ultralight vehicles
    14CFR-91.327: 'Aircraft having a special airworthiness certificate in the light-sport category: Operating limitations'

private:
  title: Private pilot requirements and privileges
  sections:
    14CFR-61.102: Applicability
    14CFR-61.103: 'Eligibility requirements: General'
    14CFR-61.105: Aeronautical knowledge
    14CFR-61.107: Flight proficiency
    14CFR-61.109: Aeronautical experience
    14CFR-61.110: Night flying exceptions
    14CFR-61.113: 'Private pilot privileges and limitations: Pilot in command'
    14CFR-61.117: 'Private pilot privileges and limitations: Second in command of aircraft requiring more than one pilot'

instrument:
  title: Instrument rating requirements and currency
  sections:
    14CFR-61.65: Instrument rating requirements
    14CFR-61.3: Requirement for certificates, ratings, and authorizations
    14CFR-61.51: Pilot logbooks
    14CFR-61.57: 'Recent flight experience: Pilot in command'
    14CFR-91.109: Flight instruction; Simulated instrument flight and certain flight tests

commercial:
  title: Commercial pilot requirements and privileges
  sections:
    14CFR-61.121: Applicability
    14CFR-61.123: 'Eligibility requirements: General'
    14CFR-61.125: Aeronautical knowledge
    14CFR-61.127: Flight proficiency
    14CFR-61.129: Aeronautical experience
    14CFR-61.133: Commercial pilot privileges and limitations
    14CFR-61.55: Second-in-command qualifications
    14CFR-61.63: Additional aircraft ratings (other than for ratings at the airline transport pilot certification level)
    14CFR-61.69: 'Glider and unpowered ultralight vehicle towing: Experience and training requirements'

instructor:
  title: Flight instructor requirements and privileges
  sections:
    14CFR-61.181: Applicability
    14CFR-61.183: Eligibility requirements
    14CFR-61.185: Aeronautical knowledge
    14CFR-61.187: Flight proficiency
    14CFR-61.189: Flight instructor records
    14CFR-61.191: Additional flight instructor ratings
    14CFR-61.193: Flight instructor privileges
    14CFR-61.195: Flight instructor limitations and qualifications
    14CFR-61.197: Renewal requirements for flight instructor certification
    14CFR-61.199: Reinstatement requirements of an expired flight instructor certificate
    14CFR-91.109: Flight instruction; Simulated instrument flight and certain flight tests

instructor-courses:
  title: What applicants must be taught
  sections:
    14CFR-61.309: What aeronautical knowledge must I have to apply for a sport pilot certificate?
    14CFR-61.311: What flight proficiency requirements must I meet to apply for a sport pilot certificate?
    14CFR-61.313: What aeronautical experience must I have to apply for a sport pilot certificate?
    14CFR-61.315: What are the privileges and limits of my sport pilot certificate?
    14CFR-61.325: How do I obtain privileges to operate a light-sport aircraft at an airport within, or in airspace within, Class B, C, and D airspace, or in other airspace with an airport having an operational control tower?
    14CFR-61.94: 'Student pilot seeking a sport pilot certificate or a recreational pilot certificate: Operations at airports within, and in airspace located within, Class B, C, and D airspace, or at airports with an operational control tower in other airspace'
    14CFR-61.97: Aeronautical knowledge
    14CFR-61.98: Flight proficiency
    14CFR-61.99: Aeronautical experience
    14CFR-61.101: Recreational pilot privileges and limitations
    14CFR-61.103: 'Eligibility requirements: General'
    14CFR-61.105: Aeronautical knowledge
    14CFR-61.107: Flight proficiency
    14CFR-61.109: Aeronautical experience
    14CFR-61.113: 'Private pilot privileges and limitations: Pilot in command'
    14CFR-61.123: 'Eligibility requirements: General'
    14CFR-61.125: Aeronautical knowledge
    14CFR-61.127: Flight proficiency
    14CFR-61.129: Aeronautical experience
    14CFR-61.133: Commercial pilot privileges and limitations
    14CFR-61.63: Additional aircraft ratings (other than for ratings at the airline transport pilot certification level)
    14CFR-61.71: 'Graduates of an approved training program other than under this part: Special rules'
    14CFR-61.413: What are the privileges of my flight instructor certificate with a sport pilot rating?
    14CFR-61.415: What are the limits of a flight instructor certificate with a sport pilot rating?
    14CFR-61.215: Ground instructor privileges

training-devices:
  title: Simulators and approved courses
  sections:
    14CFR-61.4: Qualification and approval of flight simulators and flight training devices
    14CFR-61.64: Use of a flight simulator and flight training device
    14CFR-61.71: 'Graduates of an approved training program other than under this part: Special rules'
    14CFR-61.41: Flight training received from flight instructors not certificated by the FAA

atp:
  title: Airline transport pilot requirements and privileges
  sections:
    14CFR-61.151: Applicability
    14CFR-61.153: 'Eligibility requirements: General'
    14CFR-61.155: Aeronautical knowledge
    14CFR-61.156: 'Training requirements: Airplane category—multiengine class rating or airplane type rating concurrently with airline transport pilot certificate'
    14CFR-61.157: Flight proficiency
    14CFR-61.159: 'Aeronautical experience: Airplane category rating'
    14CFR-61.160: Aeronautical experience—airplane category restricted privileges
    14CFR-61.165: Additional aircraft category and class ratings
    14CFR-61.167: Airline transport pilot privileges and limitations
    14CFR-61.55: Second-in-command qualifications
    14CFR-61.58: 'Pilot-in-command proficiency check: Operation of an aircraft that requires more than one pilot flight crewmember or is turbojet-powered'
    14CFR-61.64: Use of a flight simulator and flight training device
    14CFR-61.23: 'Medical certificates: Requirement and duration'
    14CFR-61.53: Prohibition on operations during medical deficiency

engineer:
  title: Flight engineer requirements
  sections:
    14CFR-1.1: General definitions
    14CFR-1.2: Abbreviations and symbols
    14CFR-63.1: Applicability
    14CFR-63.3: Certificates and ratings required
    14CFR-63.31: Eligibility requirements; general
    14CFR-63.33: Aircraft ratings
    14CFR-63.35: Knowledge requirements
    14CFR-63.37: Aeronautical experience requirements
    14CFR-63.39: Skill requirements
    14CFR-63.41: Retesting after failure
    14CFR-63.43: Flight engineer courses
    14CFR-63-AppC: Flight Engineer Training Course Requirements

engineer-certificate:
  title: Holding the certificate
  sections:
    14CFR-63.11: Application and issue
    14CFR-63.12: Offenses involving alcohol or drugs
    14CFR-63.12a: Refusal to submit to an alcohol test or to furnish test results
    14CFR-63.13: Temporary certificate
    14CFR-63.15: Duration of certificates
    14CFR-63.16: Change of name; replacement of lost or destroyed certificate
    14CFR-63.17: 'Tests: General procedure'
    14CFR-63.18: 'Written tests: Cheating or other unauthorized conduct'
    14CFR-63.19: Operations during physical deficiency
    14CFR-63.20: Applications, certificates, logbooks, reports, and records; falsification, reproduction, or alteration
    14CFR-3.403: Falsification, reproduction, alteration, or omission
    14CFR-63.21: Change of address
    14CFR-61.23: 'Medical certificates: Requirement and duration'
