import { useTranslation } from 'react-i18next';
import { Button, Dialog, Grid, RefusalStrip, Text } from '..';
import { formatNumber, sumStems } from '../../../valueobjects/index.js';
import { linesWithin } from '../../utils/orders';

/** A refused allocation: every shortfall, and the offer to cut the order down to what there is. `onInsist` is for offline. */
export function ShortageDialog({ order, refusal, nameOf, onTake, onInsist, onClose }) {
  const { t } = useTranslation();
  const lines = linesWithin(order.lines, refusal.shortfalls);
  const offered = lines.length > 0;
  const actions = (
    <Grid min={200}>
      <Button kind="secondary" title={t('Leave it requested')} onPress={onClose} />
      {offered && <Button kind="green" title={t('Take what there is')} onPress={() => onTake(lines)} />}
    </Grid>
  );
  return (
    <Dialog title={t('Not enough stock')} tone="red" width={680} onClose={onClose} actions={actions}>
      <RefusalStrip refusal={refusal} nameOf={nameOf} />
      <Text>
        {offered
          ? t(
              'Taking what there is confirms the order for {{stems}} of its {{all}} stems. A line with nothing available is dropped.',
              {
                stems: formatNumber(sumStems(lines)),
                all: formatNumber(sumStems(order.lines)),
              },
            )
          : t('None of these stems are available. Confirm it once more are graded, or edit the order.')}
      </Text>
      {onInsist && (
        <>
          <Text>{t('Without a connection, the stock on this tablet may be out of date.')}</Text>
          <Button kind="secondary" title={t('The stems are there: let the server check')} onPress={onInsist} />
        </>
      )}
    </Dialog>
  );
}
