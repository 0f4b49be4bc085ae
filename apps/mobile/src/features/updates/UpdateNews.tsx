import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryCache } from '../../db/queryCache';
import { listNews, markNewsTold } from '../../db/updateRepository';
import { useOpen } from '../../navigation/routes';
import { LabelButton } from '../../ui/LabelButton';
import { holdTaps } from '../../ui/TapShield';
import { useProGate } from '../pro/useProGate';
import { EditionsPanel } from './EditionsPanel';

const NEWS_KEY = ['news'];

function dismiss() {
  holdTaps();
  queryCache.setQueryData(NEWS_KEY, []);
}

/** Says that a swap changed the books. Once seen, it lasts until it is dismissed or the app ends. */
export function UpdateNews() {
  const open = useOpen();
  const withPro = useProGate();
  const news = useQuery({ queryKey: NEWS_KEY, queryFn: listNews }).data ?? [];
  const isInView = useIsFocused() && news.length > 0;
  useEffect(() => {
    // If this cannot be written, the next launch says it again.
    if (isInView) markNewsTold().catch(() => undefined);
  }, [isInView]);

  function showChanges() {
    open('Changes');
    dismiss();
  }

  if (news.length === 0) return null;
  return (
    <EditionsPanel
      icon="sparkles"
      title="Your books were updated"
      editions={news}
      onDismiss={dismiss}
    >
      <LabelButton label="See what changed" onPress={() => withPro('changes', showChanges)} />
    </EditionsPanel>
  );
}
