import { Fragment } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../hooks/useIsWide';
import { ContentWidthContext, TextScaleContext } from '../providers/contexts';
import { colors, size, space, textScale } from '../styles/theme';
import { Header } from './Header';
import { Inline } from './Layout';
import { Scroller } from './Scroller';

/** A part that does not scroll, and so may not grow with the text as the content does. */
function Fixed({ style, children }) {
  return (
    <View style={style}>
      <TextScaleContext value={textScale.frame}>{children}</TextScaleContext>
    </View>
  );
}

function Footer({ children }) {
  return (
    <Fixed style={styles.footer}>
      <Inline equal gap="md" style={styles.footerButtons}>
        {children.type === Fragment ? children.props.children : children}
      </Inline>
    </Fixed>
  );
}

function SidePanel({ bar, children }) {
  return (
    <ContentWidthContext value={size.panel}>
      <View style={styles.panel}>
        <Scroller>{children}</Scroller>
        <Fixed>{bar}</Fixed>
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
  const insets = useSafeAreaInsets();
  // The same on both sides, since right-to-left swaps them but a notch stays where it is.
  const sides = { paddingHorizontal: Math.max(insets.left, insets.right) };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <Fixed style={[sides, { paddingTop: insets.top }]}>
        <Header {...header} />
      </Fixed>
      <View style={[styles.body, sides, { paddingBottom: insets.bottom }]}>
        <ContentWidthContext value={hasSidePanel ? width - size.panel : width}>
          <View style={styles.main}>
            {top && <Fixed style={styles.top}>{top}</Fixed>}
            {scroll ? (
              <Scroller onRefresh={onRefresh} style={look}>
                {children}
                {!hasSidePanel && panel}
              </Scroller>
            ) : (
              <View style={styles.main}>{children}</View>
            )}
            {!hasSidePanel && bar && <Fixed style={styles.afloat}>{bar}</Fixed>}
            {footer && <Footer>{footer}</Footer>}
          </View>
        </ContentWidthContext>
        {hasSidePanel && <SidePanel bar={bar}>{panel}</SidePanel>}
      </View>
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
  dense: { gap: space.sm, paddingTop: space.md },
  afloat: { marginTop: -space.md },
  narrow: { gap: space.lg, maxWidth: size.form },
  top: { ...strip, borderBottomWidth: 1, gap: space.xs, paddingVertical: space.sm },
  footer: { ...strip, borderTopWidth: 1, paddingVertical: space.md },
  footerButtons: { alignSelf: 'center', maxWidth: size.form - 2 * space.gutter, width: '100%' },
  panel: { ...strip, borderStartWidth: 1, paddingHorizontal: space.none, width: size.panel },
});
