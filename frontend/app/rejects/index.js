import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPercent } from '../../../valueobjects/index.js';
import { Button, Card, Chart, Chips, DateRange, Empty, Picker, Row, Screen, Split, Table } from '../../components';
import { TopReasons } from '../../components/rejects/TopReasons';
import { CsvButton, ReportAnswer } from '../../components/reports/ReportView';
import { useRejectsAnalysis } from '../../hooks/useRejectsAnalysis';

const WEIGHTS = [2, 1];

function Analysis({ by, labels, series, topReasons, ranked, weeks, report }) {
  const { t } = useTranslation();
  const stems = { key: 'stems', title: t('Stems'), numeric: true };
  const rankedColumns = [
    { key: 'name', title: by === 'reason' ? t('Reason') : t('Variety') },
    stems,
    { key: 'share', title: t('Share of all'), numeric: true, format: formatPercent },
  ];
  return (
    <>
      <Split weights={WEIGHTS}>
        <Card title={t('Rejected stems by week')}>
          <Chart kind="bar" stacked label={t('Rejected stems by week')} labels={labels} series={series} />
        </Card>
        <TopReasons reasons={topReasons} coloured={by === 'reason'} />
      </Split>
      <Split weights={WEIGHTS}>
        <Card flush>
          <Table key={by} columns={rankedColumns} rows={ranked} totals={report.totals} pageSize={16} />
        </Card>
        <Card flush>
          <Table columns={[{ key: 'week', title: t('Week') }, stems]} rows={weeks} pageSize={16} />
        </Card>
      </Split>
    </>
  );
}

export default function Rejects() {
  const { t } = useTranslation();
  const analysis = useRejectsAnalysis();
  const { report } = analysis;
  const splits = [
    { value: 'reason', label: t('By reason') },
    { value: 'variety', label: t('By variety') },
  ];
  return (
    <Screen title={t('Rejects')}>
      <DateRange
        value={report.range}
        onChange={report.setRange}
        today={report.today}
        presets={['week', 'weeks4', 'weeks12', 'year']}
      />
      <Row>
        <Chips label={t('Show')} options={splits} value={analysis.by} onChange={analysis.setBy} />
        <View style={styles.variety}>
          <Picker
            label={t('Variety')}
            options={[{ value: '', label: t('All varieties') }, ...analysis.varieties]}
            value={analysis.varietyId}
            onChange={analysis.setVarietyId}
          />
        </View>
        <CsvButton report={report} />
      </Row>
      <ReportAnswer report={report}>
        {report.rows.length > 0 ? (
          <Analysis {...analysis} />
        ) : (
          <Empty icon="trending-down" hint={t('No rejects in this period. They are counted during grading.')}>
            <Button kind="secondary" title={t('Go to grading')} onPress={() => router.navigate('/grading')} />
          </Empty>
        )}
      </ReportAnswer>
    </Screen>
  );
}

const styles = StyleSheet.create({ variety: { flexGrow: 1, flexBasis: 180 } });
