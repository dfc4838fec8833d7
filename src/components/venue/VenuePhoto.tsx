import type { MarkCrop } from '@/theme/mark';
import { palette } from '@/theme/palette';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Landscape } from '../layout/Landscape';

interface VenuePhotoProps {
  venueId: string;
  url: string | null | undefined;
  crop: MarkCrop;
  style: StyleProp<ViewStyle>;
}

/** A photo, or the drawn landscape when there is none or it fails to load. */
export function VenuePhoto({ venueId, url, crop, style }: VenuePhotoProps) {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (!url || url === failedUrl) return <Landscape crop={crop} seed={venueId} style={style} />;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Image
        source={{ uri: url }}
        accessibilityLabel=""
        contentFit="cover"
        onError={() => setFailedUrl(url)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', backgroundColor: palette.greenPale } });
