import { memo, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../valueobjects/index.js';
import { failureText } from '../../utils/feedback';
import { IconButton } from '../Button';
import { Check } from '../forms/Check';
import { Row } from '../Layout';
import { Chips } from '../Tabs';
import { Text } from '../Text';
import { space, surface, useLayout } from '../theme';
import { afterKey, Keypad, KEYPAD_HEIGHT } from './Keypad';
import { Tiles } from './Tiles';

const FOUR_REASONS_ABREAST = 1240;

/**
 * The digits typed so far. `take` hands them over once, so that a double tap on a tile saves one line. They stay on
 * show until the line is `saved`, so that the tap is drawn once.
 */
function useDigits(onKeyed) {
  const typed = useRef('');
  const [digits, show] = useState('');
  const set = useCallback((next) => show((typed.current = next)), []);
  const onKey = useCallback(
    (key) => {
      set(afterKey(typed.current, key));
      onKeyed(null);
    },
    [set, onKeyed],
  );
  const take = useCallback(() => {
    const taken = typed.current;
    typed.current = '';
    return { number: Number(taken), saved: () => show(typed.current), giveBack: () => set(typed.current || taken) };
  }, [set]);
  return { digits, onKey, take };
}

function Display({ variety, number, bunchSize, problem, hint }) {
  const { t } = useTranslation();
  const stems = t('{{stems}} stems', { stems: formatNumber(number * (bunchSize ?? 1)) });
  return (
    <View testID="pad-display" aria-live="polite" style={styles.display}>
      <View style={styles.words}>
        <Text variant="title" tone={variety ? 'main' : 'amber'} numberOfLines={1}>
          {variety?.label ?? t('Choose a variety')}
        </Text>
        {problem || !number ? (
          <Text
            role={problem ? 'alert' : undefined}
            variant={problem ? 'label' : 'small'}
            tone={problem ? 'red' : 'muted'}
          >
            {problem ?? hint}
          </Text>
        ) : null}
      </View>
      {number > 0 && (
        <View style={styles.sum}>
          {bunchSize && <Text tone="muted">{`${formatNumber(number)} × ${bunchSize} =`}</Text>}
          <Text variant="figure">{stems}</Text>
        </View>
      )}
    </View>
  );
}

const CountOptions = memo(function CountOptions({ bunchSize, loose, setLoose, onBunchSize, offColour, setOffColour }) {
  const { t } = useTranslation();
  return (
    <Row gap={space.sm}>
      <Chips
        wrap
        label={t('Count in')}
        value={loose}
        onChange={setLoose}
        options={[
          { value: false, label: t('Bunches of {{size}}', { size: bunchSize }) },
          { value: true, label: t('Loose stems') },
        ]}
      />
      <IconButton icon="create-outline" label={t('Change bunch size')} onPress={onBunchSize} />
      <View style={styles.colour}>
        <Check label={t('Off colour')} value={offColour} onChange={setOffColour} />
      </View>
    </Row>
  );
});

/**
 * One line in at most four taps: the variety if it changes, the number, and the tile that saves it.
 * @param {{ rejects: boolean, stems?: object, onAdd: (row: object) => Promise<unknown> }} props `stems` are the chosen
 *   variety's, by tile
 */
export function EntryPad({ rejects, variety, options, stems, bunchSize, loose, setLoose, onBunchSize, onAdd, style }) {
  const { t } = useTranslation();
  const { phone, width } = useLayout();
  const [problem, setProblem] = useState(null);
  const { digits, onKey, take } = useDigits(setProblem);
  const [offColour, setOffColour] = useState(false);
  const size = rejects || loose ? null : bunchSize;
  const varietyId = variety?.value;

  const save = useCallback(
    async (tileId) => {
      if (!varietyId) return setProblem(t('Choose the variety first.'));
      const { number, saved, giveBack } = take();
      if (!number) return setProblem(t('Type the number first.'));
      const line = rejects ? { reason_id: tileId } : { grade_id: tileId, bunch_size: size, colour_ok: !offColour };
      setProblem(null);
      setOffColour(false);
      return onAdd({ variety_id: varietyId, stems: number * (size ?? 1), ...line }).then(saved, (error) => {
        giveBack();
        setOffColour(offColour);
        setProblem(failureText(error));
      });
    },
    [t, take, onAdd, varietyId, rejects, size, offColour],
  );

  const many = rejects || options.length > 8;
  const stacked = phone && many;
  const hint = rejects
    ? t('Type the stems, then tap the reason.')
    : loose
      ? t('Type the stems, then tap the length.')
      : t('Type the bunches, then tap the length.');
  return (
    <View style={[styles.pad, style]}>
      <Display variety={variety} number={Number(digits)} bunchSize={size} problem={problem} hint={hint} />
      {!rejects && <CountOptions {...{ bunchSize, loose, setLoose, onBunchSize, offColour, setOffColour }} />}
      <View style={stacked ? styles.stacked : [styles.beside, phone ? styles.tight : styles.rest]}>
        <Keypad onKey={onKey} style={!stacked && styles.fill} />
        <Tiles
          options={options}
          stems={stems}
          columns={rejects && width >= FOUR_REASONS_ABREAST ? 4 : many ? 3 : 2}
          tone={rejects ? 'red' : 'main'}
          large={!rejects}
          onPress={save}
          style={!stacked && (phone ? styles.fill : styles.tiles)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: space.sm },
  display: {
    ...surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 72,
    paddingHorizontal: space.lg,
  },
  words: { flex: 1 },
  sum: { alignItems: 'flex-end' },
  colour: { marginLeft: 'auto' },
  tight: { gap: space.sm },
  beside: { flexDirection: 'row', gap: space.lg },
  stacked: { gap: space.sm },
  fill: { flex: 1 },
  rest: { flexGrow: 1, height: KEYPAD_HEIGHT },
  tiles: { flex: 1.3 },
});
