import { useTranslation } from 'react-i18next';
import { Input } from '../Input';
import { Column } from '../Layout';
import { Chips } from '../Tabs';
import { space } from '../theme';

/** A form control: any text, with the `suggestions` of its look one tap away, so that a name keeps one spelling. */
export function SuggestingInput({ label, value, onChange, error, disabled, inputRef, look: { suggestions } }) {
  const { t } = useTranslation();
  const options = suggestions.map((one) => ({ value: one, label: one }));
  return (
    <Column gap={space.sm}>
      <Input ref={inputRef} label={label} value={value} onChangeText={onChange} error={error} disabled={disabled} />
      {!disabled && options.length > 0 && (
        <Chips label={t('Recently used')} options={options} value={value} onChange={onChange} />
      )}
    </Column>
  );
}
