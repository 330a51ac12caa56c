import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';

export function Disclaimer() {
  const { t } = useTranslation();
  return <Notice message={t('health.disclaimer')} />;
}
