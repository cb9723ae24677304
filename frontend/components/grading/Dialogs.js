import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { FormDialog } from '../forms/Form';

export function EntryDialog({ form, onClose }) {
  const { t } = useTranslation();
  return (
    <FormDialog form={form} title={form.isNew ? t('Make it a reject') : t('Correct this entry')} onClose={onClose}>
      {form.remove && <Button kind="danger" icon="trash-outline" title={t('Delete')} onPress={form.remove} />}
    </FormDialog>
  );
}

export function BunchSizeDialog({ form, onClose }) {
  const { t } = useTranslation();
  const ui = { bunch_size: { label: t('Stems in a bunch'), input: { autoFocus: true, selectTextOnFocus: true } } };
  return <FormDialog form={form} ui={ui} title={t('Change bunch size')} width={400} onClose={onClose} />;
}
