import * as parts from './gestureParts';

export const AppGestureRoot = parts.GestureRoot;

export const useGestureParts = () => parts;
