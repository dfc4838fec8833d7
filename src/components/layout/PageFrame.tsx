// The frame of a detail page or a form.
import type { PropsWithChildren, Ref } from 'react';
import { ScrollView } from 'react-native';
import { Frame, FrameHead, FrameTail, scrollingPart, type FrameProps } from './Frame';

export function PageFrame({
  children,
  scrollRef,
  ...frame
}: PropsWithChildren<FrameProps & { scrollRef?: Ref<ScrollView> }>) {
  return (
    <Frame {...frame}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={scrollingPart}
      >
        <FrameHead {...frame} />
        {children}
        <FrameTail {...frame} />
      </ScrollView>
    </Frame>
  );
}
