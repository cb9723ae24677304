import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../valueobjects/index.js';
import { weekLabel } from '../../utils/ranges';
import { AlertStrip } from '../AlertStrip';
import { Card } from '../Card';
import { Chart } from '../Chart';
import { DateRange } from '../DateRange';
import { Figure } from '../Figure';
import { Column, Grid } from '../Layout';

function areaNote({ block, area }, t) {
  if (!block?.area_m2) return t('The block has no area yet');
  const own = { area: formatNumber(area) };
  return area < block.area_m2
    ? t('Over {{area}} m², its share of the block by plants', own)
    : t('Over {{area}} m²', own);
}

/** The figures and chart of `usePlantingYield`. */
export function YieldCard({ performance }) {
  const { t } = useTranslation();
  const { forecast, harvested, weeks, complete, loading } = performance;
  const seriesOf = (key, label) => ({ label, values: weeks.map((week) => week[key]) });
  return (
    <Column>
      <Grid>
        <Figure label={t('Forecast')} value={forecast} note={forecast ? t('stems/week') : t('None in this stage')} />
        <Figure label={t('Harvested')} value={harvested} note={t('stems in this period')} />
        <Figure label={t('Stems per m²')} value={performance.perSquareMetre} note={areaNote(performance, t)} />
      </Grid>
      <Card title={t('Forecast against actual')}>
        <DateRange
          value={performance.range}
          onChange={performance.setRange}
          today={performance.today}
          presets={['weeks4', 'weeks12', 'year']}
        />
        {!complete && !loading && (
          <AlertStrip tone="amber" text={t('Earlier harvests need a connection, so only the forecast is drawn.')} />
        )}
        <Chart
          kind="bar"
          label={t('Forecast against actual')}
          labels={weeks.map(({ week }) => weekLabel(week, weeks.length))}
          series={[seriesOf('forecast', t('Forecast')), ...(complete ? [seriesOf('harvested', t('Harvested'))] : [])]}
          height={220}
          empty={t('It was not in the ground in this period.')}
        />
      </Card>
    </Column>
  );
}
