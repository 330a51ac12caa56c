import { openBrowserAsync } from 'expo-web-browser';

import { i18n } from '@/i18n';
import { getServices } from '@/platform/services';

export async function openLegalPage(page: 'privacy' | 'terms'): Promise<void> {
  await openBrowserAsync(`${getServices().apiUrl}/${page}?ui_locales=${i18n.language}`);
}
