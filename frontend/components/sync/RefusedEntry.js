import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column, Grid } from '../Layout';
import { RefusalStrip } from '../RefusalStrip';
import { Text } from '../Text';

const FIRST_LINES = 3;

/** A refused entry, or a group of them, with its reason. Children are the buttons that deal with it. */
export function RefusedEntry({ title, lines, note, refusal, changes = [], nameOf, onDiscard, children }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(false);
  const showAll = opened || lines.length <= FIRST_LINES + 1;
  return (
    <Card>
      <Column testID="refused">
        <Column gap={2}>
          <Text variant="heading">{title}</Text>
          {(showAll ? lines : lines.slice(0, FIRST_LINES)).map((line, index) => (
            <Text key={index}>{line}</Text>
          ))}
          {!showAll && (
            <Button
              kind="quiet"
              title={t('Show all {{number}}', { number: lines.length })}
              onPress={() => setOpened(true)}
              style={{ alignSelf: 'flex-start' }}
            />
          )}
          <Text variant="small" tone="muted">
            {note}
          </Text>
        </Column>
        <RefusalStrip refusal={refusal} nameOf={nameOf} />
        {changes.map(({ id, field, yours, theirs }) => (
          <Grid key={id} min={200}>
            <Version label={t('{{field}}: yours', { field })} value={yours} />
            <Version label={t('{{field}}: stored now', { field })} value={theirs} />
          </Grid>
        ))}
        <Grid min={150}>
          {children}
          <Button kind="danger" icon="trash-outline" title={t('Discard')} onPress={onDiscard} />
        </Grid>
      </Column>
    </Card>
  );
}

function Version({ label, value }) {
  return (
    <Column gap={2}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="strong">{value}</Text>
    </Column>
  );
}
