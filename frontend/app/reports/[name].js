import { Redirect, useLocalSearchParams } from 'expo-router';
import { canReadReport, REPORTS } from '../../../valueobjects/index.js';
import { Screen } from '../../components';
import { ReportView } from '../../components/reports/ReportView';
import { useReportView } from '../../hooks/useReportView';
import { useSession } from '../../hooks/useSession';

function Report({ name }) {
  const report = useReportView(name);
  return (
    <Screen title={report.title}>
      <ReportView report={report} />
    </Screen>
  );
}

export default function NamedReport() {
  const { name } = useLocalSearchParams();
  const { role } = useSession();
  if (!Object.hasOwn(REPORTS, name) || !canReadReport(role, name)) return <Redirect href="/reports" />;
  return <Report key={name} name={name} />;
}
