import { useQuery } from '@tanstack/react-query';

import { fetchReleases } from '@api/endpoints/version';
import { useServices } from '@services/ServicesContext';

import { isNewerVersion } from '../isNewerVersion';

/** This platform's store page while it has a newer version, otherwise null. */
export function useUpdateUrl(): string | null {
  const { appVersion, platform } = useServices().config;
  const { data: releases } = useQuery({
    queryKey: ['releases'],
    queryFn: fetchReleases,
  });
  const release = releases?.[platform];

  return release && isNewerVersion(release.latestVersion, appVersion)
    ? release.storeUrl
    : null;
}
