import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { createPreviewServices } from './createPreviewServices';
import { preventCanvasClicks } from './preventCanvasClicks';

const services = createPreviewServices();

preventCanvasClicks();
AppRegistry.registerComponent('Lintel', () => () => <App services={services} />);
AppRegistry.runApplication('Lintel', { rootTag: document.getElementById('root') });
