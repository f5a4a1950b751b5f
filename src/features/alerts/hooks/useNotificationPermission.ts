import { useMutation, useQuery } from '@tanstack/react-query';
import { queryClient } from '@api/queryClient';
import { useServices } from '@services/ServicesContext';
import type { PermissionStatus } from '@services/types';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

interface NotificationPermission {
  status: PermissionStatus | undefined;
  requestPermission(): void;
}

/** The status is read again whenever the app returns to the foreground. */
export function useNotificationPermission(): NotificationPermission {
  const { push } = useServices();
  const { data: status } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermissionStatus(),
    staleTime: 0,
  });
  const { mutate } = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: answer => queryClient.setQueryData(PERMISSION_QUERY_KEY, answer),
  });
  return { status, requestPermission: () => mutate() };
}
