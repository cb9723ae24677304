import { useTranslation } from 'react-i18next';
import { Input } from '../Input';
import { Column } from '../Layout';
import { Chips } from '../Tabs';
import { space } from '../theme';

/** A form control: free text, with the names in `look.recent` one tap away so that a pest keeps one spelling. */
export function PestInput({ label, value, onChange, error, disabled, inputRef, look }) {
  const { t } = useTranslation();
  const options = look.recent.map((pest) => ({ value: pest, label: pest }));
  return (
    <Column gap={space.sm}>
      <Input ref={inputRef} onChangeText={onChange} {...{ label, value, error, disabled }} />
      {!disabled && options.length > 0 && <Chips label={t('Recent pests')} {...{ options, value, onChange }} />}
    </Column>
  );
}
