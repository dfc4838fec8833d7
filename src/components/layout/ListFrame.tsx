// The frame of a virtualised list, with its loading, empty, error and offline states.
import { useWording } from '@/i18n/useWording';
import type { Loadable } from '@/utils/loadable';
import type { PropsWithChildren, ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { Button } from '../controls/Button';
import { Problem } from '../controls/Problem';
import { Column } from './Column';
import { Frame, FrameHead, FrameTail, scrollingPart, type FrameProps } from './Frame';
import { Loaded } from './Loaded';
import { Vacant, type VacantProps } from './Vacant';

interface ListFrameProps<Item> extends FrameProps, Pick<FlatListProps<Item>, 'onViewableItemsChanged'> {
  items: Loadable<Item[]> & { more?: { load(): void; busy: boolean } };
  renderItem(item: Item, index: number): ReactElement;
  empty: VacantProps;
}

/** `children` stand above the items. */
export function ListFrame<Item extends { id: string }>({
  items,
  renderItem,
  empty,
  onViewableItemsChanged,
  children,
  ...frame
}: PropsWithChildren<ListFrameProps<Item>>) {
  const { t } = useWording();
  const { data, error, more } = items;
  return (
    <Frame {...frame}>
      <FlatList
        data={data}
        renderItem={({ item, index }) => renderItem(item, index)}
        onViewableItemsChanged={onViewableItemsChanged}
        windowSize={7}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={scrollingPart}
        ListHeaderComponent={
          <Column gap="m">
            <FrameHead {...frame} />
            {children}
          </Column>
        }
        ListEmptyComponent={<Loaded from={items}>{() => <Vacant {...empty} />}</Loaded>}
        ListFooterComponent={
          <Column gap="m">
            {data && <Problem error={error} />}
            {more && (
              <Button label={t('general.showMore')} onPress={more.load} busy={more.busy} needsServer />
            )}
            <FrameTail {...frame} />
          </Column>
        }
      />
    </Frame>
  );
}
