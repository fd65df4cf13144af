import { Image } from 'expo-image';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import {
  type CommonZoomState,
  ResumableZoom,
  type ResumableZoomRefType,
  fitContainer,
} from 'react-native-zoom-toolkit';

import { MAP_IMAGES } from '@/constants/map-images';
import { useRemembered } from '@/hooks/use-remembered';
import { t } from '@/locales';
import type { MapItem } from '@/types/study';

/** Zooming stops while there are still this many of the picture's pixels to a point. */
const LEAST_PIXELS_PER_POINT = 2.25;
const LEAST_ZOOM = 2;

export function ZoomableMap({ map }: { map: MapItem }): ReactElement {
  const [frame, setFrame] = useState<LayoutRectangle>();
  const zoom = useRef<ResumableZoomRefType>(null);
  const [zoomed, setZoomed] = useRemembered<CommonZoomState<number> | undefined>('zoom', undefined);
  const { image, width, height } = MAP_IMAGES[map.id];
  // A zoomed map keeps its size when the frame changes. Only a whole one is fitted afresh.
  const fitted = frame && (zoomed?.childSize ?? fitContainer(width / height, frame));
  const [isMeasured, setIsMeasured] = useState(false);

  // A pan is measured from the frame's centre, which moves as the caption comes and goes.
  const holdStill = useEffectEvent((frameHeight: number) => {
    if (!zoomed) return;
    const translateY = zoomed.translateY + (zoomed.containerSize.height - frameHeight) / 2;
    zoom.current?.setTransformState({ ...zoomed, translateY }, false);
  });
  // The library holds a pan within the picture's size, which is nothing until it is measured.
  useEffect(() => {
    if (isMeasured && frame) holdStill(frame.height);
  }, [isMeasured, frame]);

  function noteZoom(): void {
    const state = zoom.current?.getState();
    if (state && fitted && state.scale > 1) {
      setZoomed({ ...state, childSize: fitted });
    } else {
      setZoomed(undefined);
      zoom.current?.reset(false);
    }
  }

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      {fitted && (
        <ResumableZoom
          ref={zoom}
          onGestureEnd={noteZoom}
          extendGestures
          maxScale={Math.max(LEAST_ZOOM, width / fitted.width / LEAST_PIXELS_PER_POINT)}>
          <Image
            source={image}
            accessible
            accessibilityLabel={t('maps.picture', map)}
            allowDownscaling={false}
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
