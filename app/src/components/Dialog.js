import { use, useEffect, useId } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../hooks/useLocale';
import { OnTopContext, PromptContext, ScrollContext } from '../providers/contexts';
import { colors, radius, shadows, size, space } from '../styles/theme';
import { Button } from './Button';
import { Direction } from './Direction';
import { IconDisc } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

function buttonsOf(actions, close) {
  if (actions.length === 0) return [close];
  if (actions.length === 1) return [{ ...close, kind: 'secondary' }, ...actions];
  // After several choices, the way out must not look like one more.
  return [...actions, { ...close, kind: 'quiet' }];
}

function DialogWindow({ title, message, icon, tone, actions = [], ...props }) {
  const { closeLabel, onClose, outlet, children } = props;
  const { t } = useLocale();
  const { top, bottom } = useSafeAreaInsets();
  const close = {
    label: closeLabel ?? t(actions.length > 0 ? 'common.cancel' : 'common.close'),
    onPress: onClose,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Direction>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
            <View style={[styles.dialog, { marginTop: top, marginBottom: bottom }]}>
              <IconDisc name={icon} tone={tone} />
              <Text role="heading" aria-level={2} variant="section" align="center">
                {title}
              </Text>
              {Boolean(message) && (
                <Text color={colors.muted} align="center">
                  {message}
                </Text>
              )}
              <ScrollContext value={undefined}>{children}</ScrollContext>
              <Stack gap="sm" style={styles.buttons}>
                {buttonsOf(actions, close).map((action) => (
                  <Button key={action.label} {...action} />
                ))}
              </Stack>
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </Direction>
      {outlet}
    </Modal>
  );
}

/**
 * Draws the prompts of `useDialog`. The newest outlet gets them,
 * because iOS shows a second modal only from inside the first.
 */
export function PromptOutlet() {
  const id = useId();
  const { prompt, outletId, addOutlet } = use(PromptContext);
  useEffect(() => addOutlet(id), [addOutlet, id]);
  return prompt && outletId === id && <DialogWindow {...prompt} />;
}

/** Shown for as long as it is rendered and its screen is on top. */
export function Dialog(props) {
  return use(OnTopContext) && <DialogWindow {...props} outlet={<PromptOutlet />} />;
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim, flex: 1 },
  centre: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', padding: space.gutter },
  dialog: {
    ...shadows.floating,
    backgroundColor: colors.card,
    borderRadius: radius.dialog,
    gap: space.md,
    maxWidth: size.dialog,
    padding: space.xl,
    width: '100%',
  },
  buttons: { marginTop: space.xs },
});
