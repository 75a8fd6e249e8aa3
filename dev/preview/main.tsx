import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { createPreviewServices } from './createPreviewServices';

const services = createPreviewServices();

AppRegistry.registerComponent('Lintel', () => () => <App services={services} />);
AppRegistry.runApplication('Lintel', { rootTag: document.getElementById('root') });
