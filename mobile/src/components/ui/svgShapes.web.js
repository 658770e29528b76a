// Stands for react-native-svg in a browser, by way of metro.config.js. The library is a large download, and would put a
// component around every stroke. These are the browser's own elements, so give them only standard SVG attributes.
export const Svg = ({ testID, ...svg }) => <svg data-testid={testID} {...svg} />;
export default Svg;
export const Circle = 'circle';
export const ClipPath = 'clipPath';
export const Defs = 'defs';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Image = 'image';
export const Line = 'line';
export const LinearGradient = 'linearGradient';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';
export const Stop = 'stop';
export const Text = 'text';
