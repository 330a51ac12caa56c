import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, SelectRow } from '@/components';
import { LanguageSheet } from '@/features/onboarding/LanguageSheet';
import { type Language, LANGUAGE_NAMES } from '@/i18n';
import { updatePreferences, usePreferences } from '@/store/preferences';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function LanguageRow() {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        title={t('onboarding.language')}
        value={LANGUAGE_NAMES[i18n.language as Language]}
        leading={<Icon name="globe-outline" />}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function AppearanceRow() {
  const { t } = useTranslation();
  const appearance = usePreferences((state) => state.appearance);
  return (
    <SelectRow
      icon="contrast-outline"
      label={t('settings.appearance')}
      options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
      value={appearance}
      onChange={(value) => updatePreferences({ appearance: value })}
    />
  );
}
