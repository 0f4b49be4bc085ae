import { Glyph } from '../../ui/Glyph';

export function StudiedGlyph({ isStudied }: { isStudied: boolean }) {
  return (
    <Glyph
      name={isStudied ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      tone={isStudied ? 'success' : 'muted'}
    />
  );
}
