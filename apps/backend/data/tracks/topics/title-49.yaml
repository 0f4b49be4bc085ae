accidents:
  title: NTSB accident and incident reports
  sections:
    49CFR-830.1: Applicability
    49CFR-830.2: Definitions
    49CFR-830.5: Immediate notification
    49CFR-830.6: Information to be given in notification
    49CFR-830.10: Preservation of aircraft wreckage, mail, cargo, and records
    49CFR-830.15: Reports and statements to be filed

training-security:
  title: TSA flight training security
  sections:
    49CFR-1552.3: Terms used in this part
    49CFR-1552.5: Applicability
    49CFR-1552.7: Verification of eligibility
    49CFR-1552.9: Security Coordinator
    49CFR-1552.13: Security awareness training
    49CFR-1552.15: Recordkeeping
    49CFR-1552.17: FTSP Portal
    49CFR-1552.31: Security threat assessment required for flight training candidates
    49CFR-1552.51: Notification and processing of flight training events
