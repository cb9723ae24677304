import { useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { Empty } from '../Empty';
import { LIST_WINDOW, listSurface, useLayout } from '../theme';
import { SheetLine } from './SheetLine';

/** The column that is typed down. Its `ref` has `focusFirst()`. */
export function Sheet({ ref, lines, disabled, onType, onLeave }) {
  const { t } = useTranslation();
  const { phone } = useLayout();
  const boxes = useRef(new Map());
  const order = useRef([]);
  useEffect(() => {
    order.current = lines.map(({ planting }) => planting.id);
  });

  const onBox = useCallback((id, box) => void boxes.current.set(id, box), []);
  const focusAfter = useCallback((id) => {
    const next = boxes.current.get(order.current[order.current.indexOf(id) + 1]);
    if (next) next.focus();
    else Keyboard.dismiss();
  }, []);
  useImperativeHandle(ref, () => ({ focusFirst: () => focusAfter(null) }));

  return (
    <FlatList
      style={listSurface}
      contentContainerStyle={styles.grow}
      keyboardShouldPersistTaps="handled"
      // A box that Android has clipped away cannot take the focus.
      removeClippedSubviews={false}
      initialNumToRender={14}
      data={lines}
      windowSize={LIST_WINDOW}
      keyExtractor={({ planting }) => planting.id}
      renderItem={({ item, index }) => (
        <SheetLine
          {...item}
          {...{ phone, disabled, onType, onLeave, onBox }}
          startsBlock={lines[index - 1]?.block !== item.block}
          onNext={focusAfter}
        />
      )}
      ListEmptyComponent={<Empty icon="search" hint={t('Nothing matches. Try fewer letters.')} />}
    />
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
