import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { COUNTRIES, DEFAULT_COUNTRY, fields as f, registration } from '../../valueobjects/index.js';
import { Chips, Column, Input } from '../components';
import { Welcome } from '../components/shell/Welcome';
import { useSession } from '../hooks/useSession';
import { useFormInput, useTypedForm } from '../hooks/useTypedForm';

const ELSEWHERE = '';
const { company, farm, email, password } = registration.fields;
const FIELDS = { company, farm: f.group({ name: farm.fields.name }), email, password };

/** Elsewhere nothing has a default: a country left blank must not turn into Kenya. */
const ABROAD = {
  ...FIELDS,
  company: f.group({
    ...company.fields,
    country: { ...company.fields.country, optional: false },
    currency: f.currency(),
    time_zone: f.timeZone(),
  }),
};

/** The five countries that have defaults, and a box for the code of any other. */
function Country({ form, label, value, onChange, error, look: { elsewhere, setElsewhere } }) {
  const { t } = useTranslation();
  const options = Object.entries(COUNTRIES).map(([code, { name }]) => ({ value: code, label: t(name) }));

  function choose(code) {
    setElsewhere(code === ELSEWHERE);
    onChange(code);
    form.set('company.currency', '');
    form.set('company.time_zone', '');
  }
  return (
    <Column>
      <Chips
        wrap
        label={label}
        options={[...options, { value: ELSEWHERE, label: t('Elsewhere') }]}
        value={elsewhere ? ELSEWHERE : value}
        onChange={choose}
      />
      {elsewhere && (
        <Input
          label={t('Country code')}
          placeholder={t('Country code')}
          autoCapitalize="characters"
          value={value}
          onChangeText={onChange}
          error={error}
        />
      )}
    </Column>
  );
}

export default function Register() {
  const { t } = useTranslation();
  const { register } = useSession();
  const [elsewhere, setElsewhere] = useState(false);
  const form = useTypedForm({
    fields: elsewhere ? ABROAD : FIELDS,
    initial: { company: { country: DEFAULT_COUNTRY } },
    send: register,
  });
  const known = COUNTRIES[useFormInput(form).company.country];
  const ui = {
    'company.name': { label: t('Company name') },
    'company.country': {
      control: Country,
      full: true,
      elsewhere,
      setElsewhere,
      hint:
        elsewhere || !known
          ? undefined
          : t('Money in {{currency}}, days by {{zone}} time.', {
              currency: known.currency,
              zone: known.time_zone.split('/')[1].replaceAll('_', ' '),
            }),
    },
    'company.currency': { hidden: !elsewhere, hint: t('Three letters, such as ZAR. It cannot be changed later.') },
    'company.time_zone': { hidden: !elsewhere, hint: t('Such as Africa/Lusaka.'), input: { autoCorrect: false } },
    'farm.name': { label: t('First farm') },
    password: { hint: t('At least 8 characters.'), input: { autoComplete: 'new-password' } },
  };
  return <Welcome title={t('New company')} submitTitle={t('Create company')} form={form} ui={ui} />;
}
