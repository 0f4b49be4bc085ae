# The parts of Title 49 that the Regulations book carries.
- 175 # Hazardous materials: carriage by aircraft
- 830 # NTSB: accident and incident reports
- 1552 # TSA: flight training security
