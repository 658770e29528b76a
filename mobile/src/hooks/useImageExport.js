import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { toast, toastError } from '../components';
import { captureImage } from '../services/captureImage';

/**
 * Gives the `ref` for a ForExport, and a mutation that takes a picture of it: `mutate(saveImage)` or `mutate(shareFile)`.
 * `failure` is the message for a picture that could not be made, and `options` are react-native-view-shot's.
 */
export function useImageExport(name, failure, options) {
  const ref = useRef(null);
  const exporting = useMutation({
    async mutationFn(deliver) {
      const uri = await captureImage(ref, options).catch(() => Promise.reject(new Error(failure)));
      return deliver({ uri, name: `${name}.png`, mimeType: 'image/png' });
    },
    onSuccess: (message) => message && toast(message),
    onError: toastError,
  });
  return [ref, exporting];
}
