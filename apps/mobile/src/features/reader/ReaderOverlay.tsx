import { Drawer } from '../../ui/Drawer';
import { HighlightDrawer } from '../saved/HighlightDrawer';
import { TextSizeSetting } from '../settings/TextSizeSetting';
import { ThemeSetting } from '../settings/ThemeSetting';
import { DefinitionDrawer } from './DefinitionDrawer';
import type { OutlineEntry } from './outline';
import { OutlineDrawer } from './OutlineDrawer';
import type { Overlay } from './useTextInteraction';

interface Props {
  overlay: Overlay;
  outline: OutlineEntry[];
  onJump(offset: number): void;
  onClose(): void;
}

export function ReaderOverlay({ overlay, outline, onJump, onClose }: Props) {
  switch (overlay.kind) {
    case 'definition':
      return <DefinitionDrawer term={overlay.term} onClose={onClose} />;
    case 'highlight':
      return <HighlightDrawer subject={overlay.subject} onClose={onClose} />;
    case 'outline': {
      const pick = (offset: number) => {
        onClose();
        onJump(offset);
      };
      return <OutlineDrawer entries={outline} onPick={pick} onClose={onClose} />;
    }
    case 'display':
      return (
        <Drawer title="Display" onClose={onClose}>
          <ThemeSetting />
          <TextSizeSetting />
        </Drawer>
      );
  }
}
