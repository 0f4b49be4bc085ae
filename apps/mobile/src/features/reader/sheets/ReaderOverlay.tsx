import { AppSheet } from '../../../ui/AppSheet';
import { HighlightSheet } from '../../saved/HighlightSheet';
import { TextSizeSetting } from '../../settings/TextSizeSetting';
import { ThemeSetting } from '../../settings/ThemeSetting';
import { DefinitionSheet } from './DefinitionSheet';
import type { OutlineEntry } from './outline';
import { OutlineSheet } from './OutlineSheet';
import type { Overlay } from '../useTextInteraction';

interface Props {
  overlay: Overlay;
  outline: OutlineEntry[];
  onJump(offset: number): void;
  onClose(): void;
}

export function ReaderOverlay({ overlay, outline, onJump, onClose }: Props) {
  switch (overlay.kind) {
    case 'definition':
      return <DefinitionSheet term={overlay.term} onClose={onClose} />;
    case 'highlight':
      return <HighlightSheet subject={overlay.subject} onClose={onClose} />;
    case 'outline': {
      const pick = (offset: number) => {
        onClose();
        onJump(offset);
      };
      return <OutlineSheet entries={outline} onPick={pick} onClose={onClose} />;
    }
    case 'display':
      return (
        <AppSheet title="Display" onClose={onClose}>
          <ThemeSetting />
          <TextSizeSetting />
        </AppSheet>
      );
  }
}
