import { traitsOf } from '@avregs/edition/format';
import type { Division } from '@avregs/edition/search';
import { ScrollView } from 'react-native';

import { PillButton } from '../../ui/PillButton';

export interface Narrowing {
  /** Those of the whole answer, so that another is still one tap away. */
  divisions: Division[];
  chosen?: Division;
}

export const nameOfDivision = ({ id, label }: Division) =>
  traitsOf(id).isCode ? label : `${traitsOf(id).rootTocId} ${label}`;

interface Props extends Narrowing {
  onNarrow(narrowing: Narrowing): void;
}

export function DivisionChoices({ divisions, chosen, onNarrow }: Props) {
  if (divisions.length < 2) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Narrow to a part or chapter"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {divisions.map((division) => {
        const active = division.id === chosen?.id;
        return (
          <PillButton
            key={division.id}
            label={nameOfDivision(division)}
            icon={active ? 'close' : undefined}
            active={active}
            onPress={() => onNarrow({ divisions, chosen: active ? undefined : division })}
          />
        );
      })}
    </ScrollView>
  );
}
