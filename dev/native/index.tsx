import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name } from '../../app.json';
import type { AppServices } from '../../src/services/AppServices';
import { nativeServices } from '../../src/services/native/nativeServices';
import { createLocalSink } from '../local/localSink';
import { createLocalStore } from '../local/localStore';

const services: AppServices = {
  ...nativeServices,
  billing: createLocalStore(() => 'succeed'),
  usageSink: createLocalSink(() => 'accept'),
};

const Tuckaphone = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Tuckaphone);
