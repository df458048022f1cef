import { FlatList } from 'react-native';
import { surfaces } from '../styles/theme';
import { Stack } from './Layout';
import { PullToRefresh } from './PullToRefresh';

/** A long list, drawn as it scrolls. It is the child of a Screen with `scroll={false}`. */
export function List({ header, empty, onRefresh, ...props }) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={surfaces.content}
      ListHeaderComponent={header ? <Stack>{header}</Stack> : null}
      ListEmptyComponent={empty || null}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      {...props}
    />
  );
}
