# The topics of each rating, in study order. Model-labelled: see docs/study-tracks.md.

SPORT:
  - sport
  - student
  - pilot-certificates
  - medical
  - tests
  - definitions
  - responsibility
  - airworthiness
  - equipment
  - flight-rules
  - vfr
  - airspace
  - special-airspace
  - airport-aids
  - airport-operations
  - radio
  - navigation
  - weather
  - hazards
  - emergencies
  - aeromedical

PRIVATE:
  - private
  - student
  - pilot-certificates
  - medical
  - tests
  - definitions
  - responsibility
  - airworthiness
  - equipment
  - flight-rules
  - vfr
  - airspace
  - special-airspace
  - airport-aids
  - airport-operations
  - radio
  - navigation
  - weather
  - hazards
  - emergencies
  - aeromedical

INSTRUMENT:
  - instrument
  - tests
  - definitions
  - ifr-equipment
  - ifr-navigation
  - ifr-planning
  - weather
  - ifr-weather
  - ifr-altimetry
  - ifr-clearances
  - ifr-en-route
  - ifr-approaches
  - ifr-runway
  - ifr-emergencies
  - aeromedical

COMMERCIAL:
  - commercial
  - for-hire
  - special-operations
  - pilot-certificates
  - medical
  - tests
  - definitions
  - responsibility
  - airworthiness
  - equipment
  - flight-rules
  - vfr
  - airspace
  - special-airspace
  - airport-aids
  - airport-operations
  - radio
  - navigation
  - weather
  - hazards
  - emergencies
  - aeromedical
  - high-altitude

CFI:
  - instructor
  - student
  - instructor-courses
  - pilot-certificates
  - medical
  - tests
  - training-devices
  - definitions
  - responsibility
  - airworthiness
  - equipment
  - flight-rules
  - vfr
  - airspace
  - special-airspace
  - airport-aids
  - airport-operations
  - radio
  - navigation
  - weather
  - hazards
  - emergencies
  - aeromedical

CFII:
  - instructor
  - instrument
  - pilot-certificates
  - tests
  - training-devices
  - definitions
  - ifr-equipment
  - ifr-navigation
  - ifr-planning
  - weather
  - ifr-weather
  - ifr-altimetry
  - ifr-clearances
  - ifr-en-route
  - ifr-approaches
  - ifr-runway
  - ifr-emergencies
  - airspace
  - aeromedical

ATP:
  - atp
  - pilot-certificates
  - tests
  - definitions
  - carrier-certification
  - carrier-crew
  - carrier-pilots
  - carrier-duty
  - carrier-performance
  - carrier-equipment
  - carrier-operations
  - carrier-dispatch
  - carrier-fuel
  - commuter
  - large-airplanes
  - high-altitude
  - ifr-equipment
  - ifr-navigation
  - ifr-planning
  - weather
  - ifr-weather
  - ifr-altimetry
  - ifr-clearances
  - ifr-en-route
  - ifr-approaches
  - ifr-runway
  - ifr-emergencies
  - ifr-advanced
  - airport-aids
  - hazards
  - aeromedical

REMOTE:
  - remote-certificate
  - remote-registration
  - remote-rules
  - remote-people
  - remote-airspace
  - remote-airports
  - remote-weather
  - remote-fitness

FE:
  - engineer
  - engineer-certificate
  - engineer-duties
  - carrier-crew
  - engineer-systems
  - carrier-equipment
  - carrier-performance
  - carrier-operations
  - carrier-fuel
  - engineer-weather
  - aeromedical

IA:
  - inspector
  - mechanic
  - maintenance
  - major-work
  - maintenance-records
  - directives
  - airworthiness-certificates
  - parts
  - standards
  - owner-duties
