import type { ReaderParams } from '../../../navigation/routes';
import { AppSheet } from '../../../ui/AppSheet';
import { HighlightSheet } from '../../saved/HighlightSheet';
import { KeepAwakeSetting } from '../../settings/KeepAwake';
import { TextSizeSetting } from '../../settings/TextSizeSetting';
import { ThemeSetting } from '../../settings/ThemeSetting';
import type { ReaderPlace } from '../place/readerPlace';
import type { OpenSection } from '../useSection';
import type { Overlay } from '../useTextInteraction';
import { CitedSheet } from './CitedSheet';
import { OutlineSheet } from './OutlineSheet';
import { RecentPlacesSheet } from './RecentPlacesSheet';

interface Props {
  overlay: Overlay;
  section: OpenSection;
  place: ReaderPlace;
  onTurn(to: ReaderParams): void;
  onClose(): void;
}

export function ReaderOverlay({ overlay, section: { id, blocks }, place, onTurn, onClose }: Props) {
  const { offset, path } = place.getState();
  const closeAnd =
    <Where,>(go: (where: Where) => void) =>
    (where: Where) => {
      onClose();
      go(where);
    };

  switch (overlay.kind) {
    case 'cited':
      return <CitedSheet target={overlay.target} openSectionId={id} onClose={onClose} />;
    case 'highlight':
      return <HighlightSheet subject={overlay.subject} onClose={onClose} />;
    case 'outline':
      return (
        <OutlineSheet
          blocks={blocks}
          offset={offset}
          onPick={closeAnd(place.goTo)}
          onClose={onClose}
        />
      );
    case 'places':
      return <RecentPlacesSheet here={{ id, path }} onPick={closeAnd(onTurn)} onClose={onClose} />;
    case 'display':
      return (
        <AppSheet title="Display" onClose={onClose}>
          <ThemeSetting />
          <TextSizeSetting />
          <KeepAwakeSetting />
        </AppSheet>
      );
  }
}
