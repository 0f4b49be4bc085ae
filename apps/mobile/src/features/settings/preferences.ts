import { TRACK_IDS } from '@avregs/edition/format';
import * as z from 'zod/mini';

import { createStoredState } from '../../db/storedState';

export const TEXT_SCALE = { min: 0.8, max: 2, step: 0.1 };
export const NIGHT_BRIGHTNESS = { min: 0.3, max: 1, step: 0.1 };
export const SPEECH_RATES = [0.75, 1, 1.25, 1.5] as const;

const within = ({ min, max }: typeof TEXT_SCALE) => z.number().check(z.gte(min), z.lte(max));

const schema = z.object({
  disclaimerAccepted: z.catch(z.boolean(), false),
  theme: z.catch(z.enum(['system', 'light', 'dark', 'night']), 'system'),
  nightBrightness: z.catch(within(NIGHT_BRIGHTNESS), 1),
  keepsAwake: z.catch(z.boolean(), false),
  textScale: z.catch(within(TEXT_SCALE), 1),
  listsAllSections: z.catch(z.boolean(), false),
  activeTrackId: z.catch(z.nullable(z.enum(TRACK_IDS)), null),
  voiceId: z.catch(z.nullable(z.string()), null),
  speechRate: z.catch(z.literal(SPEECH_RATES), 1),
});

export const { useStored: usePreferences, useLoaded: usePreferencesLoaded } = createStoredState(
  'preferences',
  schema,
);

export const useTextScale = () => usePreferences((preferences) => preferences.textScale);
