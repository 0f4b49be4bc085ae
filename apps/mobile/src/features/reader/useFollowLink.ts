import { DEFINITIONS_SECTION_ID } from '@avregs/edition/format';
import type { LinkTarget } from '@avregs/edition/markup';
import { useCallback } from 'react';

import { useOpen } from '../../navigation/routes';

/** Opens what a link names as a screen of its own; for a term, the place that defines it. */
export function useFollowLink() {
  const open = useOpen();
  return useCallback(
    (target: LinkTarget) => {
      if (target.kind === 'toc') return open('Contents', { id: target.id });
      const { kind, id, path } = target;
      open('Reader', { id: !id || (kind === 'term' && path) ? DEFINITIONS_SECTION_ID : id, path });
    },
    [open],
  );
}
