import { setStringAsync } from 'expo-clipboard';

import { i18n } from '../../i18n';
import { showToast } from '../overlays/overlayStore';

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('The clipboard rejected the write.');
  showToast({ message: i18n.t('components:copied') });
}
