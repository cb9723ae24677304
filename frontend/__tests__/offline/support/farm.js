import { PASSWORD } from '../../../../backend/__tests__/support/client.js';
import { createFarm } from '../../../../backend/__tests__/support/farm.js';
import { dayIn, gradedStockId } from '../../../../valueobjects/index.js';
import { createApi } from '../../../proxies/api.proxy.js';
import { Tablet } from './tablet.js';

export const credentialsOf = ({ user }) => ({ email: user.email, password: PASSWORD });

export const todayOn = ({ user }) => dayIn(user.store.context.company.time_zone, user.clock.now());

/** A company on the real server, and the steps that a tablet's user takes in it. */
export async function farmWithTablets(serverUrl) {
  const farm = await createFarm(serverUrl);
  const { cell, customer, planting } = farm;
  return {
    ...farm,
    /** A tablet on which `member` has signed in and synced. */
    tablet: (member = farm.admin, options) =>
      new Tablet({ connect: createApi, serverUrl, ...options }).signIn(credentialsOf(member)),
    openOn: (tablet, batch) =>
      tablet.create('grading-sessions', { farm_id: farm.farm.id, date: todayOn(tablet), batch }),
    countOn: (tablet, session, stems) => tablet.create('grade-counts', { session_id: session.id, ...cell, stems }),
    harvestOn: (tablet, stems, more) => tablet.create('harvests', { planting_id: planting.id, stems, ...more }),
    linesOf: (stems) => [{ ...cell, stems, price: 10 }],
    orderOn: (tablet, stems) =>
      tablet.create('orders', {
        customer_id: customer.id,
        ship_date: todayOn(tablet),
        lines: [{ ...cell, stems, price: 10 }],
      }),
    stockOn: (tablet) => tablet.get('graded-stock', gradedStockId(cell)),
  };
}

export const stemsOf = (rows) => rows.map(({ stems }) => stems).sort((a, b) => a - b);
export const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
