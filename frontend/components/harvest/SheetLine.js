import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay, formatNumber, isYielding, sumStems } from '../../../valueobjects/index.js';
import { Input } from '../Input';
import { Row } from '../Layout';
import { IntervalTags } from '../spraying/IntervalTags';
import { PendingMark, StatusTag, Tag } from '../Tag';
import { Text } from '../Text';
import { colors, space } from '../theme';

/** One planting and its box. Only the line that is typed on renders again, since every prop keeps its identity. */
export const SheetLine = memo(function SheetLine(props) {
  const { planting, text, recorded, intervals, error, doubt, startsBlock, phone, disabled } = props;
  const { onType, onLeave, onNext, onBox } = props;
  const { t } = useTranslation();
  const { id, block, variety, plants, planted_on, stage } = planting;
  return (
    <View testID="sheet-line" style={[styles.line, startsBlock && styles.startsBlock]}>
      <View style={styles.cells}>
        {!phone && (
          <Text variant={startsBlock ? 'heading' : 'body'} tone={startsBlock ? 'main' : 'muted'} style={styles.block}>
            {block}
          </Text>
        )}
        <View style={styles.words}>
          <Text variant="heading">{phone ? `${block} · ${variety}` : variety}</Text>
          <Row gap={space.xs}>
            {recorded ? (
              <Tag
                tone="green"
                icon="checkmark"
                label={t('{{stems}} recorded', { stems: formatNumber(sumStems(recorded)) })}
              />
            ) : (
              <Text variant="small" tone="muted">
                {t('{{plants}} plants, {{day}}', { plants: formatNumber(plants), day: formatDay(planted_on) })}
              </Text>
            )}
            {recorded?.some(({ pending }) => pending) && <PendingMark />}
            {!isYielding(stage) && <StatusTag status={stage} />}
            <IntervalTags
              {...intervals}
              noEntryUntil={startsBlock ? intervals.noEntryUntil : null}
              sprayDue={startsBlock && intervals.sprayDue <= intervals.today ? intervals.sprayDue : null}
            />
          </Row>
        </View>
        <Input
          ref={(box) => onBox(id, box)}
          label={t('Stems, {{planting}}', { planting: `${block} · ${variety}` })}
          placeholder={t('Stems')}
          value={text}
          error={error}
          disabled={disabled}
          align="right"
          inputMode="numeric"
          enterKeyHint="next"
          submitBehavior="submit"
          autoComplete="off"
          selectTextOnFocus
          onChangeText={(typed) => onType(id, typed)}
          onBlur={() => onLeave(id)}
          onSubmitEditing={() => onNext(id)}
          style={{ width: phone ? 104 : 150 }}
        />
      </View>
      {(error || doubt) && (
        <Text role={error ? 'alert' : 'status'} variant="label" tone={error ? 'red' : 'amber'} align="right">
          {error ?? t(doubt)}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: 6 },
  startsBlock: { borderTopWidth: 1, borderTopColor: colors.line },
  cells: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  block: { width: '22%' },
  words: { flex: 1, gap: 2 },
});
