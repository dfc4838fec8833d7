// A member, or an empty seat, in a card of rows.
import { radius, space } from '@/theme/metrics';
import { palette, SKIES } from '@/theme/palette';
import { useTextFactor } from '@/theme/type';
import account from '@iconify-icons/mdi/account';
import accountOutline from '@iconify-icons/mdi/account-outline';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../controls/Icon';
import { Words } from '../controls/Words';
import { Row } from '../layout/Row';

// Beyond this, the name needs the whole width.
const LARGEST_TEXT_WITH_PICTURE = 1.5;

interface PersonRowProps {
  name: string;
  detail?: string;
  vacant?: boolean;
}

/** `children` stand opposite the name. */
export function PersonRow({ name, detail, vacant = false, children }: PropsWithChildren<PersonRowProps>) {
  const ground = { backgroundColor: SKIES[name.charCodeAt(0) % SKIES.length] };
  return (
    <View style={styles.row}>
      {useTextFactor() <= LARGEST_TEXT_WITH_PICTURE && (
        <View style={[styles.picture, vacant ? styles.vacant : ground]}>
          <Icon
            glyph={vacant ? accountOutline : account}
            color={vacant ? palette.outline : palette.green}
            size={28}
          />
        </View>
      )}
      <View style={styles.text}>
        <Row spread>
          <View style={styles.name}>
            <Words bold={!vacant} soft={vacant}>
              {name}
            </Words>
            {detail !== undefined && <Words soft>{detail}</Words>}
          </View>
          {children}
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, minHeight: 72, paddingVertical: space.s },
  picture: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  vacant: { borderWidth: 2, borderStyle: 'dashed', borderColor: palette.divider },
  text: { flex: 1 },
  name: { maxWidth: '100%' },
});
