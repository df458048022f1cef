import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../hooks/useLocale';
import { colors, size, space } from '../styles/theme';
import { IconButton } from './Button';
import { Stack } from './Layout';
import { Text } from './Text';

export function Header({ title, subtitle, actions, noBack }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState(({ routes }) => routes[0].key === key);
  const hasBack = !isFirst && !noBack;
  return (
    <View style={[styles.header, hasBack && styles.withBack]}>
      {hasBack && (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <Stack gap="none" grow>
        <Text role="heading" variant={subtitle || hasBack ? 'figure' : 'title'} numberOfLines={1}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    borderBottomColor: colors.hairline,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: space.xs,
    minHeight: size.header,
    paddingEnd: space.md,
    paddingStart: space.gutter,
    paddingVertical: space.xs,
  },
  withBack: { paddingStart: space.sm },
});
