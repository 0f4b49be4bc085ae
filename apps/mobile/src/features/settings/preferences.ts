import { TRACK_IDS } from '@avregs/edition/format';
import * as z from 'zod/mini';

import { createStoredState } from '../../db/storedState';

export const TEXT_SCALE = { min: 0.8, max: 2, step: 0.1 };
export const SPEECH_RATES = [0.75, 1, 1.25, 1.5] as const;

const schema = z.object({
  disclaimerAccepted: z.catch(z.boolean(), false),
  theme: z.catch(z.enum(['system', 'light', 'dark']), 'system'),
  textScale: z.catch(z.number().check(z.gte(TEXT_SCALE.min), z.lte(TEXT_SCALE.max)), 1),
  activeTrackId: z.catch(z.nullable(z.enum(TRACK_IDS)), null),
  voiceId: z.catch(z.nullable(z.string()), null),
  speechRate: z.catch(z.literal(SPEECH_RATES), 1),
});

export const { useStored: usePreferences, useLoaded: usePreferencesLoaded } = createStoredState(
  'preferences',
  schema,
);

export const useTextScale = () => usePreferences((preferences) => preferences.textScale);
