import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { Dropdown } from 'react-native-paper-dropdown';
import { search } from '../../utils/search';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Empty } from '../Empty';
import { Icon } from '../Icon';
import { SearchBox } from '../Input';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { colors, radius, space, useLayout } from '../theme';
import { ValueBox } from './ValueBox';

/** A longer list than this opens with a search box. */
const SHORT_LIST = 8;

function Option({ label, note, chosen, multiple, onPress }) {
  return (
    <Tap
      role={multiple ? 'checkbox' : 'radio'}
      testID="option"
      label={label}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.option, chosen && styles.chosen]}
    >
      {multiple && <Icon name={chosen ? 'checkbox' : 'square-outline'} size={26} />}
      <Text variant={chosen ? 'strong' : 'body'} style={styles.fill}>
        {label}
      </Text>
      {note ? <Text tone="muted">{note}</Text> : null}
      {chosen && !multiple && <Icon name="checkmark" />}
    </Tap>
  );
}

function SearchDialog({ title, options, chosen, multiple, empty, onChange, onClose }) {
  const { t } = useTranslation();
  const { height } = useLayout();
  const [query, setQuery] = useState('');
  const found = search(options, query, ({ label, note }) => [label, note].join(' '));

  function pick(value) {
    if (multiple) return onChange(chosen.includes(value) ? chosen.filter((one) => one !== value) : [...chosen, value]);
    onChange(value);
    onClose();
  }
  const close = (
    <Button kind={multiple ? 'main' : 'secondary'} title={multiple ? t('Done') : t('Cancel')} onPress={onClose} />
  );
  return (
    <Dialog title={title} scroll={false} onClose={onClose} actions={close}>
      {options.length > SHORT_LIST && <SearchBox value={query} onChange={setQuery} />}
      <FlatList
        // The height follows the whole list, so that the dialog does not jump while it is searched.
        style={{ height: Math.min(height / 2, Math.max(options.length * 52, 180)) }}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={15}
        data={found}
        extraData={chosen}
        keyExtractor={({ value }) => value}
        renderItem={({ item }) => (
          <Option {...item} multiple={multiple} chosen={chosen.includes(item.value)} onPress={() => pick(item.value)} />
        )}
        ListEmptyComponent={
          <Empty
            hint={
              query ? t('Nothing matches. Try fewer letters.') : (empty ?? t('There is nothing to choose from yet.'))
            }
          />
        }
      />
    </Dialog>
  );
}

// Paper's Menu moves the focus into its anchor whenever it hides, and it also hides when it mounts. An anchor with
// nothing to focus keeps it from stealing keystrokes, so the menu hangs from a bare line under our own button.
const Anchor = ({ onLayout }) => <View onLayout={onLayout} style={styles.anchor} />;

function MenuOption({ option, value, onSelect, toggleMenu }) {
  function pick() {
    onSelect(option.value);
    toggleMenu();
  }
  return <Option {...option} chosen={option.value === value} onPress={pick} />;
}

/**
 * Picks one of `options` (`{ value, label, note? }`, values being text), or with `multiple` an array of them.
 * `none` labels a first option whose value is `''`. `empty` says what to do when there are no options.
 */
export function Picker({ label, options, value, onChange, multiple, none, empty, error, disabled }) {
  const { t } = useTranslation();
  const menu = useRef(null);
  const [searching, setSearching] = useState(false);
  const offered = none && !multiple ? [{ value: '', label: none }, ...options] : options;
  const chosen = multiple ? value : [value ?? ''];
  const text = offered
    .filter((option) => chosen.includes(option.value))
    .map((option) => option.label)
    .join(', ');
  const short = !multiple && options.length > 0 && options.length <= SHORT_LIST;

  function open() {
    Keyboard.dismiss();
    if (short) menu.current.focus();
    else setSearching(true);
  }
  return (
    <View style={short && styles.hung}>
      <Tap
        role="combobox"
        label={label}
        aria-expanded={searching}
        accessibilityHint={text}
        disabled={disabled}
        onPress={open}
      >
        <ValueBox
          text={text}
          placeholder={disabled ? '–' : t('Choose')}
          icon="chevron-down"
          error={error}
          disabled={disabled}
        />
      </Tap>
      {short && (
        <Dropdown
          ref={menu}
          options={offered}
          value={chosen[0]}
          onSelect={onChange}
          hideMenuHeader
          maxMenuHeight={52 * (SHORT_LIST + 1)}
          menuContentStyle={styles.menu}
          Touchable={Anchor}
          CustomDropdownItem={MenuOption}
        />
      )}
      {searching && (
        <SearchDialog
          title={label}
          options={offered}
          {...{ chosen, multiple, empty, onChange }}
          onClose={() => setSearching(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The menu waits for an anchor that has a size.
  anchor: { height: 1 },
  hung: { marginBottom: -1 },
  menu: { borderRadius: radius, overflow: 'hidden' },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  chosen: { backgroundColor: colors.primarySoft },
});
