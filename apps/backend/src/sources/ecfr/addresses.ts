import type { CfrTitle } from '@avregs/edition/format';

import { ECFR_SITE } from '../source';

const API = `${ECFR_SITE}api/versioner/v1/`;

export const TITLES_URL = `${API}titles.json`;

export const textUrl = (title: CfrTitle, date: string) => `${API}full/${date}/title-${title}.xml`;
