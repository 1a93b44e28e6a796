import { createRoot } from 'react-dom/client';
import App from '../App';
import createStore from '../src/store/store';
import AlertBanner from './preview/AlertBanner';
import ControlPanel from './preview/ControlPanel';
import createPreviewServices from './preview/previewServices';
import { loadSamplePacks } from './samplePacks';

const services = createPreviewServices();
const store = createStore(services);

window.standIns = {
  ...services,
  loadSamplePacks: () => store.dispatch(loadSamplePacks()),
};

createRoot(document.getElementById('root')).render(
  <>
    <main className="phone">
      <App store={store} />
      <AlertBanner scheduler={services.scheduler} />
    </main>
    <ControlPanel standIns={window.standIns} />
  </>,
);
