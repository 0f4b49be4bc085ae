import { Pressable } from 'react-native';

import { useOpen, type AppRoutes } from '../../../navigation/routes';
import { FigureImage } from './FigureImage';

export function InlineFigure(figure: AppRoutes['Figure']) {
  const open = useOpen();
  const { hash, width, height, caption } = figure;
  return (
    <Pressable
      role="button"
      aria-label={`${caption}. Open full screen`}
      onPress={() => open('Figure', figure)}
      className="my-1 w-full overflow-hidden rounded-lg border border-line active:opacity-80"
      style={{ maxWidth: width, aspectRatio: width / height }}
    >
      <FigureImage hash={hash} caption={caption} />
    </Pressable>
  );
}
