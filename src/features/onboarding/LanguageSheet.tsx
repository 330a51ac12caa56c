import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components';
import { type Language, LANGUAGE_NAMES } from '@/i18n';
import { updatePreferences } from '@/store/preferences';

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
  value: value as Language,
  label,
}));

export function LanguageSheet({ onClose }: { onClose(): void }) {
  const { t, i18n } = useTranslation();
  return (
    <OptionSheet
      title={t('onboarding.language')}
      options={OPTIONS}
      value={i18n.language as Language}
      onSelect={(language) => updatePreferences({ language })}
      onClose={onClose}
    />
  );
}
