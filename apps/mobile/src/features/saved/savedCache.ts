import { queryCache } from '../../db/queryCache';

export const SAVED_KEY = 'saved';

export const refreshSaved = () => queryCache.invalidateQueries({ queryKey: [SAVED_KEY] });
