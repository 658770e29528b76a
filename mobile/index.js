import { registerRootComponent } from 'expo';
import './src/services/backgroundTask';
import { App } from './App';

registerRootComponent(App);
