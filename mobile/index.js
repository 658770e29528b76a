import { registerRootComponent } from 'expo';
import './src/background/tasks';
import { App } from './App';

registerRootComponent(App);
