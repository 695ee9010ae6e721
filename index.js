import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { nativeServices } from './src/services/native/nativeServices';

const Tuckaphone = () => <App services={nativeServices} />;

AppRegistry.registerComponent(name, () => Tuckaphone);
