import '@fontsource/montserrat/latin-500.css';
import '@fontsource/montserrat/latin-600.css';
import '@fontsource/montserrat/latin-700.css';
import './page.css';
import './scene.css';

import { createRoot } from 'react-dom/client';

import palettes from '../../../app/src/theme/palettes.json';
import { SimulatorPage } from './SimulatorPage';

for (const [token, color] of Object.entries(palettes.dark)) {
  document.documentElement.style.setProperty(`--color-${token}`, color);
}

createRoot(document.getElementById('root') as HTMLElement).render(<SimulatorPage />);
