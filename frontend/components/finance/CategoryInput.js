import { useTranslation } from 'react-i18next';
import { Input } from '../Input';
import { Column } from '../Layout';
import { Chips } from '../Tabs';

/** A form control: any text, with the `suggestions` of its look one tap away. */
export function CategoryInput({ label, value, onChange, error, disabled, inputRef, look: { suggestions } }) {
  const { t } = useTranslation();
  return (
    <Column>
      <Input ref={inputRef} label={label} value={value} onChangeText={onChange} error={error} disabled={disabled} />
      {!disabled && suggestions.length > 0 && (
        <Chips
          label={t('Recently used')}
          options={suggestions.map((one) => ({ value: one, label: one }))}
          value={value}
          onChange={onChange}
        />
      )}
    </Column>
  );
}
