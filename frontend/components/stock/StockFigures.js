import { useTranslation } from 'react-i18next';
import { AlertStrip, Figure, Grid } from '..';
import { stemsText } from '../../utils/stock';

/** The figures of one cell, or the totals of several. */
export function StockFigures({ figures: { on_hand, allocated, available, short, requested } }) {
  const { t } = useTranslation();
  return (
    <Grid>
      <Figure label={t('On hand')} value={on_hand} tone={on_hand < 0 ? 'red' : 'main'} />
      <Figure label={t('Allocated')} value={allocated} />
      <Figure label={t('Available')} value={available} tone="green" />
      <Figure label={t('Short')} value={short} tone={short ? 'red' : 'muted'} />
      <Figure label={t('Requested, 7 days')} value={requested} />
    </Grid>
  );
}

export function UnclosedStrip({ stems, onPress }) {
  const { t } = useTranslation();
  if (!stems) return null;
  const text = t('Not in stock until grading closes its session: {{stems}}.', { stems: stemsText(stems) });
  return <AlertStrip tone="main" text={text} onPress={onPress} />;
}
