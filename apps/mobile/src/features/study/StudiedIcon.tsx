import { AppIcon } from '../../ui/AppIcon';

export function StudiedIcon({ isStudied }: { isStudied: boolean }) {
  return (
    <AppIcon
      name={isStudied ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      tone={isStudied ? 'success' : 'muted'}
    />
  );
}
