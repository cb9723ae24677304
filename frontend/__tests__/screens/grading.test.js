import { screen } from 'expo-router/testing-library';
import { gradedStockId } from '../../../valueobjects/index.js';
import { engine } from '../../hooks/engine';
import { open, press, sampleFarmForFile, settled } from '../support/app';

sampleFarmForFile(1);

test('Given a new farm, when a line and a reject are graded and the session closed, then the server has the stock', async () => {
  const account = { email: 'new@example.com', password: 'long enough' };
  await engine.register({ ...account, company: { name: 'New Roses' }, farm: { name: 'First farm' } });
  const { api, sync } = engine.user;
  const variety = await api.create('varieties', { name: 'Rhodos' });
  const grade = (await api.list('grades')).data.find(({ label }) => label === '50 cm');
  await sync.now();
  await open('/grading');

  for (const key of ['1', '2', '50 cm']) await press(key);
  await press('Rejects', 'tab');
  for (const key of ['5', 'Botrytis']) await press(key);
  await press('Close session');
  await press('Close session');
  await settled(() => sync.now());

  expect(screen.getByTestId('figure:Graded')).toHaveTextContent('Graded120');
  expect((await api.list('grading-sessions')).data).toMatchObject([{ status: 'closed', graded: 120, rejected: 5 }]);
  expect((await api.list('graded-stock')).data).toMatchObject([
    { id: gradedStockId({ variety_id: variety.id, grade_id: grade.id }), on_hand: 120 },
  ]);
});
