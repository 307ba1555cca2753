import './configureZod';
import './styles.css';

import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from './App';

const ICON_URL = new URL('../../app/assets/icon.svg', import.meta.url).href;

document.querySelector<HTMLLinkElement>('link[rel=icon]')!.href = ICON_URL;

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <App />
  </StrictMode>,
);
