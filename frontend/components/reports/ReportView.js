import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AlertStrip } from '../AlertStrip';
import { Button } from '../Button';
import { Card } from '../Card';
import { DateRange } from '../DateRange';
import { Empty, Loading } from '../Empty';
import { Figure } from '../Figure';
import { Column, Grid, Row } from '../Layout';
import { Table } from '../Table';
import { Text } from '../Text';

const PRESETS = ['today', 'week', 'weeks4', 'weeks12', 'month', 'lastMonth', 'year'];

/** Says how far the figures can be trusted, and shows `children` once there is an answer. */
export function ReportAnswer({ report, children }) {
  const { t } = useTranslation();
  if (report.problem) return <AlertStrip text={report.problem} />;
  if (!report.totals) {
    if (!report.offline) return <Loading />;
    return (
      <Empty icon="cloud-offline-outline" hint={t('This report needs a connection. It opens when one is back.')} />
    );
  }
  const caveats = [
    report.offline && t('These figures are from {{time}}. CSV needs a connection.', { time: report.answeredAt }),
    report.hasUnsent && t('Entries that still wait on this tablet are not counted here.'),
  ].filter(Boolean);
  return (
    <>
      {caveats.length > 0 && <AlertStrip tone="amber" text={caveats.join(' ')} />}
      {children}
    </>
  );
}

export function CsvButton({ report }) {
  const { t } = useTranslation();
  return (
    <Button
      kind="secondary"
      icon="download-outline"
      title={t('Export CSV')}
      disabled={report.offline}
      onPress={report.exportCsv}
    />
  );
}

/** A report of `useReportView`, for a scrolling `Screen`. `children` stand between its figures and its table. */
export function ReportView({ report, presets = PRESETS, children }) {
  const { t } = useTranslation();
  const { range, figures } = report;
  return (
    <Column>
      <DateRange value={range} onChange={report.setRange} today={report.today} presets={presets} />
      <ReportAnswer report={report}>
        <Grid min={figures.some(({ value }) => value.length > 12) ? 230 : 150}>
          {figures.map((figure) => (
            <Figure key={figure.label} {...figure} />
          ))}
        </Grid>
        {children}
        <Row>
          <Text variant="small" tone="muted" style={styles.note}>
            {report.note}
          </Text>
          <CsvButton report={report} />
          <Button kind="secondary" icon="print-outline" title={t('Export PDF')} onPress={report.exportPdf} />
        </Row>
        <Card flush>
          <Table
            key={range.from + range.to}
            columns={report.columns}
            rows={report.rows}
            totals={report.totalsRow}
            empty={report.empty}
          />
        </Card>
      </ReportAnswer>
    </Column>
  );
}

const styles = StyleSheet.create({ note: { flexGrow: 1, flexBasis: 300 } });
