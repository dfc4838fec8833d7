import { palette } from '@/theme/palette';
import { Pressable, StyleSheet, Text, View } from 'react-native';

interface PanelRowProps {
  title: string;
  options: { label: string; selected?: boolean; onPress(): unknown }[];
}

export function PanelRow({ title, options }: PanelRowProps) {
  return (
    <View style={styles.row}>
      <Text selectable style={styles.title}>
        {title}
      </Text>
      {options.map(({ label, selected, onPress }) => (
        <Pressable
          key={label}
          role="button"
          onPress={onPress}
          style={[styles.option, selected && styles.selected]}
        >
          <Text style={styles.label}>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 4,
  },
  title: { color: palette.white, fontSize: 15 },
  option: { backgroundColor: palette.white, borderRadius: 8, paddingHorizontal: 10, paddingVertical: 4 },
  selected: { backgroundColor: palette.gold },
  label: { color: palette.ink, fontSize: 15 },
});
