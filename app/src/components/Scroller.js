import { useMemo, useRef } from 'react';
import { Platform, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { ScrollContext } from '../providers/contexts';
import { size, space, surfaces } from '../styles/theme';
import { PullToRefresh } from './PullToRefresh';

/** When the keyboard takes a scroll view's room, only iOS leaves the field in use out of sight. */
function useFieldInView(scroller, content) {
  const offset = useRef(0);

  function onLayout({ nativeEvent: { layout } }) {
    const field = TextInput.State.currentlyFocusedInput();
    field?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = top + height + space.xl - layout.height;
      if (y > offset.current) scroller.current.scrollTo({ y });
    });
  }

  function onScroll({ nativeEvent }) {
    offset.current = nativeEvent.contentOffset.y;
  }

  return Platform.OS === 'ios' && { onLayout, onScroll };
}

/** A screen's content, which its fields can scroll. */
export function Scroller({ onRefresh, style, children }) {
  const scroller = useRef();
  const content = useRef();
  const fieldInView = useFieldInView(scroller, content);
  const scrolling = useMemo(
    () => ({
      topOf: (view) =>
        new Promise((resolve) => view.measureLayout(content.current, (_left, top) => resolve(top))),
      scrollTo: (top) => scroller.current?.scrollTo({ y: Math.max(0, top - size.header) }),
    }),
    [],
  );
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      {...fieldInView}
    >
      <View ref={content} collapsable={false} style={[surfaces.content, style]}>
        <ScrollContext value={scrolling}>{children}</ScrollContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
