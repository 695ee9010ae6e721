import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { Panel } from './panel/Panel';
import { sink, webServices } from './webServices';
import { soundLog } from './standIns/webSound';

/** What the browser tests read, and may replace. */
Object.assign(window, { preview: { services: webServices, sink, soundLog } });

createRoot(document.getElementById('app')!).render(
  <App services={webServices} />,
);
createRoot(document.getElementById('panel')!).render(<Panel />);
