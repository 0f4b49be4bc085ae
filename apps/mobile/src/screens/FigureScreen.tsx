import { useRef, useState } from 'react';
import { View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { FigureImage } from '../features/reader/figure/FigureImage';
import type { RouteProps } from '../navigation/routes';
import { ToolButton } from '../ui/ToolButton';
import { Page } from '../ui/Page';
import { TopBar } from '../ui/TopBar';

const ZOOM_STEP = 1.6;

export function FigureScreen({ route }: RouteProps<'Figure'>) {
  const { hash, width, height, caption = 'Figure' } = route.params;
  const zoom = useRef<ResumableZoomRefType>(null);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const zoomBy = (factor: number) => zoom.current?.zoom(zoom.current.getState().scale * factor);

  return (
    <Page>
      <TopBar title={caption}>
        <ToolButton icon="remove" label="Zoom out" onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <ToolButton icon="add" label="Zoom in" onPress={() => zoomBy(ZOOM_STEP)} />
      </TopBar>
      <View
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        <ResumableZoom ref={zoom} maxScale={8} extendGestures>
          <View style={fitContainer(width / height || 1, frame)}>
            <FigureImage hash={hash} caption={caption} />
          </View>
        </ResumableZoom>
      </View>
    </Page>
  );
}
