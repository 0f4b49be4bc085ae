import { View } from 'react-native';

import type { ReaderParams } from '../../../navigation/routes';
import { ToolButton } from '../../../ui/ToolButton';
import { useIsShort } from '../../../ui/windowShape';
import { ReadAloudButton } from '../../speech/ReadAloudButton';
import { isInView } from '../followVoice';
import type { ReaderPlace } from '../place/readerPlace';
import type { OpenSection } from '../useSection';
import { TurnButton } from './TurnButton';
import { useOpenLookup } from './useOpenLookup';

interface Props {
  section: OpenSection;
  place: ReaderPlace;
  onTurn(to: ReaderParams): void;
  onSheet(kind: 'places' | 'display'): void;
}

/** One line of 44 pt that fits any width from 288 pt, or a column in a short window. */
export function ReaderControls({ section, place, onTurn, onSheet }: Props) {
  const openLookup = useOpenLookup();
  const { id, track } = section;
  const turn = (to: { id: string }) => onTurn({ id: to.id, track });
  return (
    <View
      className={useIsShort() ? 'w-20 flex-1 items-center justify-evenly' : 'flex-row items-center'}
    >
      <TurnButton side="Previous" to={section.previous} onPress={turn} />
      <ToolButton icon="search" label="Search the books" onPress={openLookup} />
      <ToolButton icon="time-outline" label="Recent places" onPress={() => onSheet('places')} />
      <ReadAloudButton
        sectionId={id}
        here={() => ({ id, track, offset: place.getState().wayBack && place.getState().offset })}
        isInView={(offset) => isInView(place, offset)}
      />
      <ToolButton icon="text" label="Text size and theme" onPress={() => onSheet('display')} />
      <TurnButton side="Next" to={section.next} onPress={turn} />
    </View>
  );
}
