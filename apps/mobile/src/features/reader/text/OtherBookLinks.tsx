import { commonPath } from '@avregs/edition/citations';
import { BOOK_TRAITS, traitsOf } from '@avregs/edition/format';
import { owningPaths, readBlocks } from '@avregs/edition/markup';
import { useContext } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { findSection } from '../../../db/sectionRepository';
import { AppText } from '../../../ui/AppText';
import { TextInteractionContext } from '../html/textInteraction';
import { closestFirst, isManual, sectionLinksIn } from '../sectionLinks';
import type { OpenSection } from '../useSection';

/** The paragraph that holds all of `paths`, unless only the section does. */
const holding = (paths: string[]) => paths.reduce(commonPath, paths[0] ?? '') || undefined;

async function pathThatCites(manualId: string, ruleId: string) {
  const blocks = readBlocks((await findSection(manualId))?.bodyHtml ?? '');
  const index = blocks.findIndex(({ html }) =>
    sectionLinksIn(html).some(({ id }) => id === ruleId),
  );
  return owningPaths(blocks)[index] || undefined;
}

const pathCitedBy = ({ bodyHtml }: OpenSection, ruleId: string) =>
  holding(sectionLinksIn(bodyHtml).flatMap(({ id, path = '' }) => (id === ruleId ? path : [])));

/** The AIM paragraphs that explain a rule, or the rules that an AIM paragraph rests on. */
export function OtherBookLinks({ section }: { section: OpenSection }) {
  const { onLink } = useContext(TextInteractionContext);
  const isRule = BOOK_TRAITS[section.book].isCode;
  const others = isRule
    ? section.citing.filter(({ id }) => isManual(id))
    : section.cited.filter(({ id }) => traitsOf(id).isCode);
  if (others.length === 0) return null;

  async function show(id: string) {
    const path = isRule ? await pathThatCites(id, section.id) : pathCitedBy(section, id);
    onLink?.({ kind: 'section', id, path });
  }

  const title = isRule ? 'Explained in the AIM' : 'Rules it rests on';
  return (
    <View role="group" aria-label={title} className="gap-1 pt-2">
      <AppText kind="overline" tone="muted">
        {others.length > 1 ? `${title} (${others.length})` : title}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2"
      >
        {closestFirst(others, section.heading).map(({ id, citation, heading }) => (
          <Pressable
            key={id}
            role="button"
            aria-label={`${citation}, ${heading}`}
            onPress={() => show(id)}
            className={`min-h-11 justify-center rounded-xl border border-line bg-surface px-3 py-1 active:bg-raised ${others.length > 1 ? 'max-w-52' : 'max-w-72'}`}
          >
            <AppText kind="smallStrong" tone="accent" numberOfLines={1}>
              {citation}
            </AppText>
            <AppText kind="small" tone="muted" numberOfLines={1}>
              {heading}
            </AppText>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}
