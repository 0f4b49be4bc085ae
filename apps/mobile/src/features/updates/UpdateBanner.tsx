import { BOOKS, EDITION_FORMAT } from '@avregs/edition/format';
import { findEdition } from '@avregs/edition/install';

import { Callout } from '../../ui/Callout';
import { LabelButton } from '../../ui/LabelButton';
import { useEditions } from '../library/editions';
import { EditionsPanel } from './EditionsPanel';
import { UpdateNews } from './UpdateNews';
import { applyUpdate, useUpdates } from './updates';

/** Says only what the user can act on. It waits for the last book, so that one tap applies all. */
export function UpdateBanner() {
  const editions = useEditions();
  const problem = useUpdates((updates) => updates.problem);
  const isIdle = useUpdates(({ activity }) => activity === 'idle');
  const isApplying = useUpdates(({ activity }) => activity === 'applying');
  const ready = BOOKS.flatMap((book) => findEdition(editions, book, 'ready') ?? []);
  const notice = editions.some(({ format }) => format > EDITION_FORMAT)
    ? 'Update the app to get the newest editions.'
    : problem?.level === 'notice' && problem.text;

  return (
    <>
      {!!notice && <Callout tone="warning" icon="cloud-download" text={notice} />}
      <UpdateNews />
      {ready.length > 0 && (isIdle || isApplying) && (
        <EditionsPanel icon="cloud-done" title="An update is ready" editions={ready}>
          <LabelButton
            label={isApplying ? 'Applying…' : 'Apply update'}
            disabled={isApplying}
            onPress={applyUpdate}
          />
        </EditionsPanel>
      )}
    </>
  );
}
