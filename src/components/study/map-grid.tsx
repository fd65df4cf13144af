import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Loaded } from '@/components/ui/loaded';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAP_IMAGES } from '@/constants/map-images';
import { CONTROL_TEXT_SCALE } from '@/constants/theme';
import { useMaps } from '@/hooks/use-maps';
import { t } from '@/locales';

export function MapGrid(): ReactElement {
  const navigation = useNavigation();
  return (
    <Loaded query={useMaps()}>
      {(maps) => (
        <View style={styles.grid}>
          {maps.map(({ id, title }) => (
            <Touchable
              key={id}
              label={t('maps.open', { title })}
              onPress={() => navigation.navigate('Map', { id })}
              style={styles.cell}>
              <Card style={styles.card}>
                <Image source={MAP_IMAGES[id].thumbnail} alt="" style={styles.thumbnail} />
                <Text
                  variant="label"
                  maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
                  style={styles.title}>
                  {title}
                </Text>
              </Card>
            </Touchable>
          ))}
        </View>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -6 },
  cell: { width: '50%', padding: 6 },
  card: { flexGrow: 1, padding: 0, gap: 0, overflow: 'hidden' },
  thumbnail: { width: '100%', aspectRatio: 4 / 3 },
  title: { padding: 12 },
});
