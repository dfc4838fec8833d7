import { radius } from '@/theme/metrics';
import { tones, type Tone } from '@/theme/palette';
import { StyleSheet, View } from 'react-native';
import { Words } from './Words';

/** A state in a word and a colour. Inside a column, wrap it in a `Row` so that it does not stretch. */
export function Tag({ tone = 'highlight', children }: { tone?: Tone; children: string }) {
  return (
    <View style={[styles.tag, { backgroundColor: tones[tone].ground }]}>
      <Words bold color={tones[tone].text}>
        {children}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { borderRadius: radius.tag, paddingHorizontal: 10, paddingVertical: 2, maxWidth: '100%' },
});
