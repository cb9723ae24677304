import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AlertStrip, Button, FormScreen, Row, space, Text } from '..';
import { formatMoney, formatNumber, holdsStock, sumStems } from '../../../valueobjects/index.js';
import { stemsText } from '../../utils/stock';
import { SupplyTag } from './OrderLines';

function LineFigures({ line, currency, promised, onPrice }) {
  const { t } = useTranslation();
  if (!line?.supply && line?.amount === undefined) return null;
  const { supply, amount, price, lastPrice } = line;
  return (
    <Row gap={space.sm}>
      {supply && (
        <Row>
          <SupplyTag supply={supply} promised={promised} />
        </Row>
      )}
      {onPrice && lastPrice !== undefined && lastPrice !== price && (
        <Button
          kind="quiet"
          icon="pricetag-outline"
          title={t('Use last price, {{price}}', { price: formatMoney(lastPrice, currency) })}
          onPress={() => onPrice(lastPrice)}
        />
      )}
      {amount !== undefined && (
        <Text variant="strong" style={styles.amount}>
          {formatMoney(amount, currency)}
        </Text>
      )}
    </Row>
  );
}

/** A new or edited order. `draft` is from `useOrderForm`. */
export function OrderForm({ draft, title, onAddCustomer, children }) {
  const { t } = useTranslation();
  const { form, lines, currency, total, availableOf, inStock, followCustomer, takeWhatThereIs } = draft;
  const promised = Boolean(form.record) && holdsStock(form.record);
  const hasCustomers = form.optionsOf('customers').length > 0;
  const offered = (list, column) => form.optionsOf(list, [...lines.map((line) => line[column]), ...inStock(column)]);
  const varieties = offered('varieties', 'variety_id').map((option) => ({
    ...option,
    note: t('{{stems}} available', { stems: formatNumber(availableOf(option.value)) }),
  }));
  const ui = {
    customer_id: {
      empty: t('There are no customers yet. Close this and tap Add customer.'),
      onChange: (id) => followCustomer(form.find('customers', id)),
    },
    currency: { hint: t('It follows the customer.') },
    'lines.variety_id': {
      options: varieties,
      empty: t('There are no varieties yet. Your admin adds them under Set-up.'),
    },
    'lines.grade_id': { options: offered('grades', 'grade_id') },
    'lines.price': { label: currency ? t('Price ({{currency}})', { currency }) : undefined },
    lines: {
      extra: (_typed, index) => (
        <LineFigures
          line={lines[index]}
          currency={currency}
          promised={promised}
          onPrice={form.readOnly ? undefined : (price) => form.set(`lines.${index}.price`, price)}
        />
      ),
    },
  };
  const above = form.readOnly
    ? !form.forbidden && (
        <AlertStrip
          tone="muted"
          text={t('Once an order is shipped or cancelled, only its airway bill and carrier can change.')}
        />
      )
    : onAddCustomer && (
        <Row style={styles.spread}>
          <Text tone="muted">
            {hasCustomers ? t('Prices are per stem.') : t('Start by adding your first customer.')}
          </Text>
          <Button
            kind={hasCustomers ? 'quiet' : 'main'}
            icon="person-add-outline"
            title={t('Add customer')}
            onPress={onAddCustomer}
          />
        </Row>
      );
  const totals = (
    <Row testID="order-total" style={styles.spread}>
      <Text variant="heading" tone="muted">
        {stemsText(sumStems(lines))}
      </Text>
      {currency && (
        <Text variant="title" tone="main">
          {formatMoney(total, currency)}
        </Text>
      )}
    </Row>
  );
  return (
    <FormScreen
      form={form}
      ui={ui}
      title={title}
      above={above}
      summary={totals}
      removable={false}
      remedy={takeWhatThereIs && <Button kind="green" title={t('Take what there is')} onPress={takeWhatThereIs} />}
    >
      {children}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  amount: { marginLeft: 'auto' },
});
