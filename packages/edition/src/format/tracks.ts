export const TRACK_NAMES = {
  SPORT: 'Sport',
  PRIVATE: 'Private',
  INSTRUMENT: 'Instrument',
  COMMERCIAL: 'Commercial',
  CFI: 'CFI',
  CFII: 'CFII',
  ATP: 'ATP',
  REMOTE: 'Remote',
  FE: 'Flight Engineer',
  IA: 'Inspector Authorization',
} as const;

export type TrackId = keyof typeof TRACK_NAMES;
export const TRACK_IDS = Object.keys(TRACK_NAMES) as [TrackId, ...TrackId[]];
