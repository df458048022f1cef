import { Fragment, useMemo, useRef } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useIsWide } from '../hooks/useIsWide';
import { ContentWidthContext, ScrollContext } from '../providers/contexts';
import { colors, size, space, surfaces } from '../styles/theme';
import { Header } from './Header';
import { Inline } from './Layout';
import { PullToRefresh } from './PullToRefresh';

function Scroller({ onRefresh, style, children }) {
  const scroller = useRef();
  const content = useRef();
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
    >
      <View ref={content} collapsable={false} style={[surfaces.content, style]}>
        <ScrollContext value={scrolling}>{children}</ScrollContext>
      </View>
    </ScrollView>
  );
}

function Footer({ children }) {
  return (
    <View style={styles.footer}>
      <Inline equal gap="md" style={styles.footerButtons}>
        {children.type === Fragment ? children.props.children : children}
      </Inline>
    </View>
  );
}

function SidePanel({ bar, children }) {
  return (
    <ContentWidthContext value={size.panel}>
      <View style={styles.panel}>
        <Scroller>{children}</Scroller>
        {bar}
      </View>
    </ContentWidthContext>
  );
}

/**
 * The frame of every screen. On a phone `panel` ends the content and `bar` floats below it.
 * On a tablet the two stand beside the content.
 */
export function Screen({ top, bar, panel, footer, children, ...props }) {
  const { scroll = true, dense, narrow, onRefresh, ...header } = props;
  const { width } = useWindowDimensions();
  const hasSidePanel = useIsWide() && Boolean(bar || panel);
  const look = [dense && styles.dense, narrow && styles.narrow];
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView edges={['top', 'left', 'right']}>
        <Header {...header} />
      </SafeAreaView>
      <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.body}>
        <ContentWidthContext value={hasSidePanel ? width - size.panel : width}>
          <View style={styles.main}>
            {top && <View style={styles.top}>{top}</View>}
            {scroll ? (
              <Scroller onRefresh={onRefresh} style={look}>
                {children}
                {!hasSidePanel && panel}
              </Scroller>
            ) : (
              <View style={styles.main}>{children}</View>
            )}
            {!hasSidePanel && bar && <View style={styles.afloat}>{bar}</View>}
            {footer && <Footer>{footer}</Footer>}
          </View>
        </ContentWidthContext>
        {hasSidePanel && <SidePanel bar={bar}>{panel}</SidePanel>}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const strip = {
  backgroundColor: colors.card,
  borderColor: colors.hairline,
  paddingHorizontal: space.gutter,
};

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.card, flex: 1 },
  body: { backgroundColor: colors.page, flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  grow: { flexGrow: 1 },
  dense: { gap: space.sm, paddingTop: space.md },
  afloat: { marginTop: -space.md },
  narrow: { gap: space.lg, maxWidth: size.form },
  top: { ...strip, borderBottomWidth: 1, gap: space.xs, paddingVertical: space.sm },
  footer: { ...strip, borderTopWidth: 1, paddingVertical: space.md },
  footerButtons: { alignSelf: 'center', maxWidth: size.form - 2 * space.gutter, width: '100%' },
  panel: { ...strip, borderStartWidth: 1, paddingHorizontal: space.none, width: size.panel },
});
