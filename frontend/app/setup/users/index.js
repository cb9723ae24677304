import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fields as f, invitation, ROLES } from '../../../../valueobjects/index.js';
import { FormDialog, List, Screen, Tag } from '../../../components';
import { CodeDialog } from '../../../components/setup/CodeDialog';
import { useApi } from '../../../hooks/useApi';
import { useRecordList } from '../../../hooks/useRecordList';
import { useSession } from '../../../hooks/useSession';
import { useTypedForm } from '../../../hooks/useTypedForm';
import { compareNames, wordFor } from '../../../utils/words';

// The API takes no role for a password reset; a new user always needs one.
const FIELDS = { ...invitation.fields, role: f.choice(ROLES) };
const byEmail = (a, b) => compareNames(a.email, b.email);

function Invite({ onInvited, onClose }) {
  const { t } = useTranslation();
  const api = useApi();
  const send = async (input) => ({ ...input, ...(await api.invite(input)) });
  const form = useTypedForm({ fields: FIELDS, send, onSaved: onInvited });
  const ui = { role: { chips: true, full: true } };
  return <FormDialog form={form} ui={ui} title={t('Invite user')} submitTitle={t('Get code')} onClose={onClose} />;
}

export default function Users() {
  const { t } = useTranslation();
  const { user, company } = useSession();
  const users = useRecordList('users', '/setup/users', byEmail);
  const [inviting, setInviting] = useState(false);
  const [invite, setInvite] = useState(null);
  const row = ({ id, email, role }) => ({
    title: email,
    subtitle: t(wordFor(role, 'role')),
    tags: id === user.id && <Tag label={t('You')} />,
  });

  function showCode(made) {
    setInviting(false);
    setInvite(made);
  }
  return (
    <Screen title={t('Users')} scroll={false} narrow>
      <List
        {...users}
        row={row}
        icon="people-outline"
        empty={t('Invite the people who work with you.')}
        addTitle={t('Invite user')}
        onAdd={() => setInviting(true)}
      />
      {inviting && <Invite onInvited={showCode} onClose={() => setInviting(false)} />}
      {invite && <CodeDialog invite={invite} timeZone={company.time_zone} onClose={() => setInvite(null)} />}
    </Screen>
  );
}
