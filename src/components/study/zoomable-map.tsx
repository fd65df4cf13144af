import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { ResumableZoom, fitContainer } from 'react-native-zoom-toolkit';

import { MAP_IMAGES } from '@/constants/map-images';
import { t } from '@/locales';
import type { MapItem } from '@/types/study';

/** Zooming stops while there are still this many of the picture's pixels to a point. */
const LEAST_PIXELS_PER_POINT = 2.25;
const LEAST_ZOOM = 2;

export function ZoomableMap({ map }: { map: MapItem }): ReactElement {
  const [frame, setFrame] = useState<LayoutRectangle>();
  const { image, width, height } = MAP_IMAGES[map.id];
  const fitted = frame && fitContainer(width / height, frame);
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      {fitted && (
        <ResumableZoom
          extendGestures
          maxScale={Math.max(LEAST_ZOOM, width / fitted.width / LEAST_PIXELS_PER_POINT)}>
          <Image
            source={image}
            accessible
            accessibilityLabel={t('maps.picture', map)}
            allowDownscaling={false}
            draggable={false}
            style={fitted}
          />
        </ResumableZoom>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
