import { useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

const EXPORT_PIXELS = 1080;

/** Shows its children, and points `ref` at what to capture. A coarse screen captures an enlarged copy, out of sight. */
export function ForExport({ ref, width, children }) {
  const [height, setHeight] = useState(0);
  const scale = width > 0 ? Math.round(EXPORT_PIXELS / (width * PixelRatio.get())) : 1;
  const isSharp = scale <= 1;
  return (
    <>
      <View ref={isSharp ? ref : undefined} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        {children}
      </View>
      {!isSharp && (
        <View aria-hidden style={styles.outOfSight}>
          {/* The measured height is rounded, and half a pixel too much would leave a white line. */}
          <View ref={ref} style={{ width: width * scale, height: Math.floor((height - 0.5) * scale) }}>
            <View style={{ width, transform: [{ scale }], transformOrigin: 'top left' }}>{children}</View>
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outOfSight: { position: 'absolute', left: -10 * EXPORT_PIXELS, width: 0, height: 0, overflow: 'hidden' },
});
