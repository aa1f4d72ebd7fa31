import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useParts } from '../utils/parts.js';
import { useInvalidateTables } from './useInvalidateTables.js';
import { useServices } from './useServices.js';
import { useUserId } from './useSession.js';

/** Subscribes to the Notifier. A notice invalidates the table queries, and a tap on it opens its table or chat. */
export function useNotices() {
  const { notifier } = useParts();
  const { navigate } = useNavigation();
  const services = useServices();
  const userId = useUserId();
  const onArrive = useInvalidateTables();

  useEffect(() => {
    if (!userId) return;
    const onOpen = (type, { requestId }) => navigate(type === 'message' ? 'Chat' : 'Table', { id: requestId });
    return notifier.listen({ userId, services, onArrive, onOpen });
  }, [notifier, navigate, services, userId, onArrive]);
}
