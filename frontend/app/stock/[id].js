import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { daysBetween, formatDay, formatNumber, isOld } from '../../../valueobjects/index.js';
import {
  AlertStrip,
  Button,
  Card,
  Column,
  Empty,
  Grid,
  ListRow,
  NoRecordScreen,
  PendingMark,
  Screen,
  Split,
  Tag,
} from '../../components';
import { OrderStatus } from '../../components/orders/OrderTags';
import { AdjustmentDialog } from '../../components/stock/AdjustmentDialog';
import { Movements } from '../../components/stock/Movements';
import { StockFigures, UnclosedStrip } from '../../components/stock/StockFigures';
import { useCan } from '../../hooks/useCan';
import { useOnline } from '../../hooks/useEngine';
import { useNames } from '../../hooks/useNames';
import { useSession } from '../../hooks/useSession';
import { useOrdersWanting, useStockCells, useUnclosedStems } from '../../hooks/useStock';
import { useStockAdjustment } from '../../hooks/useStockAdjustment';
import { useStockMovements } from '../../hooks/useStockMovements';
import { useToday } from '../../hooks/useToday';
import { ageText, stemsText } from '../../utils/stock';

function Adjustment({ kind, cell, unclosed, onClose }) {
  const adjustment = useStockAdjustment({ kind, cell, onSaved: onClose });
  return (
    <AdjustmentDialog kind={kind} name={cell.name} adjustment={adjustment} onClose={onClose}>
      <UnclosedStrip stems={unclosed} />
    </AdjustmentDialog>
  );
}

function Ages({ cell }) {
  const { t } = useTranslation();
  const { company } = useSession();
  const today = useToday();
  return (
    <Card title={t('Stems by age')} flush>
      {cell.by_age.length === 0 && <Empty icon="snow" hint={t('No stems are on hand.')} />}
      {cell.by_age.map(({ date, stems }) => {
        const age = daysBetween(date, today);
        const tags = isOld(date, today, company.max_age_days) && <Tag tone="amber" label={t('Old')} />;
        return (
          <ListRow key={date} title={ageText(age)} subtitle={formatDay(date)} value={formatNumber(stems)} tags={tags} />
        );
      })}
    </Card>
  );
}

function WantedBy({ cell }) {
  const { t } = useTranslation();
  const { nameOf } = useNames();
  const orders = useOrdersWanting(cell.id);
  return (
    <Card title={t('Orders')} flush>
      {orders.length === 0 && <Empty icon="airplane" hint={t('No order holds or requests these stems.')} />}
      {orders.map((order) => (
        <ListRow
          key={order.id}
          title={nameOf('customers', order.customer_id)}
          subtitle={formatDay(order.ship_date)}
          value={formatNumber(order.stems)}
          tags={<OrderStatus order={order} />}
          onPress={() => router.navigate(`/orders/${order.id}`)}
        />
      ))}
    </Card>
  );
}

function StockCell({ cell }) {
  const { t } = useTranslation();
  const { nameOf } = useNames();
  const movements = useStockMovements(cell);
  const unclosed = useUnclosedStems(cell.id);
  const mayAdjust = useCan()('graded-adjustments');
  const online = useOnline();
  const [kind, setKind] = useState(null);
  const actions = mayAdjust && (
    <Grid>
      <Button
        kind="danger"
        icon="trash-outline"
        title={t('Discard')}
        disabled={online && cell.on_hand <= 0}
        onPress={() => setKind('discard')}
      />
      <Button icon="create-outline" title={t('Correct stock')} onPress={() => setKind('correction')} />
    </Grid>
  );
  const shortage =
    cell.on_hand < 0
      ? t('More stems have left than were recorded. Count them and correct the stock.')
      : t('Orders hold {{stems}} more than there is. Lower or release one, or grade more.', {
          stems: stemsText(cell.short),
        });
  return (
    <Screen title={cell.name} actions={actions}>
      {cell.short > 0 && <AlertStrip text={shortage} />}
      <UnclosedStrip stems={unclosed} onPress={() => router.navigate('/grading')} />
      {cell.pending && <PendingMark />}
      <StockFigures figures={cell} />
      <Split>
        <Column>
          <Ages cell={cell} />
          <WantedBy cell={cell} />
        </Column>
        <Movements movements={movements} pending={cell.pending} nameOf={nameOf} onOpen={router.navigate} />
      </Split>
      {kind && <Adjustment kind={kind} cell={cell} unclosed={unclosed} onClose={() => setKind(null)} />}
    </Screen>
  );
}

export default function StockCellRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const cell = useStockCells().find((one) => one.id === id);
  if (cell) return <StockCell cell={cell} />;
  return <NoRecordScreen title={t('Graded stock')} />;
}
