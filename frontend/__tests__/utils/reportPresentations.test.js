import { REPORTS } from '../../../valueobjects/index.js';
import { REPORT_PRESENTATIONS } from '../../utils/reportPresentations';

test.each(Object.keys(REPORTS))(
  'Given the %s report, when presented, then every column of its CSV is shown',
  (name) => {
    // Each amount of the sales report is shown with its currency.
    const columns = REPORTS[name].columns.filter((column) => column !== 'currency');

    expect(Object.keys(REPORT_PRESENTATIONS[name].columns).sort()).toEqual(columns.sort());
  },
);
