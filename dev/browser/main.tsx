import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import {SimulatedPhone} from './simulatedPhone';
import {createBrowserServices} from './standIns/services';

const phone = new SimulatedPhone(
  new URLSearchParams(window.location.search).get('phone') ?? 'a',
);

// Browser tests operate the simulated phone through this global.
Object.assign(window, {phone});

createRoot(document.querySelector('main') as HTMLElement).render(
  <App services={createBrowserServices(phone)} />,
);
