import { createRoot } from 'react-dom/client';
import { DesktopLayout } from './DesktopLayout';
import { startPreviewApp } from './startPreviewApp';
import './preview.css';

const MIN_DESKTOP_WIDTH = 900;

const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no element with the id "root"');
}

// The desktop layout loads this page again, in a frame of a phone's size.
createRoot(container).render(
  window.innerWidth >= MIN_DESKTOP_WIDTH ? (
    <DesktopLayout />
  ) : (
    startPreviewApp()
  ),
);
