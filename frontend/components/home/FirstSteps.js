import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Tag } from '../Tag';

/** The steps of `useFirstRun`. The first that is not done is marked as next. */
export function FirstSteps({ steps, onOpen }) {
  const { t } = useTranslation();
  const next = steps.find(({ done }) => !done);
  return (
    <Card title={t('First steps')} flush>
      {steps.map((step) => (
        <ListRow
          key={step.path}
          icon={step.done ? 'checkmark-circle' : 'ellipse-outline'}
          title={t(step.title)}
          subtitle={step.done || step.allowed ? t(step.about) : t('Your admin can do this.')}
          tags={step.done ? <Tag tone="green" label={t('Done')} /> : step === next && <Tag label={t('Next')} />}
          onPress={step.allowed ? () => onOpen(step.path) : undefined}
        />
      ))}
    </Card>
  );
}
