import { traitsOf } from '@avregs/edition/format';
import type { LinkTarget } from '@avregs/edition/markup';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { AppSheet } from '../../../ui/AppSheet';
import { LabelButton } from '../../../ui/LabelButton';
import { loadDefinitions, type TermLink } from './definitions';
import { Excerpt } from '../text/Excerpt';
import { useFollowLink } from '../useFollowLink';

export function DefinitionSheet({ term: first, onClose }: { term: TermLink; onClose(): void }) {
  const [term, setTerm] = useState(first);
  const follow = useFollowLink();
  const { data: definitions } = useQuery({
    queryKey: ['definitions', term.id, term.path],
    queryFn: () => loadDefinitions(term),
    placeholderData: keepPreviousData,
  });
  if (!definitions) return null;

  const leaveFor = (target: LinkTarget) => {
    onClose();
    follow(target);
  };
  const onLink = (target: LinkTarget) => {
    if (target.kind === 'term') setTerm(target);
    else if (target.kind === 'section' && traitsOf(target.id).isAlphabetical)
      setTerm({ id: target.id });
    else leaveFor(target);
  };

  const title = definitions[0]?.term ?? 'Not in this edition';
  return (
    <AppSheet title={title} onClose={onClose}>
      {definitions.map(({ term: name, source, bodyHtml, place }) => (
        <View key={place.id} className="border-t border-line">
          <View className="-mr-3 flex-row items-center">
            <AppText role="heading" kind="overline" tone="muted" className="flex-1">
              {source}
            </AppText>
            <LabelButton
              look="quiet"
              label="Open"
              onPress={() => leaveFor({ kind: 'section', ...place })}
            />
          </View>
          {name.toUpperCase() !== title.toUpperCase() && <AppText kind="strong">{name}</AppText>}
          <Excerpt bodyHtml={bodyHtml} onLink={onLink} />
        </View>
      ))}
    </AppSheet>
  );
}
