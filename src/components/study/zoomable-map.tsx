import { Image } from 'expo-image';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import {
  type CommonZoomState,
  ResumableZoom,
  type ResumableZoomRefType,
  fitContainer,
} from 'react-native-zoom-toolkit';

import { MAP_IMAGES } from '@/constants/map-images';
import { useNoted } from '@/hooks/use-remembered';
import { t } from '@/locales';
import type { MapItem } from '@/types/study';

/** Zooming stops while there are still this many of the picture's pixels to a point. */
const LEAST_PIXELS_PER_POINT = 2.25;
const LEAST_ZOOM = 2;

export function ZoomableMap({ map }: { map: MapItem }): ReactElement {
  const [frame, setFrame] = useState<LayoutRectangle>();
  const zoom = useRef<ResumableZoomRefType>(null);
  const [leftAt, noteZoom] = useNoted<CommonZoomState<number> | undefined>('zoom');
  const { image, width, height } = MAP_IMAGES[map.id];
  const fitted = frame && fitContainer(width / height, frame);
  const [isMeasured, setIsMeasured] = useState(false);

  // The library holds a pan within the picture's size, which is nothing until it is measured.
  useEffect(() => {
    if (isMeasured && leftAt) zoom.current?.setTransformState(leftAt, false);
  }, [isMeasured, leftAt]);

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      {fitted && (
        <ResumableZoom
          ref={zoom}
          onGestureEnd={() => noteZoom(zoom.current?.getState())}
          extendGestures
          maxScale={Math.max(LEAST_ZOOM, width / fitted.width / LEAST_PIXELS_PER_POINT)}>
          <Image
            source={image}
            accessible
            accessibilityLabel={t('maps.picture', map)}
            allowDownscaling={false}
            draggable={false}
            style={fitted}
            onLayout={() => setIsMeasured(true)}
          />
        </ResumableZoom>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
