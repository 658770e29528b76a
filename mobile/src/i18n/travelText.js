export { legText, travelTotalText } from './format';
