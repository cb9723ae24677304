import { router, useLocalSearchParams } from 'expo-router';
import { startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertStrip, Button, Card, Chips, Empty, Grid, Screen, SearchBox, Tabs } from '../../components';
import { AdjustmentDialog } from '../../components/stock/AdjustmentDialog';
import { StockFigures, UnclosedStrip } from '../../components/stock/StockFigures';
import { StockGrid } from '../../components/stock/StockGrid';
import { StockTable } from '../../components/stock/StockTable';
import { useCan } from '../../hooks/useCan';
import { useNames } from '../../hooks/useNames';
import { useSession } from '../../hooks/useSession';
import { useStockCells, useUnclosedStems } from '../../hooks/useStock';
import { useStockAdjustment } from '../../hooks/useStockAdjustment';
import { search } from '../../utils/search';
import { stemsText, STOCK_FILTERS, stockTotals } from '../../utils/stock';

function Correction({ onClose }) {
  const adjustment = useStockAdjustment({ kind: 'correction', onSaved: onClose });
  return <AdjustmentDialog kind="correction" adjustment={adjustment} onClose={onClose} />;
}

/** A letter shows at once, and the table follows without holding up the next one. */
function StockSearch({ onSearch }) {
  const [typed, setTyped] = useState('');
  function type(text) {
    setTyped(text);
    startTransition(() => onSearch(text));
  }
  return <SearchBox value={typed} onChange={type} />;
}

function StockList({ cells, countButton }) {
  const { t } = useTranslation();
  const { show } = useLocalSearchParams();
  const { optionsOf } = useNames();
  const [query, setQuery] = useState('');
  const [view, setView] = useState('list');
  const filter = Object.hasOwn(STOCK_FILTERS, show) ? show : 'current';
  const found = search(cells, query, ({ name }) => name);
  const shown = found.filter(STOCK_FILTERS[filter]);
  const totals = stockTotals(shown);
  const counted = (value, label) => ({ value, label, count: found.filter(STOCK_FILTERS[value]).length });
  const filters = [
    counted('current', t('Current')),
    counted('available', t('Available')),
    counted('short', t('Short')),
    counted('old', t('Old')),
    counted('requested', t('Requested')),
    counted('all', t('With sold out')),
  ];
  const views = [
    { value: 'list', label: t('All figures') },
    { value: 'grid', label: t('Variety × grade') },
  ];
  const table = {
    cells: shown,
    empty: t('No stock matches this search and filter.'),
    onOpen: ({ id }) => router.navigate(`/stock/${id}`),
  };
  const gradeIds = shown.map(({ grade_id }) => grade_id);
  return (
    <>
      <StockFigures figures={totals} />
      <Grid min={240}>
        <StockSearch onSearch={setQuery} />
        <Tabs options={views} value={view} onChange={setView} />
        {countButton}
      </Grid>
      <Chips
        label={t('Show')}
        options={filters}
        value={filter}
        onChange={(value) => router.setParams({ show: value })}
      />
      <Card flush>
        {view === 'list' ? (
          <StockTable key={filter + query} {...table} totals={totals} />
        ) : (
          <StockGrid {...table} grades={optionsOf('grades', gradeIds)} />
        )}
      </Card>
    </>
  );
}

export default function StockRoute() {
  const { t } = useTranslation();
  const { company } = useSession();
  const cells = useStockCells();
  const unclosed = useUnclosedStems();
  const mayAdjust = useCan()('graded-adjustments');
  const [correcting, setCorrecting] = useState(false);
  const { old } = stockTotals(cells);
  const openGrading = () => router.navigate('/grading');
  const countButton = mayAdjust && (
    <Button
      kind="secondary"
      icon="create-outline"
      title={t('Enter a stock count')}
      onPress={() => setCorrecting(true)}
    />
  );
  return (
    <Screen title={t('Graded stock')}>
      {(old > 0 || unclosed > 0) && (
        <Grid min={480}>
          {old > 0 && (
            <AlertStrip
              tone="amber"
              text={t('Past the {{days}}-day limit: {{stems}}. Tap to discard.', {
                days: company.max_age_days,
                stems: stemsText(old),
              })}
              onPress={() => router.navigate('/stock/discard-old')}
            />
          )}
          {unclosed > 0 && <UnclosedStrip stems={unclosed} onPress={openGrading} />}
        </Grid>
      )}
      {cells.length > 0 ? (
        <StockList cells={cells} countButton={countButton} />
      ) : (
        <Card>
          <Empty icon="snow" hint={t('No graded stock yet. Stems arrive here when a grading session is closed.')}>
            <Button icon="keypad" title={t('Go to grading')} onPress={openGrading} />
            {countButton}
          </Empty>
        </Card>
      )}
      {correcting && <Correction onClose={() => setCorrecting(false)} />}
    </Screen>
  );
}
