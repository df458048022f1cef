import { RefreshControl } from 'react-native';
import { useAction } from '../hooks/useAction';
import { colors } from '../styles/theme';

/** Spins until `onRefresh` settles. Android's scroll view hands its content in as children. */
export function PullToRefresh({ onRefresh, ...props }) {
  const refresh = useAction(() => onRefresh());
  return (
    <RefreshControl
      refreshing={refresh.busy}
      onRefresh={refresh.run}
      colors={[colors.accent]}
      tintColor={colors.accent}
      {...props}
    />
  );
}
