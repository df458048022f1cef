import { Pressable, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { Icon, IconButton, Screen, Text } from '../../components';
import { useLocale, useSettings } from '../../hooks';
import { useSaveSettings } from '../../hooks/settings/useSaveSettings';
import { size, space, surfaces } from '../../styles/theme';

function movedTo(order, field, index) {
  const others = order.filter((other) => other !== field);
  return [...others.slice(0, index), field, ...others.slice(index)];
}

function FieldRow({ field, order, isDragged, onDrag, onReorder }) {
  const { t, number } = useLocale();
  const index = order.indexOf(field);
  const name = t(`settings.fields.${field}`);
  return (
    <View
      role="group"
      aria-label={name}
      aria-busy={isDragged}
      style={[styles.row, isDragged && surfaces.selected]}
    >
      <Pressable aria-hidden tabIndex={-1} onPressIn={onDrag} style={styles.handle}>
        <Icon name="reorder-three" size={size.iconLarge} />
      </Pressable>
      <Text variant="label" tone="accent">
        {number(index + 1)}
      </Text>
      <Text variant="strong" grow style={styles.name}>
        {name}
      </Text>
      <IconButton
        icon="arrow-up"
        label={t('settings.fieldOrder.up', { field: name })}
        disabled={index === 0}
        onPress={() => onReorder(movedTo(order, field, index - 1))}
      />
      <IconButton
        icon="arrow-down"
        label={t('settings.fieldOrder.down', { field: name })}
        disabled={index === order.length - 1}
        onPress={() => onReorder(movedTo(order, field, index + 1))}
      />
    </View>
  );
}

export function FieldOrderScreen() {
  const { t } = useLocale();
  const order = useSettings().fieldOrder;
  const { saveDevice } = useSaveSettings();
  const reorder = (fieldOrder) => saveDevice({ fieldOrder });
  return (
    <Screen
      title={t('settings.fieldOrder.title')}
      top={<Text variant="secondary">{t('settings.fieldOrder.hint')}</Text>}
      scroll={false}
    >
      <DraggableFlatList
        data={order}
        keyExtractor={(field) => field}
        onDragEnd={({ data }) => reorder(data)}
        containerStyle={styles.list}
        contentContainerStyle={styles.rows}
        renderItem={({ item, drag, isActive }) => (
          <FieldRow
            field={item}
            order={order}
            isDragged={isActive}
            onDrag={drag}
            onReorder={reorder}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // The list moves rows by their own height, so the space between them is their margin.
  rows: { ...surfaces.content, gap: space.none, maxWidth: size.form },
  row: {
    ...surfaces.card,
    alignItems: 'center',
    flexDirection: 'row',
    marginBottom: space.sm,
    padding: space.xs,
  },
  handle: {
    alignItems: 'center',
    height: size.button,
    justifyContent: 'center',
    width: size.button,
  },
  name: { marginHorizontal: space.md },
});
