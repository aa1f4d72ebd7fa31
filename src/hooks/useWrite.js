import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { keyOf } from '../services/cache.js';
import { showToast } from '../utils/toast.js';
import { useServices } from './useServices.js';

/**
 * A mutation. `toRequest` turns its variables into `{ method, url, data }`, a POST unless it says otherwise.
 * Success refreshes every query, or only those under the paths in `invalidates`.
 * Failure shows a toast, unless `quiet` says that a form or dialog shows it.
 */
export function useWrite(toRequest, { invalidates = ['/'], quiet, onSuccess, onError, ...options } = {}) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const attempt = useRef(null);

  function send(variables) {
    const request = toRequest(variables);
    const content = JSON.stringify(request);
    // Trying the same write again reuses its key, in case only the reply was lost.
    if (attempt.current?.content !== content) attempt.current = { content, key: randomUUID() };
    return api.request({
      method: 'POST',
      ...request,
      headers: { 'Idempotency-Key': attempt.current.key, ...request.headers },
    });
  }

  return useMutation({
    mutationFn: send,
    onSuccess(...outcome) {
      attempt.current = null;
      for (const path of invalidates) queryClient.invalidateQueries({ queryKey: keyOf(path) });
      return onSuccess?.(...outcome);
    },
    onError(error, ...context) {
      if (!quiet) showToast(error.message, 'error');
      return onError?.(error, ...context);
    },
    ...options,
  });
}
