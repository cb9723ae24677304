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
import { space } from '../theme';

const PRESETS = ['today', 'week', 'weeks4', 'weeks12', 'month', 'lastMonth', 'year'];

/** Says when a report's figures are old, or leave out what this tablet has not sent. `offlineNote` follows their time. */
export function ReportCaveats({ report, offlineNote }) {
  const { t } = useTranslation();
  const caveats = [
    ...(report.offline ? [t('These figures are from {{time}}.', { time: report.answeredAt }), offlineNote] : []),
    report.hasUnsent && t('Entries that still wait on this tablet are not counted here.'),
  ].filter(Boolean);
  return caveats.length > 0 && <AlertStrip tone="amber" text={caveats.join(' ')} />;
}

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
  return (
    <>
      <ReportCaveats report={report} offlineNote={t('CSV needs a connection.')} />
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
  const tile = figures.some(({ value }) => value.length > 12) ? 230 : 140;
  return (
    <Column>
      <DateRange value={range} onChange={report.setRange} today={report.today} presets={presets} />
      <ReportAnswer report={report}>
        <Row>
          <Grid min={tile} style={[styles.figures, { flexBasis: figures.length * (tile + space.md) }]}>
            {figures.map((figure) => (
              <Figure key={figure.label} {...figure} />
            ))}
          </Grid>
          <Row>
            <CsvButton report={report} />
            <Button kind="secondary" icon="print-outline" title={t('Export PDF')} onPress={report.exportPdf} />
          </Row>
        </Row>
        {children}
        {report.note && (
          <Text variant="small" tone="muted">
            {report.note}
          </Text>
        )}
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

const styles = StyleSheet.create({ figures: { flexGrow: 1, flexShrink: 1 } });
