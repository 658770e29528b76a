// What lucide draws with in a browser, by way of metro.config.js. react-native-svg would put a component around every stroke.
export const Svg = ({ testID, ...svg }) => <svg data-testid={testID} {...svg} />;
export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';
