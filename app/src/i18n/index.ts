import { i18n } from '@eavelight/core/text';
import { setI18n } from 'react-i18next';

import { englishResources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof englishResources;
  }
}

for (const [namespace, strings] of Object.entries(englishResources))
  i18n.addResourceBundle('en', namespace, strings);
setI18n(i18n);

export { formatTimeAgo, getErrorMessage, i18n } from '@eavelight/core/text';
