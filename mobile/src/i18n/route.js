export { routeText } from './format';
