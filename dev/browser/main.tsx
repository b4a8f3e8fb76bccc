import axios from 'axios';
import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import {SimulatedPhone} from './simulatedPhone';
import {createHttpAdapter} from './standIns/network';
import {createBrowserServices} from './standIns/services';

const phone = new SimulatedPhone(
  new URLSearchParams(window.location.search).get('phone') ?? 'a',
);

// The app's axios instance inherits this adapter.
axios.defaults.adapter = createHttpAdapter(phone);

// Browser tests operate the simulated phone through this global.
Object.assign(window, {phone});

createRoot(document.querySelector('main') as HTMLElement).render(
  <App services={createBrowserServices(phone)} />,
);
