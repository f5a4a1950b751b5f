function parseVersion(version: string): number[] {
  const [release] = version.split(/[-+]/);
  return release.split('.').map(Number);
}

/**
 * Compares dot-separated versions numerically, so 1.10 is newer than 1.9. A
 * missing component counts as 0, and a pre-release or build suffix is ignored.
 */
export function isNewerVersion(candidate: string, installed: string): boolean {
  const candidateParts = parseVersion(candidate);
  const installedParts = parseVersion(installed);
  const firstDifference = candidateParts
    .map((part, index) => part - (installedParts[index] ?? 0))
    .find(difference => difference !== 0);
  return (firstDifference ?? 0) > 0;
}
