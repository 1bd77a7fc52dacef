import { useTranslation } from 'react-i18next';

import { Panel } from '@/components/panel';
import { StepIndicator } from '@/components/step-indicator';

const STEP_INDEXES = { file: 0, preview: 1, done: 3 };

export function ImportSteps({ step }: { step: keyof typeof STEP_INDEXES }) {
  const { t } = useTranslation('imports');
  return (
    <Panel>
      <StepIndicator
        steps={[t('steps.file'), t('steps.preview'), t('steps.summary')]}
        currentIndex={STEP_INDEXES[step]}
      />
    </Panel>
  );
}
